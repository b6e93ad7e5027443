// OPC UA: addresses, faults, server status codes and the connection form.
import type { Catalog } from '../en';

export const opcUa: Catalog['opcUa'] = {
  address: {
    invalid: 'Geben Sie eine NodeId ein, z. B. ns=2;s=Line1.Speed oder ns=3;i=1001',
    meaning: 'Knoten {{identifier}} im Namensraum {{namespace}}',
  },
  browse: {
    canceled: 'Das Durchsuchen wurde abgebrochen.',
    tooManyChildren:
      'Dieser Ordner hat mehr als {{limit}} Knoten. Fügen Sie seine Variablen über die NodeId hinzu.',
  },
  fault: {
    certificateRejected: 'Zertifikat abgelehnt',
    channelClosed:
      'Der Server hat die Verbindung bei der Zertifikatsprüfung geschlossen. Prüfen Sie, ob er dem Zertifikat dieser App vertraut (Einstellungen › Zertifikate).',
    integrity:
      'Eine Antwort hat die Sicherheitsprüfung nicht bestanden, daher wurde die Verbindung geschlossen.',
    loginNotOffered:
      'Der Server bietet diese Anmeldeart nicht an. Tippen Sie auf „Endpunkte suchen“.',
    loginPolicy:
      'Der Server schützt diese Anmeldung mit einer veralteten Richtlinie. Aktivieren Sie dort Basic256Sha256 oder neuer.',
    noPassword: 'Geben Sie das Passwort für diesen Server in den Einstellungen der Verbindung ein.',
    noUserKey:
      'Importieren Sie in den Einstellungen der Verbindung ein Benutzerzertifikat und seinen Schlüssel.',
    plaintextPassword:
      'Das Passwort wurde nicht gesendet, da es unverschlüsselt übertragen würde. Wählen Sie „Signieren & verschlüsseln“.',
    securityNotOffered:
      'Der Server bietet diesen Sicherheitsmodus mit dieser Richtlinie nicht an. Tippen Sie auf „Endpunkte suchen“.',
    serverCertificateUnusable:
      'Das Serverzertifikat ist nicht verwendbar. Es braucht einen RSA-Schlüssel mit 2048 bis 4096 Bit.',
    storeUnavailable:
      'Die gespeicherten Zertifikate und Passwörter konnten nicht gelesen werden. Entsperren Sie das Smartphone.',
  },
  status: {
    accessDenied:
      'Anmeldung oder Zugriff verweigert. Prüfen Sie Benutzername, Passwort und Benutzerrechte.',
    appNotTrusted:
      'Der Server hat das Zertifikat dieser App abgelehnt. Stufen Sie es am Server als vertrauenswürdig ein; Sie finden es unter Einstellungen › Zertifikate.',
    certificateDate:
      'Der Server hat das Zertifikat dieser App wegen des Datums abgelehnt. Prüfen Sie die Uhren von Server und Smartphone.',
    certificateInvalid:
      'Der Server hat das Zertifikat dieser App als ungültig abgelehnt ({{code}}). Prüfen Sie das Serverprotokoll.',
    certificateUri:
      'Der Server hat das Zertifikat dieser App wegen der Anwendungs-URI abgelehnt. Prüfen Sie das Serverprotokoll.',
    endpointUrl: 'Der Server kennt diese Endpunkt-URL nicht. Prüfen Sie den Pfad.',
    loginRefused:
      'Anmeldung abgelehnt. Prüfen Sie Benutzername und Passwort oder das Benutzerzertifikat.',
    noFreeSession: 'Der Server hat keine freien Sitzungen. Schließen Sie einen anderen Client.',
    noSourceData: 'Der Server erhält keinen Wert von seiner Datenquelle ({{code}}).',
    notReadable: 'Der Server erlaubt das Lesen dieses Knotens nicht.',
    notVariable: 'Dieser Knoten ist keine Variable.',
    other: 'Der Server hat die Anfrage abgelehnt ({{code}}).',
    outOfRange: 'Der Server hat den Wert abgelehnt, da er außerhalb des Bereichs liegt.',
    readOnly: 'Dieser Knoten ist auf dem Server schreibgeschützt.',
    securityRefused:
      'Der Server hat diesen Sicherheitsmodus oder diese Richtlinie abgelehnt. Tippen Sie auf „Endpunkte suchen“.',
    serverStopped: 'Der Server fährt herunter.',
    sessionExpired: 'Die Sitzung ist abgelaufen. Die Verbindung wird neu aufgebaut.',
    tooLarge: 'Der Wert ist größer, als der Server übertragen kann ({{code}}).',
    typeMismatch: 'Der Server hat den Datentyp des Werts abgelehnt.',
    uncertain: 'Der Server kennzeichnet diesen Wert als unsicher ({{code}}).',
    unknownNode: 'Dieser Knoten existiert nicht.',
  },
  value: {
    empty: 'Der Knoten hat noch keinen Wert.',
    namespaceMissing:
      'Der Server hat den Namensraum {{uri}} nicht mehr. Suchen Sie den Knoten erneut.',
    notFinite: 'Der Wert des Knotens ist keine Zahl.',
    wrongType: 'Der {{serverType}}-Wert des Knotens passt nicht zum Variablentyp {{dataType}}.',
  },
  modes: { None: 'Keine', Sign: 'Signieren', SignAndEncrypt: 'Signieren & verschlüsseln' },
  authTypes: { Anonymous: 'Anonym', UserName: 'Passwort', Certificate: 'Zertifikat' },
  endpoints: {
    find: 'Endpunkte suchen',
    title: 'Endpunkte',
    logins: 'Anmeldung: {{logins}}',
    noLogin: 'Keine Anmeldeart, die diese App unterstützt',
    noneFound:
      'Der Server bietet keinen Endpunkt an, den diese App unterstützt. Prüfen Sie seine Sicherheitseinstellungen.',
    strongest: 'Am sichersten',
    unsecured: 'Ungesichert',
    unsupported: 'Diese Richtlinie wird nicht unterstützt',
    use: 'Diesen Endpunkt verwenden',
  },
  form: {
    allowPlaintext: 'Unverschlüsseltes Passwort erlauben',
    allowPlaintextHelp:
      'Nur für einen Server, der es nicht verschlüsseln kann. Andere im Netzwerk können es mitlesen.',
    certificateFile: 'Benutzerzertifikat',
    chooseFile: 'Datei wählen',
    endpointUrl: 'Endpunkt-URL',
    endpointUrlRule: 'Geben Sie die Serveradresse ein, z. B. opc.tcp://192.168.1.10:4840',
    fileHelp: 'DER oder PEM',
    keyFile: 'Privater Schlüssel',
    keyHelp: 'DER oder PEM, ohne Passphrase. Er bleibt im sicheren Speicher dieses Smartphones.',
    keyImported: 'Importiert',
    keyRequired: 'Wählen Sie das Zertifikat und dann seinen privaten Schlüssel',
    login: 'Anmeldung',
    modeHelp: {
      None: 'Andere im Netzwerk können die Werte lesen und ändern.',
      Sign: 'Werte können unterwegs nicht geändert, aber gelesen werden.',
      SignAndEncrypt: 'Werte können unterwegs weder gelesen noch geändert werden.',
    },
    password: 'Passwort',
    passwordAgain: 'Die Serveradresse hat sich geändert. Geben Sie das Passwort erneut ein.',
    passwordHelp: 'Es bleibt im sicheren Speicher dieses Smartphones und wird nie exportiert.',
    passwordSaved: 'Gespeichert. Zum Ersetzen neu eingeben.',
    securityMode: 'Sicherheitsmodus',
    securityPolicy: 'Sicherheitsrichtlinie',
    username: 'Benutzername',
    usernameRule: 'Benutzername bis 200 Zeichen',
  },
};
