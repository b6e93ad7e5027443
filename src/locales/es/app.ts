// Text of the shared components and of the app as a whole.
import type { Catalog } from '../en';

export const app: Catalog['app'] = {
  name: 'Tagdeck',
  checkFields: 'Revise los campos marcados en rojo.',
  choose: 'Elegir',
  color: { apply: 'Usar este color', automatic: 'Automático', custom: 'Otro color' },
  crashFailure: {
    title: 'Se ha producido un error',
    text: 'Esta vista se ha detenido, y con ella cualquier pantalla en ejecución. Sus proyectos se conservan.',
  },
  justNow: 'ahora mismo',
  loading: 'Cargando',
  nameLabel: 'Nombre',
  saveFailed: 'No se han podido guardar los cambios. Libere espacio; Tagdeck sigue intentándolo.',
  startFailure: {
    title: 'Tagdeck no ha podido iniciarse',
    text: 'No se ha podido abrir su almacenamiento. Libere espacio, o actualice la app si antes había una versión más reciente.',
  },
  unreadableImage: 'No se puede leer esta imagen. Elija un archivo PNG o JPEG.',
  tabs: { Projects: 'Proyectos', Examples: 'Ejemplos', Settings: 'Ajustes' },
  unexpectedError:
    'No ha funcionado y no se ha cambiado nada. Compruebe el espacio libre y vuelva a intentarlo.',
};
