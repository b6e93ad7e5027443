// Faults that every protocol shares.
import type { Catalog } from '../en';

export const faults: Catalog['faults'] = {
  closed:
    'El dispositivo ha cerrado la conexión. Puede que solo admita unas pocas conexiones a la vez.',
  hostNotFound:
    'No se encuentra el nombre de host. Compruebe cómo está escrito o use la dirección IP.',
  notConfirmed: 'Sin confirmar. Compruebe la máquina.',
  notConnected: 'Sin conexión. No se ha escrito nada.',
  protocol:
    'El dispositivo ha enviado una respuesta incoherente. Compruebe el protocolo y el puerto.',
  refused:
    'El dispositivo ha rechazado la conexión. Compruebe el puerto y que su servidor esté activado.',
  timeout:
    'Sin respuesta tras {{seconds}} s. Compruebe que el dispositivo esté encendido y que este teléfono esté en la misma red.',
  unreachable:
    'No se puede acceder al dispositivo. Compruebe su dirección y la red de este teléfono.',
  valueDoesNotFit: 'El valor no cabe en el tipo de datos {{dataType}}.',
};
