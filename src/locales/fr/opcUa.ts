// OPC UA: addresses, faults, server status codes and the connection form.
import type { Catalog } from '../en';

export const opcUa: Catalog['opcUa'] = {
  address: {
    invalid: 'Saisissez un NodeId, comme ns=2;s=Line1.Speed ou ns=3;i=1001',
    meaning: 'Nœud {{identifier}} dans l’espace de noms {{namespace}}',
  },
  browse: {
    canceled: 'L’exploration a été annulée.',
    tooManyChildren: 'Ce dossier a plus de {{limit}} nœuds. Ajoutez ses variables par leur NodeId.',
  },
  fault: {
    certificateRejected: 'Certificat rejeté',
    channelClosed:
      'Le serveur a fermé la connexion lors du contrôle du certificat. Vérifiez qu’il approuve le certificat de l’application (Réglages › Certificats).',
    integrity: 'Une réponse a échoué au contrôle de sécurité : la connexion a été fermée.',
    loginNotOffered:
      'Le serveur ne propose pas ce type d’authentification. Touchez Chercher les endpoints.',
    loginPolicy:
      'Le serveur protège cette authentification par une stratégie obsolète. Activez-y Basic256Sha256 ou plus récent.',
    noPassword: 'Saisissez le mot de passe de ce serveur dans les réglages de la connexion.',
    noUserKey: 'Importez un certificat utilisateur et sa clé dans les réglages de la connexion.',
    plaintextPassword:
      'Le mot de passe n’a pas été envoyé, car il circulerait en clair. Choisissez Signer et chiffrer.',
    securityNotOffered:
      'Le serveur ne propose pas ce mode et cette stratégie de sécurité. Touchez Chercher les endpoints.',
    serverCertificateUnusable:
      'Le certificat du serveur est inutilisable. Il doit avoir une clé RSA de 2048 à 4096 bits.',
    storeUnavailable:
      'Les certificats et mots de passe enregistrés n’ont pas pu être lus. Déverrouillez le téléphone.',
  },
  status: {
    accessDenied:
      'Authentification ou accès refusé. Vérifiez le nom d’utilisateur, le mot de passe et les droits.',
    appNotTrusted:
      'Le serveur a refusé le certificat de l’application. Approuvez-le sur le serveur ; il figure sous Réglages › Certificats.',
    certificateDate:
      'Le serveur a refusé le certificat de l’application à cause de sa date. Vérifiez l’horloge du serveur et celle de ce téléphone.',
    certificateInvalid:
      'Le serveur a refusé le certificat de l’application comme non valide ({{code}}). Consultez le journal du serveur.',
    certificateUri:
      'Le serveur a refusé le certificat de l’application à cause de son URI d’application. Consultez le journal du serveur.',
    endpointUrl: 'Le serveur ne connaît pas cette URL d’endpoint. Vérifiez son chemin.',
    loginRefused:
      'Authentification refusée. Vérifiez le nom d’utilisateur et le mot de passe, ou le certificat utilisateur.',
    noFreeSession: 'Le serveur n’a plus de session libre. Fermez un autre client.',
    noSourceData: 'Le serveur ne reçoit aucune valeur de sa propre source ({{code}}).',
    notReadable: 'Le serveur n’autorise pas la lecture de ce nœud.',
    notVariable: 'Ce nœud n’est pas une variable.',
    other: 'Le serveur a refusé la requête ({{code}}).',
    outOfRange: 'Le serveur a refusé la valeur, qui est hors plage.',
    readOnly: 'Ce nœud est en lecture seule sur le serveur.',
    securityRefused:
      'Le serveur a refusé ce mode ou cette stratégie de sécurité. Touchez Chercher les endpoints.',
    serverStopped: 'Le serveur est en cours d’arrêt.',
    sessionExpired: 'La session a expiré. Reconnexion en cours.',
    tooLarge: 'La valeur dépasse ce que le serveur peut transférer ({{code}}).',
    typeMismatch: 'Le serveur a refusé le type de données de la valeur.',
    uncertain: 'Le serveur marque cette valeur comme incertaine ({{code}}).',
    unknownNode: 'Ce nœud n’existe pas.',
  },
  value: {
    empty: 'Le nœud n’a pas encore de valeur.',
    namespaceMissing: 'Le serveur n’a plus l’espace de noms {{uri}}. Recherchez à nouveau le nœud.',
    notFinite: 'La valeur du nœud n’est pas un nombre.',
    wrongType:
      'La valeur {{serverType}} du nœud ne convient pas au type {{dataType}} de la variable.',
  },
  modes: { None: 'Aucun', Sign: 'Signer', SignAndEncrypt: 'Signer et chiffrer' },
  authTypes: { Anonymous: 'Anonyme', UserName: 'Mot de passe', Certificate: 'Certificat' },
  endpoints: {
    find: 'Chercher les endpoints',
    title: 'Endpoints',
    logins: 'Authentification : {{logins}}',
    noLogin: 'Aucune authentification prise en charge',
    noneFound:
      'Le serveur ne propose aucun endpoint pris en charge par l’application. Vérifiez ses réglages de sécurité.',
    strongest: 'Le plus sûr',
    unsecured: 'Sans sécurité',
    unsupported: 'Cette stratégie n’est pas prise en charge',
    use: 'Utiliser cet endpoint',
  },
  form: {
    allowPlaintext: 'Autoriser un mot de passe en clair',
    allowPlaintextHelp:
      'Seulement pour un serveur qui ne peut pas le chiffrer. D’autres peuvent le lire sur le réseau.',
    certificateFile: 'Certificat utilisateur',
    chooseFile: 'Choisir un fichier',
    endpointUrl: 'URL de l’endpoint',
    endpointUrlRule: 'Saisissez l’adresse du serveur, comme opc.tcp://192.168.1.10:4840',
    fileHelp: 'DER ou PEM',
    keyFile: 'Clé privée',
    keyHelp:
      'DER ou PEM, sans phrase secrète. Elle reste dans le stockage sécurisé de ce téléphone.',
    keyImported: 'Importée',
    keyRequired: 'Choisissez le certificat, puis sa clé privée',
    login: 'Authentification',
    modeHelp: {
      None: 'D’autres peuvent lire et modifier les valeurs sur le réseau.',
      Sign: 'Les valeurs ne peuvent pas être modifiées en transit, mais peuvent être lues.',
      SignAndEncrypt: 'Les valeurs ne peuvent être ni lues ni modifiées en transit.',
    },
    password: 'Mot de passe',
    passwordAgain: 'L’adresse du serveur a changé. Saisissez à nouveau le mot de passe.',
    passwordHelp: 'Il reste dans le stockage sécurisé de ce téléphone et n’est jamais exporté.',
    passwordSaved: 'Enregistré. Saisissez pour le remplacer.',
    securityMode: 'Mode de sécurité',
    securityPolicy: 'Stratégie de sécurité',
    username: 'Nom d’utilisateur',
    usernameRule: 'Nom d’utilisateur de 200 caractères au plus',
  },
};
