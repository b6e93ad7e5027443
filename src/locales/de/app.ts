// Text of the shared components and of the app as a whole.
import type { Catalog } from '../en';

export const app: Catalog['app'] = {
  name: 'Tagdeck',
  checkFields: 'Prüfen Sie die rot markierten Felder.',
  choose: 'Auswählen',
  color: { apply: 'Farbe übernehmen', automatic: 'Automatisch', custom: 'Andere Farbe' },
  crashFailure: {
    title: 'Ein Fehler ist aufgetreten',
    text: 'Diese Ansicht wurde beendet, ebenso ein laufendes Bild. Ihre Projekte bleiben erhalten.',
  },
  justNow: 'gerade eben',
  loading: 'Wird geladen',
  nameLabel: 'Name',
  saveFailed:
    'Ihre Änderungen konnten nicht gespeichert werden. Geben Sie Speicher frei; Tagdeck versucht es weiter.',
  startFailure: {
    title: 'Tagdeck konnte nicht starten',
    text: 'Der Datenspeicher ließ sich nicht öffnen. Geben Sie Speicher frei oder aktualisieren Sie die App, falls zuvor eine neuere Version installiert war.',
  },
  unreadableImage: 'Diese Grafik ist nicht lesbar. Wählen Sie eine PNG- oder JPEG-Datei.',
  tabs: { Projects: 'Projekte', Examples: 'Beispiele', Settings: 'Einstellungen' },
  unexpectedError:
    'Das ist fehlgeschlagen, und nichts wurde geändert. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
};
