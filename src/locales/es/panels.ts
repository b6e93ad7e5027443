import type { Catalog } from '../en';

export const panels: Catalog['panels'] = {
  add: 'Añadir pantalla',
  background: 'Fondo',
  color: 'Color',
  count_one: '{{count}} pantalla',
  count_other: '{{count}} pantallas',
  defaultName: 'Pantalla',
  deleteEmptyText: 'No tiene objetos. Los botones que llevan a esta pantalla pierden su destino.',
  deleteText_one:
    'Se elimina {{count}} objeto, y los botones que llevan a esta pantalla pierden su destino.',
  deleteText_other:
    'Se eliminan sus {{count}} objetos, y los botones que llevan a esta pantalla pierden su destino.',
  design: 'Abrir {{name}} en el editor',
  edit: 'Nombre, tamaño y fondo',
  empty: {
    title: 'Aún no hay pantallas',
    text: 'Una pantalla reúne indicadores, valores y botones.',
  },
  firstName: 'Sinóptico',
  getStarted: {
    title: 'Obtenga un valor en vivo',
    text: 'Una pantalla muestra variables, y las variables vienen de una conexión. Empiece con variables simuladas o con su dispositivo.',
  },
  height: 'Alto',
  makeStart: 'Definir como pantalla inicial',
  moveEarlier: 'Mover antes',
  moveLater: 'Mover después',
  noWidgets: 'Aún sin objetos',
  rotate: 'Girar',
  shrinkNote: 'Los objetos que queden fuera del nuevo tamaño se mueven al interior de la pantalla.',
  start: 'Inicial',
  thisScreen: 'Ajustar al display',
  width: 'Ancho',
};
