import type { Catalog } from '../en';

export const trends: Catalog['trends'] = {
  title: 'Curva',
  spans: {
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
  },
  range: '{{start}} – {{end}}',
  chart: 'Gráfico, {{range}}',
  hint: 'Arrastre para mover, pellizque para ampliar, toque para leer.',
  live: 'En vivo',
  goLive: 'Ir a ahora',
  earlier: 'Antes',
  later: 'Después',
  zoomIn: 'Ampliar',
  zoomOut: 'Reducir',
  legend: {
    now: 'Ahora',
    removeCursor: 'Quitar la regla',
    extremes: 'Mín. {{min}} · Máx. {{max}}',
    noValue: 'Sin valor',
    hidden: 'Oculta',
  },
  empty: { title: 'No hay muestras en este intervalo', showLatest: 'Ver el último registro' },
  loadFailed: 'No se ha podido leer el histórico.',
  missing: {
    title: 'Nada que representar',
    text: 'Esta curva no tiene variable. Elija una en el editor.',
  },
  notices: {
    alarms_one: 'Hay que acusar {{count}} alarma.',
    alarms_other: 'Hay que acusar {{count}} alarmas.',
    showPanel: 'Volver a la pantalla',
    free: 'Free muestra las últimas 1000 muestras de esta ejecución.',
    lapsed: 'Su histórico se puede seguir abriendo y exportando. Registrar más requiere Pro.',
    getPro: 'Guardar el histórico con Pro',
    example: 'Los ejemplos no se registran. Se muestran las últimas 1000 muestras.',
    simulating: 'Los valores simulados no se registran, y el histórico de sus variables se oculta.',
  },
  fault:
    'Registro de curvas detenido: el almacenamiento del teléfono está lleno o no admite escritura. La pantalla sigue en ejecución. Libere espacio.',
  resume: 'Volver a registrar',
  export: {
    action: 'Exportar CSV',
    title: '¿Exportar este intervalo?',
    text_one: '{{range}}: {{count, number}} muestra. Un archivo admite hasta {{limit, number}}.',
    text_other: '{{range}}: {{count, number}} muestras. Un archivo admite hasta {{limit, number}}.',
    confirm: 'Exportar',
    tooLarge:
      'Este intervalo tiene más de {{limit, number}} muestras, el máximo de un archivo. Amplíe la vista u oculte una variable.',
    empty: 'Este intervalo no tiene muestras que exportar.',
    localTime: 'Hora local',
    utcTime: 'UTC',
  },
  settings: {
    title: 'Histórico de curvas',
    footnote:
      'Las variables de una curva se registran mientras se ejecuta su proyecto. Las muestras más antiguas se eliminan primero.',
    freeFootnote:
      'El registro requiere Pro. El histórico que ya tiene se puede seguir abriendo y exportando.',
    retention: 'Conservar durante',
    retentionHelp: 'Solo cuentan los días con registro',
    storage: 'Límite de espacio',
    usage: 'Unos {{size}} en uso',
    megabytes: '{{value, number}} MB',
    lowerTitle: '¿Reducir este límite?',
    lowerText: 'El histórico que supere el nuevo límite se elimina ahora. No se puede deshacer.',
    lowerConfirm: 'Reducir el límite',
    deleteAll: 'Eliminar todo el histórico',
    deleteTitle: '¿Eliminar todo el histórico de curvas?',
    deleteText:
      'Se eliminan las muestras registradas de todos los proyectos. No se puede deshacer.',
    deleted: 'Histórico de curvas eliminado.',
  },
};
