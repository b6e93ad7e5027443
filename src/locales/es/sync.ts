import type { Catalog } from '../en';

export const sync: Catalog['sync'] = {
  title: 'Respaldar y compartir',
  sections: { backup: 'Respaldo', history: 'Historial', members: 'Miembros' },
  noNetwork: 'Este dispositivo no tiene red.',
  updateWhileRunning: 'Se aplicará cuando salga de esta pantalla.',
  loadFailed: 'No se ha podido cargar',
  outage: {
    title: 'Sin sincronizar',
    text: '{{reason}} Sus cambios se conservan y se subirán más tarde.',
  },
  signIn: {
    title: 'Respaldar y compartir',
    text: 'Inicie sesión en el servidor de su equipo para guardar las versiones de este proyecto y llevarlo a otros dispositivos.',
  },
  start: {
    title: 'Sin respaldo',
    text: 'Guarde sus versiones en {{server}} y compártalo con su equipo. Las contraseñas de dispositivos y los certificados se quedan en este dispositivo.',
    action: 'Respaldar este proyecto',
  },
  statuses: {
    NotLinked: { label: 'Sin respaldo', text: 'Este proyecto solo está en este dispositivo.' },
    SignedOut: {
      label: 'Sin sesión',
      text: 'Inicie sesión para volver a sincronizar este proyecto.',
    },
    Conflict: {
      label: 'Conflicto',
      text: 'Este proyecto ha cambiado aquí y en el servidor. Se conservan ambas versiones hasta que elija.',
    },
    Removed: {
      label: 'No está en el servidor',
      text: 'Se ha eliminado allí o ya no se comparte con usted. Su copia se queda en este dispositivo.',
    },
    Failed: { label: 'Error al sincronizar', text: 'Su copia en este dispositivo no ha cambiado.' },
    UpdateAvailable: {
      label: 'Hay actualización',
      text: 'El servidor tiene una versión más reciente. Se aplica cuando el proyecto no está abierto.',
    },
    ViewerEdits: {
      label: 'Cambiado solo aquí',
      text: 'Usted es lector, así que sus cambios se quedan en este dispositivo.',
    },
    Uploading: { label: 'Subiendo', text: 'Sus últimos cambios se están enviando al servidor.' },
    UploadWaiting: {
      label: 'Subida pendiente',
      text: 'Sus cambios están guardados aquí y se subirán cuando se pueda acceder al servidor.',
    },
    Offline: { label: 'Sin conexión', text: 'Sus últimos cambios se respaldaron.' },
    Checking: { label: 'Comprobando', text: 'Buscando cambios en el servidor.' },
    Synced: {
      label: 'Sincronizado',
      text: 'Este dispositivo y el servidor tienen la misma versión.',
    },
  },
  roles: { owner: 'Propietario', editor: 'Editor', viewer: 'Lector' },
  roleHelp: {
    editor: 'Puede cambiar el proyecto para todos.',
    viewer:
      'Recibe cada actualización y no puede subir cambios. Aun así, puede ejecutarlo y usar sus mandos.',
  },
  revision: 'Versión {{number}}',
  deletedAccount: 'Cuenta eliminada',
  backup: {
    latest: 'Última en el servidor',
    role: 'Su rol',
    syncNow: 'Sincronizar ahora',
    again: 'Volver a respaldar',
    discard: 'Descartar mis cambios',
    discardTitle: '¿Descartar sus cambios?',
    discardText:
      'Este dispositivo recibe la versión del servidor. Sus cambios no se podrán recuperar.',
    stop: 'Dejar de sincronizar aquí',
    stopTitle: '¿Dejar de sincronizar?',
    stopText:
      'El proyecto se queda en este dispositivo y en el servidor, pero ya no se actualizan.',
    stopConfirm: 'Detener',
    leave: 'Abandonar este proyecto',
    leaveTitle: '¿Abandonar {{name}}?',
    leaveText: 'Necesitará otra invitación para volver. La copia de este dispositivo se conserva.',
    leaveConfirm: 'Abandonar',
    delete: 'Eliminar del servidor',
    deleteTitle: '¿Eliminar {{name}} del servidor?',
    deleteText:
      'Su historial se elimina para todos los miembros. Las copias en dispositivos se conservan. No se puede deshacer.',
  },
  conflict: {
    open: 'Elegir una versión',
    local: 'En este dispositivo',
    server: 'En el servidor',
    widgets_one: '{{count}} objeto',
    widgets_other: '{{count}} objetos',
    tags_one: '{{count}} variable',
    tags_other: '{{count}} variables',
    keepLocal: 'Conservar la mía',
    keepServer: 'La del servidor',
    keepBoth: 'Conservar ambas',
    help: '«Conservar ambas» guarda su versión como otro proyecto. Con «Conservar la mía», la versión del servidor se queda en el historial.',
    viewerHelp:
      'Un lector no puede subir cambios. «Conservar ambas» guarda su versión como otro proyecto.',
  },
  history: {
    latest: 'Última',
    restoredFrom: 'Versión {{number}}, restaurada de la {{source}}',
    restore: 'Restaurar',
    restoreTitle: '¿Restaurar la versión {{number}}?',
    restoreText:
      'Pasa a ser la última versión para todos los miembros. Las posteriores se quedan en el historial.',
    restored: 'Versión {{number}} restaurada',
    notSynced: 'Este proyecto aún no está sincronizado. Revise antes la pestaña Respaldo.',
  },
  members: {
    you: 'Usted',
    invited: 'Invitado',
    invite: 'Invitar a alguien',
    send: 'Enviar invitación',
    sent: 'Invitación enviada a {{email}}',
    role: 'Rol',
    expires: '{{role}} · Caduca {{time}}',
    cancelInvitation: 'Cancelar la invitación',
    makeRole: { editor: 'Hacer editor', viewer: 'Hacer lector' },
    removeTitle: '¿Quitar a {{email}}?',
    removeText:
      'Ya no recibirá actualizaciones. La copia que tenga en su dispositivo se queda allí y sigue funcionando.',
    ownerOnly: 'Solo el propietario puede invitar y quitar personas.',
  },
  server: {
    invitations: 'Invitaciones',
    invitedBy: 'De {{email}} · {{role}}',
    accept: 'Aceptar',
    acceptNamed: 'Aceptar {{name}}',
    decline: 'Rechazar',
    declineNamed: 'Rechazar {{name}}',
    projects: 'En el servidor',
    projectsHelp: 'No están en este dispositivo.',
    sharedBy: 'Compartido por {{email}}',
    download: 'Descargar en este dispositivo',
    downloaded: '{{name}} descargado',
  },
};
