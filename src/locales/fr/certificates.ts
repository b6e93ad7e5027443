// The trust prompt, the certificate manager, and certificate and key files.
import type { Catalog } from '../en';

export const certificates: Catalog['certificates'] = {
  title: 'Certificats',
  settingsHelp: 'Serveurs OPC UA approuvés et cette application',
  details: {
    added: 'Approuvé depuis',
    applicationUri: 'URI d’application',
    issuedBy: 'Délivré par',
    issuedTo: 'Délivré à',
    key: 'Clé',
    keyValue: 'RSA, {{bitCount}} bits',
    server: 'Serveur',
    validFrom: 'Valide à partir du',
    validUntil: 'Valide jusqu’au',
    expired: 'Ce certificat a expiré, ou la date de ce téléphone est incorrecte.',
    notYetValid:
      'Ce certificat n’est pas encore valide. Vérifiez l’horloge du serveur et celle de ce téléphone.',
  },
  prompt: {
    title: 'Approuver ce serveur ?',
    text: 'Comparez cette empreinte à celle affichée sur le serveur avant de l’approuver.',
    trust: 'Approuver',
    changedTitle: 'Le certificat a changé',
    changedText:
      'Soit le serveur a un nouveau certificat, soit un autre appareil se fait passer pour lui. Aucun identifiant n’a été envoyé. Ne l’approuvez que si la nouvelle empreinte est celle affichée sur le serveur.',
    newThumbprint: 'Nouvelle',
    previousThumbprint: 'Approuvée jusqu’ici',
    trustChanged: 'Approuver',
  },
  own: {
    section: 'Cette application',
    title: 'Certificat de l’application',
    rowHelp: 'Un serveur sécurisé doit aussi l’approuver',
    text: 'Partagez le fichier et ajoutez-le aux certificats approuvés du serveur. Ou touchez Tester une fois, puis acceptez-le dans la liste des certificats rejetés du serveur.',
    share: 'Partager le certificat',
  },
  trusted: {
    section: 'Serveurs approuvés',
    emptyTitle: 'Aucun serveur approuvé',
    emptyText:
      'Testez une connexion OPC UA sécurisée et touchez Approuver, ou importez le certificat du serveur.',
    loadFailed: 'Impossible de charger les certificats',
    expired: 'Expiré',
    removeTitle: 'Ne plus approuver {{server}} ?',
    removeText: 'L’application redemandera à la prochaine connexion à ce serveur.',
  },
  import: {
    action: 'Importer un certificat',
    title: 'Pour quel serveur ?',
    host: 'Hôte',
    hostHelp: 'Exactement comme dans l’URL de la connexion',
    port: 'Port',
    next: 'Continuer',
    done: 'Le certificat est approuvé pour {{server}}.',
  },
  error: {
    encryptedKey: 'Cette clé est protégée par une phrase secrète. Exportez-la sans protection.',
    fileTooLarge: 'Ce fichier dépasse {{kilobytes}} Ko, trop pour un certificat ou une clé.',
    keyInsteadOfCertificate: 'Ce fichier est une clé privée. Choisissez le certificat.',
    keyMismatch: 'Cette clé ne correspond pas au certificat.',
    notCertificate: 'Ce fichier n’est pas un certificat. Choisissez un fichier DER ou PEM.',
    notPrivateKey: 'Ce fichier n’est pas une clé privée. Choisissez un fichier DER ou PEM.',
    unsupportedKey: 'Le certificat doit avoir une clé RSA de 2048 à 4096 bits.',
  },
};
