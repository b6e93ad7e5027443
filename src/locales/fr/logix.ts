// Logix addresses and tag faults.
import type { Catalog } from '../en';

export const logix: Catalog['logix'] = {
  addressTooLong: 'Ce nom de variable est trop long. Créez un alias dans l’automate.',
  bitNeedsBool: 'Un bit d’un entier a le type de données Bool.',
  bitPastEnd: 'Un {{typeName}} a les bits 0–{{maxBitIndex}}. Vérifiez le numéro de bit.',
  bitTooHigh: 'Numéro de bit 0–63',
  browseCancelled: 'La lecture de la liste des variables a été annulée.',
  browseUnsupported: 'Cet automate ne liste pas ses variables. Saisissez le nom de la variable.',
  invalidAddress:
    'Saisissez un nom de variable, comme Motor_Speed, Tank[2].Level ou Program:Main.Step',
  listTooLarge:
    'La liste des variables de l’automate est trop longue pour être affichée. Saisissez le nom de la variable.',
  meaning: {
    controllerBit: 'Bit {{bitIndex}} de la variable d’automate {{name}}',
    controllerTag: 'Variable d’automate {{name}}',
    programBit: 'Bit {{bitIndex}} de {{name}} dans le programme {{program}}',
    programTag: '{{name}} dans le programme {{program}}',
  },
  notAnInteger: 'C’est un {{typeName}} dans l’automate. Seul un entier a des bits numérotés.',
  packedBools:
    'C’est un tableau de BOOL ou un DWORD. Utilisez Bool avec un indice pour un élément, ou UInt32 pour un mot entier de 32 bits.',
  stringLengthInvalid:
    'Le LEN de la chaîne ne correspond pas à son DATA. Vérifiez la logique qui la remplit.',
  structure: 'Cette variable est une structure. Ajoutez l’un de ses membres, comme Timer1.ACC.',
  typeChanged: 'Le type de données de la variable a changé dans l’automate. Relecture en cours.',
  unsupportedType: 'Le type de données {{code}} de l’automate n’est pas pris en charge.',
  usePccc: 'C’est un {{productName}}. Choisissez le protocole pour MicroLogix et SLC 500 (PCCC).',
  valueOutOfRange: 'La valeur ne tient pas dans le type de données {{typeName}} de l’automate.',
  wrongDataType:
    'C’est un {{typeName}} dans l’automate. Réglez le type de données sur {{dataType}}.',
};
