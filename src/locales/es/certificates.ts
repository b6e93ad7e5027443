// The trust prompt, the certificate manager, and certificate and key files.
import type { Catalog } from '../en';

export const certificates: Catalog['certificates'] = {
  title: 'Certificados',
  settingsHelp: 'Servidores OPC UA de confianza y esta app',
  details: {
    added: 'De confianza desde',
    applicationUri: 'URI de aplicación',
    issuedBy: 'Emitido por',
    issuedTo: 'Emitido para',
    key: 'Clave',
    keyValue: 'RSA, {{bitCount}} bits',
    server: 'Servidor',
    validFrom: 'Válido desde',
    validUntil: 'Válido hasta',
    expired: 'Este certificado ha caducado, o la fecha de este teléfono es incorrecta.',
    notYetValid:
      'Este certificado aún no es válido. Compruebe los relojes del servidor y de este teléfono.',
  },
  prompt: {
    title: '¿Confiar en este servidor?',
    text: 'Compare esta huella digital con la que muestra el servidor antes de confiar en él.',
    trust: 'Confiar',
    changedTitle: 'El certificado ha cambiado',
    changedText:
      'O el servidor tiene un certificado nuevo, u otro dispositivo se hace pasar por él. No se han enviado credenciales. Confíe en él solo si la nueva huella es la que muestra el servidor.',
    newThumbprint: 'Nueva',
    previousThumbprint: 'De confianza hasta ahora',
    trustChanged: 'Confiar en el nuevo',
  },
  own: {
    section: 'Esta app',
    title: 'Certificado de esta app',
    rowHelp: 'Un servidor seguro también debe confiar en él',
    text: 'Comparta el archivo y añádalo a los certificados de confianza del servidor. O toque Probar una vez y acéptelo en la lista de certificados rechazados del servidor.',
    share: 'Compartir certificado',
  },
  trusted: {
    section: 'Servidores de confianza',
    emptyTitle: 'Aún no hay servidores de confianza',
    emptyText:
      'Pruebe una conexión OPC UA segura y toque Confiar, o importe el certificado del servidor.',
    loadFailed: 'No se han podido cargar los certificados',
    expired: 'Caducado',
    removeTitle: '¿Dejar de confiar en {{server}}?',
    removeText: 'La app volverá a preguntar la próxima vez que se conecte a este servidor.',
  },
  import: {
    action: 'Importar certificado',
    title: '¿Para qué servidor es?',
    host: 'Host',
    hostHelp: 'Exactamente como en la URL de la conexión',
    port: 'Puerto',
    next: 'Continuar',
    done: 'El certificado es de confianza para {{server}}.',
  },
  error: {
    encryptedKey: 'Esta clave está protegida con contraseña. Expórtela sin ella.',
    fileTooLarge:
      'Este archivo supera los {{kilobytes}} KB, demasiado para un certificado o una clave.',
    keyInsteadOfCertificate: 'Este archivo es una clave privada. Elija el certificado.',
    keyMismatch: 'Esta clave no corresponde al certificado.',
    notCertificate: 'Este archivo no es un certificado. Elija un archivo DER o PEM.',
    notPrivateKey: 'Este archivo no es una clave privada. Elija un archivo DER o PEM.',
    unsupportedKey: 'El certificado necesita una clave RSA de 2048 a 4096 bits.',
  },
};
