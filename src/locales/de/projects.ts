import type { Catalog } from '../en';

export const projects: Catalog['projects'] = {
  copyName: '{{name}} Kopie',
  copyToMine: 'In meine Projekte kopieren',
  copyNamedToMine: '{{name}} in meine Projekte kopieren',
  copied: 'In Ihre Projekte kopiert',
  defaultName: 'Mein Projekt',
  deleteTitle: '{{name}} löschen?',
  deleteText:
    'Bilder, Verbindungen, Variablen und Verlauf des Projekts werden von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.',
  edited: 'Geändert: {{time}}',
  empty: {
    title: 'Noch keine Projekte',
    text: 'Erstellen Sie ein Bild für Ihre SPS oder probieren Sie eines aus, das schon mit simulierten Daten läuft.',
  },
  examplesIntro:
    'Diese laufen mit simulierten Daten, ohne Gerät und ohne Netzwerk. Kopieren Sie eines, um zu sehen, wie es aufgebaut ist.',
  loadFailure: {
    title: 'Ihre Projekte konnten nicht geladen werden',
    partialTitle: 'Einige Projekte konnten nicht geladen werden',
    text: 'Der Speicher dieses Geräts konnte nicht gelesen werden. Es wurde nichts geändert. Versuchen Sie es erneut. Hilft das nicht, geben Sie Speicher frei und starten Sie das Gerät neu.',
    blocked: 'Nicht alle Projekte sind geladen. Versuchen Sie es zuerst unter Projekte erneut.',
  },
  new: 'Neues Projekt',
  newerVersion:
    'Dieses Projekt stammt aus einer neueren Version von Tagdeck. Aktualisieren Sie die App, um es zu öffnen.',
  noMatch: { title: 'Nichts gefunden', text: 'Hier passt nichts zu „{{query}}“.' },
  open: '{{name}} öffnen',
  openExamples: 'Beispiele öffnen',
  rename: 'Projekt umbenennen',
  runNamed: '{{name}} starten',
  search: 'Projekte suchen',
  sections: { panels: 'Bilder', connections: 'Verbindungen', tags: 'Variablen', alarms: 'Alarme' },
  unnamed: 'Unbenanntes Projekt',
  unreadable: 'Dieses Projekt ist beschädigt und lässt sich nicht öffnen.',
  unsavedEdits:
    'Dieses Projekt hat noch ungespeicherte Änderungen. Versuchen Sie es gleich noch einmal.',
};
