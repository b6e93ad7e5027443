import type { Catalog } from '../en';

export const trends: Catalog['trends'] = {
  title: 'Kurve',
  spans: {
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tage',
  },
  range: '{{start}} – {{end}}',
  chart: 'Diagramm, {{range}}',
  hint: 'Ziehen verschiebt, zwei Finger zoomen, Tippen zeigt Werte.',
  live: 'Live',
  goLive: 'Zu Live',
  earlier: 'Früher',
  later: 'Später',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  legend: {
    now: 'Jetzt',
    removeCursor: 'Lineal entfernen',
    extremes: 'Min {{min}} · Max {{max}}',
    noValue: 'Kein Wert',
    hidden: 'Ausgeblendet',
  },
  empty: { title: 'Keine Messwerte in diesem Zeitraum', showLatest: 'Letzte Aufzeichnung zeigen' },
  loadFailed: 'Das Archiv konnte nicht gelesen werden.',
  missing: {
    title: 'Nichts darzustellen',
    text: 'Diese Kurve hat keine Variable. Wählen Sie eine im Editor.',
  },
  notices: {
    alarms_one: '{{count}} Alarm muss quittiert werden.',
    alarms_other: '{{count}} Alarme müssen quittiert werden.',
    showPanel: 'Zurück zum Bild',
    free: 'Free zeigt die letzten 1.000 Messwerte seit dem Start.',
    lapsed:
      'Ihr Archiv lässt sich weiter öffnen und exportieren. Weitere Aufzeichnung erfordert Pro.',
    getPro: 'Mit Pro archivieren',
    example: 'Beispiele werden nicht aufgezeichnet. Sie sehen die letzten 1.000 Messwerte.',
    simulating:
      'Simulierte Werte werden nicht aufgezeichnet, und das Archiv ihrer Variablen ist ausgeblendet.',
  },
  fault:
    'Kurvenaufzeichnung gestoppt: Der Speicher des Smartphones ist voll oder nicht beschreibbar. Das Bild läuft weiter. Geben Sie Speicher frei.',
  resume: 'Wieder aufzeichnen',
  export: {
    action: 'CSV exportieren',
    title: 'Diesen Zeitraum exportieren?',
    text_one: '{{range}}: {{count, number}} Messwert. Eine Datei fasst bis zu {{limit, number}}.',
    text_other:
      '{{range}}: {{count, number}} Messwerte. Eine Datei fasst bis zu {{limit, number}}.',
    confirm: 'Exportieren',
    tooLarge:
      'Dieser Zeitraum hat mehr als {{limit, number}} Messwerte, das Maximum für eine Datei. Zoomen Sie hinein oder blenden Sie eine Variable aus.',
    empty: 'Dieser Zeitraum hat keine Messwerte zum Exportieren.',
    localTime: 'Ortszeit',
    utcTime: 'UTC',
  },
  settings: {
    title: 'Kurvenarchiv',
    footnote:
      'Variablen einer Kurve werden aufgezeichnet, solange ihr Projekt läuft. Die ältesten Messwerte werden zuerst gelöscht.',
    freeFootnote:
      'Die Aufzeichnung erfordert Pro. Ein vorhandenes Archiv lässt sich weiter öffnen und exportieren.',
    retention: 'Aufbewahrung',
    retentionHelp: 'Nur Tage mit Aufzeichnung zählen',
    storage: 'Speichergrenze',
    usage: 'Etwa {{size}} belegt',
    megabytes: '{{value, number}} MB',
    lowerTitle: 'Diese Grenze senken?',
    lowerText:
      'Archivdaten jenseits der neuen Grenze werden sofort gelöscht. Das lässt sich nicht rückgängig machen.',
    lowerConfirm: 'Grenze senken',
    deleteAll: 'Gesamtes Archiv löschen',
    deleteTitle: 'Gesamtes Kurvenarchiv löschen?',
    deleteText:
      'Die aufgezeichneten Messwerte aller Projekte werden gelöscht. Das lässt sich nicht rückgängig machen.',
    deleted: 'Kurvenarchiv gelöscht.',
  },
};
