// The Runtime menu, view-only and the operator lock.
import type { Catalog } from '../en';

export const lock: Catalog['lock'] = {
  menu: {
    title: 'Menú',
    options: 'Runtime',
    viewOnly: 'Solo ver',
    viewOnlyHelp: 'Los mandos no escriben nada.',
    sound: 'Sonido de alarma',
    vibration: 'Vibración de alarma',
    lock: 'Bloquear el Runtime',
    lockHelp: 'Para salir hará falta un PIN.',
    unlock: 'Desbloquear el Runtime',
    unlockHelp: 'El Runtime está bloqueado con un PIN.',
  },
  viewOnlyReason: 'Solo ver: los mandos no escriben nada.',
  locked: 'El Runtime está bloqueado.',
  unlocked: 'El Runtime está desbloqueado.',
  gate: {
    title: 'El Runtime está bloqueado',
    text: 'Esta vista requiere el PIN.',
    back: 'Volver a la pantalla',
  },
  setup: {
    choose: 'Elija un PIN de {{min}} a {{max}} dígitos.',
    repeat: 'Vuelva a introducir el mismo PIN.',
    enter: 'Introduzca el PIN de este proyecto.',
    warning: 'Un PIN olvidado no se puede recuperar. Exporte o respalde antes sus proyectos.',
    mismatch: 'Los PIN no coinciden. Empiece de nuevo.',
    next: 'Siguiente',
    lock: 'Bloquear',
    chooseNew: 'Elegir un PIN nuevo',
  },
  prompt: {
    title: 'Introduzca el PIN',
    unlock: 'El PIN desbloquea el Runtime.',
    changeOption: 'Esto requiere el PIN. El Runtime sigue bloqueado.',
    trustCertificate: 'Confiar en un certificado requiere el PIN. El Runtime sigue bloqueado.',
    unlockAction: 'Desbloquear',
    continueAction: 'Continuar',
  },
  pad: {
    digitCount_one: '{{count}} dígito introducido',
    digitCount_other: '{{count}} dígitos introducidos',
    wrong: 'PIN incorrecto.',
    throttled: 'Demasiados PIN incorrectos. Vuelva a intentarlo en {{seconds}} s.',
  },
};
