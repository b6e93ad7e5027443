import type { Catalog } from '../en';

export const account: Catalog['account'] = {
  title: 'Cuenta',
  settingsHelp: 'Respalde y comparta en su propio servidor',
  fields: {
    address: 'Dirección del servidor',
    email: 'Correo',
    password: 'Contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
    code: 'Código del correo',
    passwordHelp: 'Al menos 10 caracteres',
    showPassword: 'Mostrar contraseña',
    hidePassword: 'Ocultar contraseña',
  },
  rules: {
    code: 'El código tiene 6 dígitos',
    email: 'Introduzca un correo, como nombre@example.com',
    newPassword: 'Contraseña de 10–128 caracteres',
    password: 'Introduzca su contraseña',
  },
  server: {
    title: 'El servidor de su equipo',
    text: 'Tagdeck no necesita cuenta. Un servidor propio añade respaldo, historial de versiones y uso compartido. Las contraseñas de los dispositivos y el tráfico del PLC nunca llegan a él.',
    label: 'Servidor',
    submit: 'Continuar',
    change: 'Cambiar',
    invalid: 'Introduzca una dirección, como tagdeck.example.com',
    httpsRequired:
      'Use una dirección https://. Con http://, cualquiera en la red podría leer su contraseña y cambiar sus proyectos.',
  },
  signIn: {
    title: 'Iniciar sesión',
    text: 'Solo se respaldan los proyectos que usted elija.',
    revoked:
      'El servidor ha cerrado la sesión de este dispositivo. Sus proyectos siguen aquí. Inicie sesión para sincronizarlos.',
    back: 'Volver al inicio de sesión',
  },
  register: {
    title: 'Crear cuenta',
    text: 'El servidor le enviará un código por correo para confirmar la dirección.',
  },
  verify: {
    title: 'Revise su correo',
    text: 'Introduzca el código enviado a {{email}}. Es válido durante 15 minutos. Si ya tiene cuenta, inicie sesión.',
    submit: 'Confirmar correo',
    resend: 'Enviar otro código',
    resent: 'Se ha enviado un código nuevo',
  },
  reset: {
    link: '¿Olvidó su contraseña?',
    title: 'Restablecer contraseña',
    text: 'Si este correo tiene una cuenta, recibirá un código.',
    send: 'Enviar código',
    codeText:
      'Introduzca el código enviado a {{email}}. Se cerrará la sesión en sus otros dispositivos.',
    submit: 'Guardar contraseña',
  },
  devices: {
    title: 'Dispositivos con sesión',
    current: 'Este dispositivo',
    lastSeen: 'Visto {{time}}',
    revoke: 'Cerrar sesión en {{name}}',
    revokeTitle: '¿Cerrar sesión en {{name}}?',
    revokeText: 'Deja de sincronizar de inmediato. Los proyectos que tiene se quedan en él.',
  },
  changePassword: {
    title: 'Cambiar contraseña',
    text: 'Se cerrará la sesión en sus otros dispositivos.',
    done: 'Contraseña cambiada',
  },
  signOut: {
    title: 'Cerrar sesión',
    question: '¿Cerrar sesión?',
    text: 'Sus proyectos se quedan en este dispositivo. Volverán a sincronizarse cuando inicie sesión.',
    localOnly:
      'Sesión cerrada aquí, pero el servidor no ha respondido. Quite este dispositivo desde otro.',
  },
  delete: {
    title: 'Eliminar cuenta',
    text: 'Se eliminan del servidor los proyectos de su propiedad, con su historial, para todos los miembros. Las copias en dispositivos se conservan. No se puede deshacer.',
    done: 'Cuenta eliminada',
  },
  errors: {
    alreadyMember: 'Esta persona ya es miembro.',
    forbidden: 'Su rol en este proyecto no lo permite. Consulte al propietario.',
    invalidCode: 'Este código es incorrecto o ha caducado. Revíselo o pida otro.',
    invalidCredentials:
      'El correo o la contraseña son incorrectos. Si nunca confirmó su correo, vuelva a crear la cuenta.',
    notFound: 'Esto ya no está en el servidor.',
    projectIdTaken:
      'Este proyecto pertenece a otra cuenta en el servidor. Pida una invitación o respalde un duplicado.',
    projectNotFound: 'Este proyecto se ha eliminado del servidor o ya no se comparte con usted.',
    rateLimited_one: 'Demasiados intentos. Vuelva a intentarlo en {{count}} minuto.',
    rateLimited_other: 'Demasiados intentos. Vuelva a intentarlo en {{count}} minutos.',
    refused:
      'El servidor lo ha rechazado. Revise lo que ha introducido y que el servidor esté actualizado.',
    revisionConflict:
      'Alguien acaba de cambiar este proyecto. Revise el historial y vuelva a intentarlo.',
    serverOutdated:
      'El servidor es demasiado antiguo para esta versión de Tagdeck. Pida que lo actualicen.',
    signedOut: 'No ha iniciado sesión. Hágalo en Ajustes › Cuenta.',
    unavailable: 'El servidor tiene un fallo. Inténtelo más tarde o avise a quien lo administra.',
    unexpectedResponse:
      'Lo que responde en esta dirección no es un servidor Tagdeck. Compruebe la dirección.',
    unreachable:
      'El servidor no responde. Compruebe la red, la dirección y que este dispositivo confíe en su certificado.',
    weakPassword: 'Elija una contraseña de al menos 10 caracteres que no sea su correo.',
    wrongPassword: 'Esta no es su contraseña actual.',
  },
};
