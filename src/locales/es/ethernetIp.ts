// EtherNet/IP session faults and CIP statuses, for Logix and PCCC.
import type { Catalog } from '../en';

export const ethernetIp: Catalog['ethernetIp'] = {
  accessDenied: 'Acceso denegado. Compruebe «External Access» de la variable.',
  connectionClosed: 'El controlador ha cerrado la conexión.',
  connectionInUse: 'La conexión ya está en uso. Espere un minuto y vuelva a intentarlo.',
  connectionSizeRefused: 'Tamaño de conexión rechazado. Compruebe los módulos de la ruta.',
  indexPastEnd: 'El índice supera el final del array.',
  noController: 'Ahí no responde ningún controlador. Compruebe el slot o la ruta.',
  noFreeConnections:
    'El controlador no tiene conexiones libres. Desconecte otro HMI u otra herramienta.',
  replyTooLarge: 'La respuesta es demasiado grande.',
  sessionRefused:
    'El dispositivo ha rechazado la sesión EtherNet/IP (código {{code}}). Puede que tenga demasiados clientes.',
  tagNotFound:
    'Variable no encontrada. Compruebe el nombre, el programa, el índice y «External Access».',
  textNotLatin1: 'El texto contiene un carácter que el PLC no puede guardar.',
  textTooLong: 'El texto es demasiado largo. Esta cadena admite hasta {{maxLength}} caracteres.',
  typeMismatch: 'El valor no coincide con el tipo de datos de la variable.',
  unknownStatus: 'El controlador ha rechazado la petición con el estado CIP {{code}}.',
  unsupportedRequest: 'El dispositivo no admite esta petición. Compruebe el protocolo y el slot.',
  valueRefused: 'El controlador ha rechazado un valor de la petición.',
  writeBlocked: 'El selector de llave o el estado de seguridad bloquea esta escritura.',
};
