// OPC UA: addresses, faults, server status codes and the connection form.
import type { Catalog } from '../en';

export const opcUa: Catalog['opcUa'] = {
  address: {
    invalid: 'Introduzca un NodeId, como ns=2;s=Line1.Speed o ns=3;i=1001',
    meaning: 'Nodo {{identifier}} en el espacio de nombres {{namespace}}',
  },
  browse: {
    canceled: 'Se ha cancelado la exploración.',
    tooManyChildren:
      'Esta carpeta tiene más de {{limit}} nodos. Añada sus variables por su NodeId.',
  },
  fault: {
    certificateRejected: 'Certificado rechazado',
    channelClosed:
      'El servidor ha cerrado la conexión al comprobar el certificado. Compruebe que confía en el certificado de esta app (Ajustes › Certificados).',
    integrity:
      'Una respuesta no ha superado la comprobación de seguridad, así que se ha cerrado la conexión.',
    loginNotOffered: 'El servidor no ofrece este tipo de autenticación. Toque Buscar endpoints.',
    loginPolicy:
      'El servidor protege esta autenticación con una directiva obsoleta. Active en él Basic256Sha256 o posterior.',
    noPassword: 'Introduzca la contraseña de este servidor en los ajustes de la conexión.',
    noUserKey: 'Importe un certificado de usuario y su clave en los ajustes de la conexión.',
    plaintextPassword:
      'La contraseña no se ha enviado porque viajaría sin cifrar. Elija Firmar y cifrar.',
    securityNotOffered:
      'El servidor no ofrece este modo con esta directiva de seguridad. Toque Buscar endpoints.',
    serverCertificateUnusable:
      'No se puede usar el certificado del servidor. Necesita una clave RSA de 2048 a 4096 bits.',
    storeUnavailable:
      'No se han podido leer los certificados y contraseñas guardados. Desbloquee el teléfono.',
  },
  status: {
    accessDenied:
      'Autenticación o acceso denegado. Compruebe el usuario, la contraseña y sus permisos.',
    appNotTrusted:
      'El servidor ha rechazado el certificado de esta app. Márquelo como de confianza en el servidor; está en Ajustes › Certificados.',
    certificateDate:
      'El servidor ha rechazado el certificado de esta app por su fecha. Compruebe los relojes del servidor y de este teléfono.',
    certificateInvalid:
      'El servidor ha rechazado el certificado de esta app por no ser válido ({{code}}). Consulte el registro del servidor.',
    certificateUri:
      'El servidor ha rechazado el certificado de esta app por su URI de aplicación. Consulte el registro del servidor.',
    endpointUrl: 'El servidor no conoce esta URL de endpoint. Compruebe su ruta.',
    loginRefused:
      'Autenticación rechazada. Compruebe el usuario y la contraseña, o el certificado de usuario.',
    noFreeSession: 'El servidor no tiene sesiones libres. Cierre otro cliente.',
    noSourceData: 'El servidor no recibe ningún valor de su propia fuente ({{code}}).',
    notReadable: 'El servidor no permite leer este nodo.',
    notVariable: 'Este nodo no es una variable.',
    other: 'El servidor ha rechazado la petición ({{code}}).',
    outOfRange: 'El servidor ha rechazado el valor por estar fuera de rango.',
    readOnly: 'Este nodo es de solo lectura en el servidor.',
    securityRefused:
      'El servidor ha rechazado este modo o esta directiva de seguridad. Toque Buscar endpoints.',
    serverStopped: 'El servidor se está apagando.',
    sessionExpired: 'La sesión ha caducado. Reconectando.',
    tooLarge: 'El valor es mayor de lo que el servidor puede transferir ({{code}}).',
    typeMismatch: 'El servidor ha rechazado el tipo de datos del valor.',
    uncertain: 'El servidor marca este valor como incierto ({{code}}).',
    unknownNode: 'Este nodo no existe.',
  },
  value: {
    empty: 'El nodo aún no tiene valor.',
    namespaceMissing:
      'El servidor ya no tiene el espacio de nombres {{uri}}. Vuelva a buscar el nodo.',
    notFinite: 'El valor del nodo no es un número.',
    wrongType:
      'El valor {{serverType}} del nodo no corresponde al tipo {{dataType}} de la variable.',
  },
  modes: { None: 'Ninguno', Sign: 'Firmar', SignAndEncrypt: 'Firmar y cifrar' },
  authTypes: { Anonymous: 'Anónimo', UserName: 'Contraseña', Certificate: 'Certificado' },
  endpoints: {
    find: 'Buscar endpoints',
    title: 'Endpoints',
    logins: 'Autenticación: {{logins}}',
    noLogin: 'Ninguna autenticación compatible con esta app',
    noneFound:
      'El servidor no ofrece ningún endpoint compatible con esta app. Revise sus ajustes de seguridad.',
    strongest: 'El más seguro',
    unsecured: 'Sin seguridad',
    unsupported: 'Esta directiva no es compatible',
    use: 'Usar este endpoint',
  },
  form: {
    allowPlaintext: 'Permitir contraseña sin cifrar',
    allowPlaintextHelp:
      'Solo para un servidor que no pueda cifrarla. Otros en la red pueden leerla.',
    certificateFile: 'Certificado de usuario',
    chooseFile: 'Elegir un archivo',
    endpointUrl: 'URL del endpoint',
    endpointUrlRule: 'Introduzca la dirección del servidor, como opc.tcp://192.168.1.10:4840',
    fileHelp: 'DER o PEM',
    keyFile: 'Clave privada',
    keyHelp: 'DER o PEM, sin contraseña. Se queda en el almacenamiento seguro de este teléfono.',
    keyImported: 'Importada',
    keyRequired: 'Elija el certificado y después su clave privada',
    login: 'Autenticación',
    modeHelp: {
      None: 'Otros en la red pueden leer y cambiar los valores.',
      Sign: 'Los valores no se pueden cambiar en tránsito, pero sí leer.',
      SignAndEncrypt: 'Los valores no se pueden leer ni cambiar en tránsito.',
    },
    password: 'Contraseña',
    passwordAgain: 'La dirección del servidor ha cambiado. Vuelva a introducir la contraseña.',
    passwordHelp: 'Se queda en el almacenamiento seguro de este teléfono y nunca se exporta.',
    passwordSaved: 'Guardada. Escriba para sustituirla.',
    securityMode: 'Modo de seguridad',
    securityPolicy: 'Directiva de seguridad',
    username: 'Usuario',
    usernameRule: 'Usuario de hasta 200 caracteres',
  },
};
