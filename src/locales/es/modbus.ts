// Modbus TCP: addresses, exceptions and advice.
import type { Catalog } from '../en';

export const modbus: Catalog['modbus'] = {
  meaning: {
    coil: 'Bobina, dirección de protocolo {{address}}',
    di: 'Entrada discreta, dirección de protocolo {{address}}',
    ir: 'Registro de entrada, dirección de protocolo {{address}}',
    hr: 'Registro de retención, dirección de protocolo {{address}}',
    irBit: 'Bit {{bitIndex}} del registro de entrada en la dirección de protocolo {{address}}',
    hrBit: 'Bit {{bitIndex}} del registro de retención en la dirección de protocolo {{address}}',
  },
  address: {
    notation: 'Use 5 o 6 dígitos, como 40001, o un prefijo: coil:0, di:0, ir:0 o hr:0.',
    table:
      'Empiece por 0 para bobinas, 1 para entradas, 3 para registros de entrada o 4 para registros de retención.',
    numberRange: 'La numeración empieza en 1, como en 40001, y termina en 65536, como en 465536.',
    prefixRange: 'Tras el prefijo, use 0–65535.',
    bitRange: 'Un registro tiene los bits 0–15.',
    bitOfBit: 'Una bobina o una entrada discreta ya es un bit. Quite la parte que sigue al punto.',
    needsBool: 'Esta dirección es un bit. Elija Bool.',
    needsBit: 'Bool necesita un bit del registro, como 40005.3.',
    dataType: 'Los registros Modbus tienen 16 bits. Elija Int16 o UInt16.',
    stringLength: 'Introduzca una longitud de texto de 1–{{maxLength}} caracteres.',
    pastEnd: 'Este tipo de datos sobrepasa el último registro.',
  },
  exception: {
    illegalFunction:
      'El dispositivo no admite este comando. Pruebe el otro modo de escritura u otro tipo de registro.',
    illegalAddress:
      'El dispositivo no tiene esa dirección. Compruebe el tipo de registro y pruebe la anterior o la siguiente.',
    illegalValue: 'El dispositivo ha rechazado el valor, o se han pedido demasiados registros.',
    deviceFailure: 'El dispositivo ha fallado al ejecutar la petición.',
    acknowledge: 'El dispositivo ha aceptado la petición, pero no ha terminado.',
    busy: 'El dispositivo está ocupado.',
    memoryFault: 'El dispositivo indica un fallo de memoria.',
    gatewayPath: 'La pasarela no tiene ruta a este ID de unidad.',
    gatewayTarget:
      'La pasarela responde, pero el dispositivo que hay detrás no. Compruebe el ID de unidad, el cableado y la velocidad de transmisión.',
    unknown:
      'El dispositivo ha rechazado la petición con el código {{code}}. Consúltelo en su manual.',
  },
  factorChanged: 'El factor de escala ha cambiado mientras se leía el valor.',
  firstRequestTimeout:
    'El dispositivo acepta la conexión, pero no responde. Compruebe el ID de unidad o ajuste un retardo tras conectar.',
  noBitWrite:
    'Este dispositivo no puede escribir un solo bit de un registro. Use una bobina o escriba el registro completo.',
  readOnlyTable: 'Las entradas discretas y los registros de entrada no se pueden escribir.',
  textCharacters: 'El texto contiene un carácter que el dispositivo no puede guardar.',
  textTooLong: 'El texto puede tener como máximo {{maxLength}} caracteres.',
  unitZeroWarning:
    'Una pasarela serie puede enviar una escritura para la unidad 0 a todos los dispositivos que tiene detrás.',
  valueTooLong:
    'Este valor necesita más registros que el máximo por petición de la conexión. Aumente el máximo.',
  wrongLength:
    'El dispositivo ha respondido con una cantidad de datos incorrecta. Compruebe la dirección y el tipo de datos.',
};
