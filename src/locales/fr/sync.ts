import type { Catalog } from '../en';

export const sync: Catalog['sync'] = {
  title: 'Sauvegarde et partage',
  sections: { backup: 'Sauvegarde', history: 'Historique', members: 'Membres' },
  noNetwork: 'Cet appareil n’a pas de réseau.',
  updateWhileRunning: 'Elle sera appliquée quand vous quitterez cette vue.',
  loadFailed: 'Chargement impossible',
  outage: {
    title: 'Pas de synchronisation',
    text: '{{reason}} Vos modifications sont conservées et seront envoyées plus tard.',
  },
  signIn: {
    title: 'Sauvegarder et partager',
    text: 'Connectez-vous au serveur de votre équipe pour conserver les versions de ce projet et le retrouver sur d’autres appareils.',
  },
  start: {
    title: 'Non sauvegardé',
    text: 'Conservez ses versions sur {{server}} et partagez-le avec votre équipe. Les mots de passe des appareils et les certificats restent sur cet appareil.',
    action: 'Sauvegarder ce projet',
  },
  statuses: {
    NotLinked: { label: 'Non sauvegardé', text: 'Ce projet n’existe que sur cet appareil.' },
    SignedOut: {
      label: 'Déconnecté',
      text: 'Connectez-vous pour synchroniser à nouveau ce projet.',
    },
    Conflict: {
      label: 'Conflit',
      text: 'Ce projet a changé ici et sur le serveur. Les deux versions sont conservées jusqu’à votre choix.',
    },
    Removed: {
      label: 'Absent du serveur',
      text: 'Il y a été supprimé ou n’est plus partagé avec vous. Votre copie reste sur cet appareil.',
    },
    Failed: { label: 'Échec de synchro', text: 'Votre copie sur cet appareil est inchangée.' },
    UpdateAvailable: {
      label: 'Mise à jour dispo.',
      text: 'Le serveur a une version plus récente. Elle est appliquée quand le projet n’est pas ouvert.',
    },
    ViewerEdits: {
      label: 'Modifié ici seulement',
      text: 'Vous êtes lecteur : vos modifications restent sur cet appareil.',
    },
    Uploading: {
      label: 'Envoi en cours',
      text: 'Vos dernières modifications sont en cours d’envoi au serveur.',
    },
    UploadWaiting: {
      label: 'Envoi en attente',
      text: 'Vos modifications sont enregistrées ici et seront envoyées dès que le serveur sera joignable.',
    },
    Offline: { label: 'Hors ligne', text: 'Vos dernières modifications ont été sauvegardées.' },
    Checking: { label: 'Vérification', text: 'Recherche de modifications sur le serveur.' },
    Synced: { label: 'Synchronisé', text: 'Cet appareil et le serveur ont la même version.' },
  },
  roles: { owner: 'Propriétaire', editor: 'Éditeur', viewer: 'Lecteur' },
  roleHelp: {
    editor: 'Peut modifier le projet pour tout le monde.',
    viewer:
      'Reçoit chaque mise à jour et ne peut pas envoyer de modifications. Peut quand même le lancer et utiliser ses commandes.',
  },
  revision: 'Version {{number}}',
  deletedAccount: 'Compte supprimé',
  backup: {
    latest: 'Dernière sur le serveur',
    role: 'Votre rôle',
    syncNow: 'Synchroniser',
    again: 'Sauvegarder à nouveau',
    discard: 'Abandonner mes modifications',
    discardTitle: 'Abandonner vos modifications ?',
    discardText:
      'Cet appareil reçoit la version du serveur. Vos modifications seront irrécupérables.',
    stop: 'Ne plus synchroniser sur cet appareil',
    stopTitle: 'Arrêter la synchronisation ?',
    stopText:
      'Le projet reste sur cet appareil et sur le serveur, mais ils ne se mettent plus à jour.',
    stopConfirm: 'Arrêter',
    leave: 'Quitter ce projet',
    leaveTitle: 'Quitter {{name}} ?',
    leaveText:
      'Il vous faudra une nouvelle invitation pour revenir. Une copie sur cet appareil reste.',
    leaveConfirm: 'Quitter',
    delete: 'Supprimer du serveur',
    deleteTitle: 'Supprimer {{name}} du serveur ?',
    deleteText:
      'Son historique est supprimé pour tous les membres. Les copies sur les appareils restent. Cette action est irréversible.',
  },
  conflict: {
    open: 'Choisir une version',
    local: 'Sur cet appareil',
    server: 'Sur le serveur',
    widgets_one: '{{count}} objet',
    widgets_other: '{{count}} objets',
    tags_one: '{{count}} variable',
    tags_other: '{{count}} variables',
    keepLocal: 'Garder la mienne',
    keepServer: 'Celle du serveur',
    keepBoth: 'Garder les deux',
    help: '« Garder les deux » enregistre votre version comme projet distinct. Avec « Garder la mienne », la version du serveur reste dans l’historique.',
    viewerHelp:
      'Un lecteur ne peut rien envoyer. « Garder les deux » enregistre votre version comme projet distinct.',
  },
  history: {
    latest: 'Dernière',
    restoredFrom: 'Version {{number}}, restaurée depuis la {{source}}',
    restore: 'Restaurer',
    restoreTitle: 'Restaurer la version {{number}} ?',
    restoreText:
      'Elle devient la dernière version pour tous les membres. Les versions suivantes restent dans l’historique.',
    restored: 'Version {{number}} restaurée',
    notSynced: 'Ce projet n’est pas encore synchronisé. Consultez d’abord l’onglet Sauvegarde.',
  },
  members: {
    you: 'Vous',
    invited: 'Invité',
    invite: 'Inviter quelqu’un',
    send: 'Envoyer l’invitation',
    sent: 'Invitation envoyée à {{email}}',
    role: 'Rôle',
    expires: '{{role}} · Expire {{time}}',
    cancelInvitation: 'Annuler l’invitation',
    makeRole: { editor: 'Passer en éditeur', viewer: 'Passer en lecteur' },
    removeTitle: 'Retirer {{email}} ?',
    removeText:
      'Cette personne ne reçoit plus de mises à jour. Une copie sur son appareil y reste et fonctionne toujours.',
    ownerOnly: 'Seul le propriétaire peut inviter et retirer des personnes.',
  },
  server: {
    invitations: 'Invitations',
    invitedBy: 'De {{email}} · {{role}}',
    accept: 'Accepter',
    acceptNamed: 'Accepter {{name}}',
    decline: 'Refuser',
    declineNamed: 'Refuser {{name}}',
    projects: 'Sur le serveur',
    projectsHelp: 'Ils ne sont pas sur cet appareil.',
    sharedBy: 'Partagé par {{email}}',
    download: 'Télécharger sur cet appareil',
    downloaded: '{{name}} téléchargé',
  },
};
