import type { Catalog } from '../en';

export const account: Catalog['account'] = {
  title: 'Compte',
  settingsHelp: 'Sauvegarder et partager sur votre serveur',
  fields: {
    address: 'Adresse du serveur',
    email: 'E-mail',
    password: 'Mot de passe',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
    code: 'Code reçu par e-mail',
    passwordHelp: 'Au moins 10 caractères',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
  },
  rules: {
    code: 'Le code a 6 chiffres',
    email: 'Saisissez une adresse e-mail, comme nom@example.com',
    newPassword: 'Mot de passe de 10–128 caractères',
    password: 'Saisissez votre mot de passe',
  },
  server: {
    title: 'Le serveur de votre équipe',
    text: 'Tagdeck ne nécessite aucun compte. Votre propre serveur ajoute la sauvegarde, l’historique des versions et le partage. Les mots de passe des appareils et le trafic automate ne lui parviennent jamais.',
    label: 'Serveur',
    submit: 'Continuer',
    change: 'Changer',
    invalid: 'Saisissez une adresse, comme tagdeck.example.com',
    httpsRequired:
      'Utilisez une adresse https://. Avec http://, n’importe qui sur le réseau pourrait lire votre mot de passe et modifier vos projets.',
  },
  signIn: {
    title: 'Se connecter',
    text: 'Seuls les projets que vous choisissez sont sauvegardés.',
    revoked:
      'Le serveur a déconnecté cet appareil. Vos projets sont toujours là. Connectez-vous pour les synchroniser.',
    back: 'Retour à la connexion',
  },
  register: {
    title: 'Créer un compte',
    text: 'Le serveur vous enverra un code par e-mail pour confirmer l’adresse.',
  },
  verify: {
    title: 'Consultez vos e-mails',
    text: 'Saisissez le code envoyé à {{email}}. Il est valable 15 minutes. Si vous avez déjà un compte, connectez-vous plutôt.',
    submit: 'Confirmer l’e-mail',
    resend: 'Envoyer un nouveau code',
    resent: 'Un nouveau code a été envoyé',
  },
  reset: {
    link: 'Mot de passe oublié ?',
    title: 'Réinitialiser le mot de passe',
    text: 'Si un compte existe pour cet e-mail, un code y est envoyé.',
    send: 'Envoyer le code',
    codeText: 'Saisissez le code envoyé à {{email}}. Vos autres appareils seront déconnectés.',
    submit: 'Définir le mot de passe',
  },
  devices: {
    title: 'Appareils connectés',
    current: 'Cet appareil',
    lastSeen: 'Vu {{time}}',
    revoke: 'Déconnecter {{name}}',
    revokeTitle: 'Déconnecter {{name}} ?',
    revokeText: 'Il cesse aussitôt de se synchroniser. Les projets qu’il contient y restent.',
  },
  changePassword: {
    title: 'Changer le mot de passe',
    text: 'Vos autres appareils seront déconnectés.',
    done: 'Mot de passe modifié',
  },
  signOut: {
    title: 'Se déconnecter',
    question: 'Se déconnecter ?',
    text: 'Vos projets restent sur cet appareil. Ils se synchroniseront à votre prochaine connexion.',
    localOnly:
      'Déconnecté ici, mais le serveur n’a pas répondu. Retirez cet appareil depuis un autre.',
  },
  delete: {
    title: 'Supprimer le compte',
    text: 'Les projets dont vous êtes propriétaire sont supprimés du serveur avec leur historique, pour tous les membres. Les copies sur les appareils restent. Cette action est irréversible.',
    done: 'Compte supprimé',
  },
  errors: {
    alreadyMember: 'Cette personne est déjà membre.',
    forbidden: 'Votre rôle dans ce projet ne le permet pas. Adressez-vous à son propriétaire.',
    invalidCode: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
    invalidCredentials:
      'L’e-mail ou le mot de passe est incorrect. Si vous n’avez jamais confirmé votre e-mail, recréez le compte.',
    notFound: 'Cet élément n’est plus sur le serveur.',
    projectIdTaken:
      'Ce projet appartient à un autre compte sur le serveur. Demandez une invitation ou sauvegardez une copie.',
    projectNotFound: 'Ce projet a été supprimé du serveur ou n’est plus partagé avec vous.',
    rateLimited_one: 'Trop de tentatives. Réessayez dans {{count}} minute.',
    rateLimited_other: 'Trop de tentatives. Réessayez dans {{count}} minutes.',
    refused: 'Le serveur a refusé. Vérifiez votre saisie et que le serveur est à jour.',
    revisionConflict: 'Quelqu’un vient de modifier ce projet. Consultez l’historique et réessayez.',
    serverOutdated:
      'Le serveur est trop ancien pour cette version de Tagdeck. Demandez sa mise à jour.',
    signedOut: 'Vous êtes déconnecté. Connectez-vous sous Réglages › Compte.',
    unavailable: 'Le serveur est en panne. Réessayez plus tard ou prévenez son administrateur.',
    unexpectedResponse:
      'Ce qui répond à cette adresse n’est pas un serveur Tagdeck. Vérifiez l’adresse.',
    unreachable:
      'Le serveur ne répond pas. Vérifiez le réseau, l’adresse et que cet appareil approuve son certificat.',
    weakPassword: 'Choisissez un mot de passe d’au moins 10 caractères, différent de votre e-mail.',
    wrongPassword: 'Ce n’est pas votre mot de passe actuel.',
  },
};
