import type { Catalog } from '../en';

export const projects: Catalog['projects'] = {
  copyName: '{{name}} copia',
  copyToMine: 'Copiar a mis proyectos',
  copyNamedToMine: 'Copiar {{name}} a mis proyectos',
  copied: 'Copiado a sus proyectos',
  defaultName: 'Mi proyecto',
  deleteTitle: '¿Eliminar {{name}}?',
  deleteText:
    'Sus pantallas, conexiones, variables e histórico se eliminan de este dispositivo. No se puede deshacer.',
  edited: 'Editado {{time}}',
  empty: {
    title: 'Aún no hay proyectos',
    text: 'Cree una pantalla para su PLC, o pruebe una que ya funciona con datos simulados.',
  },
  examplesIntro:
    'Funcionan con datos simulados, sin dispositivo ni red. Copie uno para ver cómo está hecho.',
  loadFailure: {
    title: 'No se pudieron cargar sus proyectos',
    partialTitle: 'No se pudieron cargar algunos proyectos',
    text: 'No se pudo leer el almacenamiento de este dispositivo. No se cambió nada. Reinténtelo; si sigue fallando, libere espacio y reinicie el dispositivo.',
    blocked: 'No están cargados todos los proyectos. Reinténtelo primero en Proyectos.',
  },
  new: 'Nuevo proyecto',
  newerVersion:
    'Este proyecto procede de una versión más reciente de Tagdeck. Actualice la app para abrirlo.',
  noMatch: { title: 'Sin resultados', text: 'Aquí nada coincide con «{{query}}».' },
  open: 'Abrir {{name}}',
  openExamples: 'Abrir ejemplos',
  rename: 'Renombrar proyecto',
  runNamed: 'Iniciar {{name}}',
  search: 'Buscar proyectos',
  sections: {
    panels: 'Pantallas',
    connections: 'Conexiones',
    tags: 'Variables',
    alarms: 'Alarmas',
  },
  unnamed: 'Proyecto sin nombre',
  unreadable: 'Este proyecto está dañado y no se puede abrir.',
  unsavedEdits: 'Este proyecto tiene cambios aún sin guardar. Vuelva a intentarlo en un momento.',
};
