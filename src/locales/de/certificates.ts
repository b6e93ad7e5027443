// The trust prompt, the certificate manager, and certificate and key files.
import type { Catalog } from '../en';

export const certificates: Catalog['certificates'] = {
  title: 'Zertifikate',
  settingsHelp: 'Vertrauenswürdige OPC UA-Server und diese App',
  details: {
    added: 'Vertraut seit',
    applicationUri: 'Anwendungs-URI',
    issuedBy: 'Ausgestellt von',
    issuedTo: 'Ausgestellt für',
    key: 'Schlüssel',
    keyValue: 'RSA, {{bitCount}} Bit',
    server: 'Server',
    validFrom: 'Gültig ab',
    validUntil: 'Gültig bis',
    expired: 'Dieses Zertifikat ist abgelaufen, oder das Datum dieses Smartphones ist falsch.',
    notYetValid:
      'Dieses Zertifikat ist noch nicht gültig. Prüfen Sie die Uhren von Server und Smartphone.',
  },
  prompt: {
    title: 'Diesem Server vertrauen?',
    text: 'Vergleichen Sie diesen Fingerabdruck mit dem am Server angezeigten, bevor Sie ihm vertrauen.',
    trust: 'Vertrauen',
    changedTitle: 'Das Zertifikat hat sich geändert',
    changedText:
      'Entweder hat der Server ein neues Zertifikat, oder ein anderes Gerät gibt sich für ihn aus. Es wurden keine Anmeldedaten gesendet. Vertrauen Sie ihm nur, wenn der neue Fingerabdruck dem am Server angezeigten entspricht.',
    newThumbprint: 'Neu',
    previousThumbprint: 'Bisher vertraut',
    trustChanged: 'Neuem vertrauen',
  },
  own: {
    section: 'Diese App',
    title: 'Zertifikat dieser App',
    rowHelp: 'Ein gesicherter Server muss ihm ebenfalls vertrauen',
    text: 'Teilen Sie die Datei und fügen Sie sie den vertrauenswürdigen Zertifikaten des Servers hinzu. Oder tippen Sie einmal auf „Testen“ und akzeptieren Sie es dann am Server in der Liste der abgelehnten Zertifikate.',
    share: 'Zertifikat teilen',
  },
  trusted: {
    section: 'Vertrauenswürdige Server',
    emptyTitle: 'Noch keine vertrauenswürdigen Server',
    emptyText:
      'Testen Sie eine gesicherte OPC UA-Verbindung und tippen Sie auf „Vertrauen“, oder importieren Sie das Serverzertifikat.',
    loadFailed: 'Die Zertifikate konnten nicht geladen werden',
    expired: 'Abgelaufen',
    removeTitle: '{{server}} nicht mehr vertrauen?',
    removeText: 'Die App fragt bei der nächsten Verbindung mit diesem Server erneut.',
  },
  import: {
    action: 'Zertifikat importieren',
    title: 'Für welchen Server gilt es?',
    host: 'Host',
    hostHelp: 'Genau wie in der Endpunkt-URL der Verbindung',
    port: 'Port',
    next: 'Weiter',
    done: 'Das Zertifikat gilt für {{server}} als vertrauenswürdig.',
  },
  error: {
    encryptedKey: 'Dieser Schlüssel ist durch eine Passphrase geschützt. Exportieren Sie ihn ohne.',
    fileTooLarge:
      'Diese Datei hat über {{kilobytes}} KB und ist zu groß für ein Zertifikat oder einen Schlüssel.',
    keyInsteadOfCertificate: 'Diese Datei ist ein privater Schlüssel. Wählen Sie das Zertifikat.',
    keyMismatch: 'Dieser Schlüssel gehört nicht zum Zertifikat.',
    notCertificate: 'Diese Datei ist kein Zertifikat. Wählen Sie eine DER- oder PEM-Datei.',
    notPrivateKey: 'Diese Datei ist kein privater Schlüssel. Wählen Sie eine DER- oder PEM-Datei.',
    unsupportedKey: 'Das Zertifikat braucht einen RSA-Schlüssel mit 2048 bis 4096 Bit.',
  },
};
