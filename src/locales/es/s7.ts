// S7: addresses, CPU presets, errors and advice.
import type { Catalog } from '../en';

export const s7: Catalog['s7'] = {
  meaning: {
    DB: 'Bloque de datos {{dbNumber}}, byte {{start}}',
    DBBit: 'Bloque de datos {{dbNumber}}, byte {{start}}, bit {{bitIndex}}',
    I: 'Entradas, byte {{start}}',
    IBit: 'Entradas, byte {{start}}, bit {{bitIndex}}',
    M: 'Marcas, byte {{start}}',
    MBit: 'Marcas, byte {{start}}, bit {{bitIndex}}',
    Q: 'Salidas, byte {{start}}',
    QBit: 'Salidas, byte {{start}}, bit {{bitIndex}}',
  },
  address: {
    notation: 'Use una dirección como DB1.DBW4, DB1.DBX2.3, MW10, I0.1 o Q4.0.',
    bitRange: 'Un byte tiene los bits 0–7.',
    dbNumber: 'Número de bloque de datos 1–65535.',
    pastEnd: 'El offset de byte es demasiado grande.',
    width:
      '{{dataType}} no corresponde a esta dirección. Use X para Bool, W para 16 bits, D para 32 bits y B para el resto.',
  },
  cpu: {
    s71200: 'S7-1200 / 1500',
    s7300: 'S7-300',
    s7400: 'S7-400',
    logo: 'LOGO!',
    s7200: 'S7-200',
  },
  error: {
    accessDenied: 'No se permite el acceso a estos datos.',
    dataType: 'El PLC no acepta este tipo de datos o este tamaño.',
    hardwareFault: 'El PLC indica un fallo de hardware.',
    noDataBlock: 'Este bloque de datos no existe en el PLC.',
    outOfRange:
      'La dirección está fuera de rango. Compruebe el offset y desactive «Acceso optimizado al bloque».',
    putGet:
      'El PLC deniega el acceso. Active «Permitir acceso vía comunicación PUT/GET» y cargue la configuración hardware.',
    tooLarge: 'La petición era demasiado grande para este PLC.',
    unknown:
      'El PLC ha rechazado la petición con el código {{code}}. Consulte el búfer de diagnóstico de la CPU.',
  },
  checkRackAndSlot:
    'Compruebe el rack y el slot: son los de la CPU, no los de su módulo de comunicación. También puede que el PLC no tenga conexiones libres.',
  checkTsaps:
    'Compare ambos TSAP con la conexión del proyecto del PLC. También puede que el PLC no tenga conexiones libres.',
  notAString: 'No hay ningún STRING en esta dirección. Compruebe el offset.',
  textChanged: 'El texto ha cambiado mientras se leía.',
  textCharacters: 'El texto contiene un carácter que el PLC no puede guardar.',
  textTooLong: 'El texto puede tener como máximo {{maxLength}} caracteres.',
};
