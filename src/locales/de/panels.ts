import type { Catalog } from '../en';

export const panels: Catalog['panels'] = {
  add: 'Neues Bild',
  background: 'Hintergrund',
  color: 'Farbe',
  count_one: '{{count}} Bild',
  count_other: '{{count}} Bilder',
  defaultName: 'Bild',
  deleteEmptyText:
    'Es enthält keine Objekte. Tasten, die zu diesem Bild führen, verlieren ihr Ziel.',
  deleteText_one:
    '{{count}} Objekt darin wird gelöscht, und Tasten, die zu diesem Bild führen, verlieren ihr Ziel.',
  deleteText_other:
    '{{count}} Objekte darin werden gelöscht, und Tasten, die zu diesem Bild führen, verlieren ihr Ziel.',
  design: '{{name}} im Editor öffnen',
  edit: 'Name, Größe und Hintergrund',
  empty: {
    title: 'Noch keine Bilder',
    text: 'Ein Bild ist eine Bildschirmseite mit Anzeigen, Werten und Tasten.',
  },
  firstName: 'Übersicht',
  getStarted: {
    title: 'Zum ersten Live-Wert',
    text: 'Ein Bild zeigt Variablen, und Variablen kommen aus einer Verbindung. Beginnen Sie mit simulierten oder mit Ihrem Gerät.',
  },
  height: 'Höhe',
  makeStart: 'Als Startbild festlegen',
  moveEarlier: 'Nach vorn',
  moveLater: 'Nach hinten',
  noWidgets: 'Noch keine Objekte',
  rotate: 'Drehen',
  shrinkNote: 'Objekte außerhalb der neuen Größe werden ins Bild verschoben.',
  start: 'Startbild',
  thisScreen: 'Wie dieses Display',
  width: 'Breite',
};
