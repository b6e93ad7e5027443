import type { Catalog } from '../en';

export const account: Catalog['account'] = {
  title: 'Konto',
  settingsHelp: 'Auf eigenem Server sichern und teilen',
  fields: {
    address: 'Serveradresse',
    email: 'E-Mail',
    password: 'Passwort',
    currentPassword: 'Aktuelles Passwort',
    newPassword: 'Neues Passwort',
    code: 'Code aus der E-Mail',
    passwordHelp: 'Mindestens 10 Zeichen',
    showPassword: 'Passwort anzeigen',
    hidePassword: 'Passwort verbergen',
  },
  rules: {
    code: 'Der Code hat 6 Ziffern',
    email: 'Geben Sie eine E-Mail-Adresse ein, z. B. name@example.com',
    newPassword: 'Passwort 10–128 Zeichen',
    password: 'Geben Sie Ihr Passwort ein',
  },
  server: {
    title: 'Ihr Teamserver',
    text: 'Tagdeck braucht kein Konto. Ein eigener Server ergänzt Sicherung, Versionsverlauf und Teilen. Gerätepasswörter und SPS-Datenverkehr erreichen ihn nie.',
    label: 'Server',
    submit: 'Weiter',
    change: 'Ändern',
    invalid: 'Geben Sie eine Adresse ein, z. B. tagdeck.example.com',
    httpsRequired:
      'Verwenden Sie eine Adresse mit https://. Mit http:// könnte jeder im Netzwerk Ihr Passwort lesen und Ihre Projekte ändern.',
  },
  signIn: {
    title: 'Anmelden',
    text: 'Nur die Projekte, die Sie auswählen, werden gesichert.',
    revoked:
      'Der Server hat dieses Gerät abgemeldet. Ihre Projekte sind noch da. Melden Sie sich an, um sie zu synchronisieren.',
    back: 'Zurück zur Anmeldung',
  },
  register: {
    title: 'Konto erstellen',
    text: 'Der Server sendet Ihnen per E-Mail einen Code zur Bestätigung der Adresse.',
  },
  verify: {
    title: 'Prüfen Sie Ihr Postfach',
    text: 'Geben Sie den Code ein, der an {{email}} gesendet wurde. Er gilt 15 Minuten. Wenn Sie schon ein Konto haben, melden Sie sich stattdessen an.',
    submit: 'E-Mail bestätigen',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs',
  },
  reset: {
    link: 'Passwort vergessen?',
    title: 'Passwort zurücksetzen',
    text: 'Gibt es zu dieser E-Mail-Adresse ein Konto, erhält sie einen Code.',
    send: 'Code senden',
    codeText:
      'Geben Sie den Code ein, der an {{email}} gesendet wurde. Ihre anderen Geräte werden abgemeldet.',
    submit: 'Passwort festlegen',
  },
  devices: {
    title: 'Angemeldete Geräte',
    current: 'Dieses Gerät',
    lastSeen: 'Zuletzt aktiv: {{time}}',
    revoke: '{{name}} abmelden',
    revokeTitle: '{{name}} abmelden?',
    revokeText: 'Es synchronisiert sofort nicht mehr. Die Projekte darauf bleiben dort.',
  },
  changePassword: {
    title: 'Passwort ändern',
    text: 'Ihre anderen Geräte werden abgemeldet.',
    done: 'Passwort geändert',
  },
  signOut: {
    title: 'Abmelden',
    question: 'Abmelden?',
    text: 'Ihre Projekte bleiben auf diesem Gerät. Nach der Anmeldung werden sie wieder synchronisiert.',
    localOnly:
      'Hier abgemeldet, aber der Server hat nicht geantwortet. Entfernen Sie dieses Gerät von einem anderen aus.',
  },
  delete: {
    title: 'Konto löschen',
    text: 'Dies löscht Ihre eigenen Projekte samt Verlauf für alle Mitglieder vom Server. Kopien auf Geräten bleiben. Das lässt sich nicht rückgängig machen.',
    done: 'Konto gelöscht',
  },
  errors: {
    alreadyMember: 'Diese Person ist bereits Mitglied.',
    forbidden: 'Ihre Rolle in diesem Projekt erlaubt das nicht. Fragen Sie den Eigentümer.',
    invalidCode:
      'Dieser Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    invalidCredentials:
      'E-Mail oder Passwort ist falsch. Wenn Sie Ihre E-Mail-Adresse nie bestätigt haben, erstellen Sie das Konto erneut.',
    notFound: 'Das ist nicht mehr auf dem Server.',
    projectIdTaken:
      'Dieses Projekt gehört auf dem Server einem anderen Konto. Bitten Sie um eine Einladung oder sichern Sie ein Duplikat.',
    projectNotFound:
      'Dieses Projekt wurde vom Server gelöscht oder wird nicht mehr mit Ihnen geteilt.',
    rateLimited_one: 'Zu viele Versuche. Versuchen Sie es in {{count}} Minute erneut.',
    rateLimited_other: 'Zu viele Versuche. Versuchen Sie es in {{count}} Minuten erneut.',
    refused:
      'Der Server hat das abgelehnt. Prüfen Sie Ihre Eingaben und ob der Server aktuell ist.',
    revisionConflict:
      'Jemand hat dieses Projekt gerade geändert. Prüfen Sie den Verlauf und versuchen Sie es erneut.',
    serverOutdated:
      'Der Server ist zu alt für diese Version von Tagdeck. Lassen Sie ihn aktualisieren.',
    signedOut: 'Sie sind abgemeldet. Melden Sie sich unter Einstellungen › Konto an.',
    unavailable:
      'Der Server hat eine Störung. Versuchen Sie es später erneut oder informieren Sie den Betreiber.',
    unexpectedResponse:
      'Unter dieser Adresse antwortet kein Tagdeck-Server. Prüfen Sie die Adresse.',
    unreachable:
      'Der Server antwortet nicht. Prüfen Sie das Netzwerk, die Adresse und ob dieses Gerät seinem Zertifikat vertraut.',
    weakPassword:
      'Wählen Sie ein Passwort mit mindestens 10 Zeichen, das nicht Ihre E-Mail-Adresse ist.',
    wrongPassword: 'Das ist nicht Ihr aktuelles Passwort.',
  },
};
