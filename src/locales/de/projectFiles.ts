import type { Catalog } from '../en';

export const projectFiles: Catalog['projectFiles'] = {
  export: 'Als Datei exportieren',
  import: 'Projektdatei importieren',
  imported: '{{name}} importiert',
  replaced: '{{name}} ersetzt',
  projectBusy:
    'Dieses Projekt ist geöffnet oder wurde gerade geändert. Schließen Sie es und versuchen Sie es erneut.',
  importFailed: 'Es wurde nichts importiert',
  chooseAnother: 'Andere Datei wählen',
  duplicate: {
    title: 'Sie haben dieses Projekt bereits',
    inFile: 'In der Datei',
    onDevice: 'Auf diesem Gerät',
    older:
      'Die Datei ist älter als Ihr Projekt. Beim Ersetzen gehen die Änderungen seitdem verloren.',
    text: '„Ersetzen“ übernimmt Bilder, Verbindungen, Variablen und Alarme aus der Datei. Verlauf, Ereignisprotokoll, Passwörter und Sperre bleiben.',
    replace: 'Ersetzen',
    keepBoth: 'Beide behalten',
  },
  errors: {
    archiveTooLarge:
      'Dieses Projekt ist zu groß für eine Datei. Die Grenze liegt bei 100 MB mit Grafiken.',
    damaged: 'Diese Datei ist beschädigt. Exportieren Sie das Projekt erneut.',
    damagedImage: 'Eine Grafik dieses Projekts fehlt oder ist beschädigt.',
    documentTooLarge: 'Dieses Projekt ist ohne Grafiken größer als 10 MB. Teilen Sie es auf.',
    imageTooLarge: 'Eine Grafik dieses Projekts ist größer als 5 MB.',
    missingImage: 'Eine Grafik dieses Projekts fehlt. Wählen Sie sie im Editor erneut.',
    notProjectFile: 'Dies ist keine Tagdeck-Projektdatei, oder sie ist unvollständig.',
    tooDeep: 'Dieses Projekt ist zu tief verschachtelt, um von Tagdeck zu stammen.',
    unsafePath:
      'Diese Datei enthält Pfade, die aus ihr herausführen. Sie stammt nicht von Tagdeck.',
  },
  review: {
    title: 'Vor dem Verbinden prüfen',
    text: 'Diese Angaben stammen aus einer Datei oder vom Server. Prüfen Sie, ob es die erwarteten Geräte und Adressen sind.',
    menuItem: 'Geräte und Schreibzugriffe prüfen',
    badge: 'Prüfung nötig',
    open: 'Prüfen',
    hosts: 'Verbindet sich mit',
    targets_one: 'Kann {{count}} Variable schreiben',
    targets_other: 'Kann {{count}} Variablen schreiben',
    accept: 'Akzeptieren',
    later: 'Nicht jetzt',
    hostBlocked:
      'Diese Geräteadresse stammt aus einer Datei oder vom Server. Prüfen und akzeptieren Sie sie zuerst.',
    duplicateBlocked: 'Akzeptieren Sie diese Geräte und Schreibzugriffe, bevor Sie duplizieren.',
    writesBlocked:
      'Bedienelemente sind gesperrt, bis Sie die Änderungen aus einer Datei oder vom Server akzeptieren.',
    outdated: 'Das Projekt hat sich gerade geändert. Prüfen Sie die Liste erneut.',
    slot: 'Steckplatz {{slot}}',
    rackAndSlot: 'Rack {{rack}}, Steckplatz {{slot}}',
    securityModes: {
      None: 'ungesichert',
      Sign: 'signiert',
      SignAndEncrypt: 'signiert und verschlüsselt',
    },
    plaintextPassword: 'sendet das Passwort unverschlüsselt',
    inverted: 'invertiert',
    control: '{{type}} „{{caption}}“',
    writes: 'schreibt {{value}}',
    range: '{{min}} bis {{max}}',
    noLimit: 'unbegrenzt',
    enabledBy: 'nur solange {{name}} ein ist',
    asksFirst: 'mit Rückfrage',
    changes: {
      new: 'Neu',
      device: 'Gerät geändert',
      definition: 'Adresse, Typ oder Skalierung geändert',
      name: 'Name oder Einheit geändert',
      control: 'Bedienelement neu oder geändert',
      guard: 'Absicherung geändert',
    },
  },
};
