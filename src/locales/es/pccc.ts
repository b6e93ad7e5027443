// PCCC addresses and processor statuses.
import type { Catalog } from '../en';

export const pccc: Catalog['pccc'] = {
  bitTooHigh: 'Número de bit 0–{{maxBitIndex}}',
  copyIo: 'Copie esta E/S a un archivo N o B en el PLC.',
  invalidAddress: 'Introduzca un archivo y un elemento, como N7:0, B3:1/4, F8:2 o T4:0.ACC',
  ioReadOnly:
    'Las entradas y salidas son de solo lectura. Escriba en un archivo N o B y cópielo en el PLC.',
  longBitReadOnly: 'No se puede escribir un bit de un archivo L. Use un bit de un archivo N o B.',
  meaning: {
    bit: 'Bit {{bitIndex}} del elemento {{element}} del archivo {{file}}',
    element: 'Elemento {{element}} del archivo {{file}}',
    inputBit: 'Bit de entrada {{bitIndex}} de la palabra {{word}} en el slot {{element}}',
    inputWord: 'Palabra de entrada {{word}} en el slot {{element}}',
    member: '{{member}} del elemento {{element}} del archivo {{file}}',
    outputBit: 'Bit de salida {{bitIndex}} de la palabra {{word}} en el slot {{element}}',
    outputWord: 'Palabra de salida {{word}} en el slot {{element}}',
  },
  memberNeeded: 'Añada uno de estos tras un punto: {{members}}',
  negativeValue: 'Un valor negativo aquí pondría el procesador en fallo.',
  numberTooHigh: 'Número de archivo 0–999, elemento 0–65535',
  status: {
    accessDenied: 'Acceso denegado. Compruebe la protección del archivo de datos.',
    addressMissing: 'Esta dirección no existe.',
    addressProtected: 'La dirección es incorrecta o está protegida.',
    addressRefused:
      'El PLC ha rechazado la dirección. Compruebe que el archivo exista, sea de este tipo y tenga longitud suficiente.',
    busy: 'El procesador está ocupado.',
    cannotExecute: 'El PLC no puede ejecutar este comando.',
    downloading: 'Se está cargando un programa.',
    pastEnd: 'La dirección supera el final del archivo, o la petición es demasiado grande.',
    processorFault: 'El procesador está en fallo.',
    processorMissing: 'El procesador detrás del puente no está o está apagado.',
    programMode: 'El procesador está en modo Program.',
    protection: 'Los ajustes de protección del PLC bloquean este comando.',
    unknown: 'El PLC ha rechazado la petición con el estado PCCC {{code}}.',
    wrongFileType: 'El archivo tiene otro tipo de datos.',
  },
  stringLengthInvalid: 'La longitud de la cadena supera 82. Compruebe la lógica que la rellena.',
  useLogix:
    'Este dispositivo no tiene archivos de datos. Para ControlLogix, CompactLogix o Micro800, elija el protocolo Logix.',
  wrongDataType: 'Esta dirección tiene el tipo de datos {{dataType}}.',
  wrongReplySize:
    'El PLC ha enviado una cantidad de datos incorrecta. Compruebe la longitud del archivo.',
};
