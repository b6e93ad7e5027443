// Logix addresses and tag faults.
import type { Catalog } from '../en';

export const logix: Catalog['logix'] = {
  addressTooLong: 'Este nombre de variable es demasiado largo. Cree un alias en el controlador.',
  bitNeedsBool: 'Un bit de un entero tiene el tipo de datos Bool.',
  bitPastEnd: 'Un {{typeName}} tiene los bits 0–{{maxBitIndex}}. Compruebe el número de bit.',
  bitTooHigh: 'Número de bit 0–63',
  browseCancelled: 'Se ha cancelado la lectura de la lista de variables.',
  browseUnsupported: 'Este controlador no lista sus variables. Escriba el nombre de la variable.',
  invalidAddress:
    'Introduzca un nombre de variable, como Motor_Speed, Tank[2].Level o Program:Main.Step',
  listTooLarge:
    'La lista de variables del controlador es demasiado grande para mostrarla. Escriba el nombre de la variable.',
  meaning: {
    controllerBit: 'Bit {{bitIndex}} de la variable de controlador {{name}}',
    controllerTag: 'Variable de controlador {{name}}',
    programBit: 'Bit {{bitIndex}} de {{name}} en el programa {{program}}',
    programTag: '{{name}} en el programa {{program}}',
  },
  notAnInteger: 'En el controlador es un {{typeName}}. Solo un entero tiene bits numerados.',
  packedBools:
    'Es un array de BOOL o un DWORD. Use Bool con un índice para un elemento, o UInt32 para una palabra completa de 32 bits.',
  stringLengthInvalid:
    'El LEN de la cadena no corresponde a su DATA. Compruebe la lógica que la rellena.',
  structure: 'Esta variable es una estructura. Añada uno de sus miembros, como Timer1.ACC.',
  typeChanged:
    'El tipo de datos de la variable ha cambiado en el controlador. Se está leyendo de nuevo.',
  unsupportedType: 'El tipo de datos {{code}} del controlador no es compatible.',
  usePccc: 'Es un {{productName}}. Elija el protocolo para MicroLogix y SLC 500 (PCCC).',
  valueOutOfRange: 'El valor no cabe en el tipo de datos {{typeName}} del controlador.',
  wrongDataType: 'En el controlador es un {{typeName}}. Cambie el tipo de datos a {{dataType}}.',
};
