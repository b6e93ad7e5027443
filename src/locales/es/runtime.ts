// Why a value is not Good, why a write was refused, and the state of a connection.
import type { Catalog } from '../en';

export const runtime: Catalog['runtime'] = {
  noNetwork: 'Sin red',
  cancelled: 'Cancelado.',
  notBrowsable: 'Este dispositivo no puede listar sus variables. Escriba la dirección.',
  value: {
    notRead: 'Aún no se ha leído.',
    notConnected: 'Sin conexión con el dispositivo.',
    stale: 'Este valor está desactualizado. El dispositivo tarda en responder.',
    wrongType:
      'El valor del dispositivo no corresponde al tipo de datos {{dataType}}. Compruebe la variable.',
    notANumber:
      'El valor del dispositivo no es un número. Compruebe el tipo de datos y el orden de bytes.',
    imprecise: 'El valor es demasiado grande para mostrarlo con exactitud.',
    noData: 'El dispositivo no tiene valor',
    missingFromSource: 'La última importación ya no incluía esta variable. Revísela en Variables.',
    factorMissing:
      'La variable del factor de escala ya no existe. Elija otra en el apartado Avanzado de la variable.',
    factorNotGood: 'El factor de escala {{name}} no tiene un valor válido.',
    factorOutOfRange: 'El factor de escala {{name}} no es un entero de -10 a 10.',
    simulatedQuality: 'Esta calidad se ha fijado en la simulación.',
  },
  write: {
    noTag: 'Este mando no tiene variable. Elija una en el editor.',
    readOnly: '{{name}} es de solo lectura. Permita la escritura en Variables.',
    readOnlyOnDevice: 'El dispositivo no permite escribir en {{name}}.',
    stopped: 'La pantalla no está en ejecución. No se ha escrito nada.',
    expired: 'El dispositivo ha estado ocupado 2 s. No se ha escrito nada.',
    cancelled: 'Se ha cancelado la pulsación. No se ha escrito nada.',
    tagChanged: 'La variable o su escala ha cambiado. No se ha escrito nada.',
    outOfRange: 'Introduzca un valor de {{min}} a {{max}}.',
    belowMin: 'Introduzca {{min}} o más.',
    aboveMax: 'Introduzca {{max}} o menos.',
    roundedOutOfRange: 'El dispositivo recibiría {{value}}, que está fuera del rango permitido.',
    clamped: 'El tipo de datos {{dataType}} no va más allá de {{value}}. No se ha escrito nada.',
    tooLarge: 'El valor es demasiado grande para escribirlo con exactitud.',
    stateUnknown: 'Se desconoce el estado actual, así que no se puede conmutar.',
    enableMissing:
      'La variable de habilitación de este mando ya no existe. Elija otra en el editor.',
    enableNotGood: 'Deshabilitado: {{name}} no tiene un valor válido.',
    enableOff: 'Deshabilitado mientras {{name}} esté a 0.',
    dependsOnSimulation:
      '{{name}} es simulada, así que no puede decidir una escritura en un dispositivo real.',
    targetHeld: 'Otro botón mantiene pulsada esta dirección.',
    releaseNotStored:
      'Este teléfono no ha podido guardar la pulsación, así que no se ha escrito nada. Libere espacio.',
    releaseUnknown: 'Esta puesta a 0 ya no está pendiente.',
    arrivedLate:
      'La escritura sin confirmar en {{name}} acaba de llegar al dispositivo. Compruebe la máquina.',
    pressArrivedLate:
      'Una pulsación anterior de {{name}} ha llegado tarde al dispositivo y se está poniendo a 0. Compruebe la máquina.',
  },
};
