// Logix addresses and tag faults.
import type { Catalog } from '../en';

export const logix: Catalog['logix'] = {
  addressTooLong:
    'Dieser Variablenname ist zu lang. Legen Sie in der Steuerung einen Alias dafür an.',
  bitNeedsBool: 'Ein Bit einer Ganzzahl hat den Datentyp Bool.',
  bitPastEnd: 'Ein {{typeName}} hat die Bits 0–{{maxBitIndex}}. Prüfen Sie die Bitnummer.',
  bitTooHigh: 'Bitnummer 0–63',
  browseCancelled: 'Das Laden der Variablenliste wurde abgebrochen.',
  browseUnsupported:
    'Diese Steuerung listet ihre Variablen nicht auf. Geben Sie den Variablennamen ein.',
  invalidAddress:
    'Geben Sie einen Variablennamen ein, z. B. Motor_Speed, Tank[2].Level oder Program:Main.Step',
  listTooLarge:
    'Die Variablenliste der Steuerung ist zu groß für die Anzeige. Geben Sie den Variablennamen ein.',
  meaning: {
    controllerBit: 'Bit {{bitIndex}} der Steuerungsvariablen {{name}}',
    controllerTag: 'Steuerungsvariable {{name}}',
    programBit: 'Bit {{bitIndex}} von {{name}} im Programm {{program}}',
    programTag: '{{name}} im Programm {{program}}',
  },
  notAnInteger:
    'In der Steuerung ist dies ein {{typeName}}. Nur eine Ganzzahl hat nummerierte Bits.',
  packedBools:
    'Dies ist ein BOOL-Array oder ein DWORD. Verwenden Sie Bool mit Index für ein Element oder UInt32 für ein ganzes 32-Bit-Wort.',
  stringLengthInvalid: 'LEN des Strings passt nicht zu DATA. Prüfen Sie die Logik, die ihn füllt.',
  structure:
    'Diese Variable ist eine Struktur. Geben Sie eines ihrer Elemente an, z. B. Timer1.ACC.',
  typeChanged:
    'Der Datentyp der Variablen hat sich in der Steuerung geändert. Sie wird neu gelesen.',
  unsupportedType: 'Der Datentyp {{code}} der Steuerung wird nicht unterstützt.',
  usePccc:
    'Dies ist eine {{productName}}. Wählen Sie das Protokoll für MicroLogix und SLC 500 (PCCC).',
  valueOutOfRange: 'Der Wert passt nicht in den Datentyp {{typeName}} der Steuerung.',
  wrongDataType:
    'In der Steuerung ist dies ein {{typeName}}. Stellen Sie den Datentyp auf {{dataType}}.',
};
