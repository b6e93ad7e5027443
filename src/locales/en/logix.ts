// Logix addresses and tag faults.
export const logix = {
  addressTooLong: 'This tag name is too long. Make an alias for it in the controller.',
  bitNeedsBool: 'A bit of an integer has the data type Bool.',
  bitPastEnd: 'A {{typeName}} has the bits 0–{{maxBitIndex}}. Check the bit number.',
  bitTooHigh: 'Bit number 0–63',
  browseCancelled: 'The tag list was cancelled.',
  browseUnsupported: 'This controller doesn’t list its tags. Type the tag name instead.',
  invalidAddress: 'Enter a tag name, such as Motor_Speed, Tank[2].Level or Program:Main.Step',
  listTooLarge: 'The controller’s tag list is too large to show. Type the tag name instead.',
  meaning: {
    controllerBit: 'Bit {{bitIndex}} of controller tag {{name}}',
    controllerTag: 'Controller tag {{name}}',
    programBit: 'Bit {{bitIndex}} of {{name}} in program {{program}}',
    programTag: '{{name}} in program {{program}}',
  },
  notAnInteger: 'This is a {{typeName}} in the controller. Only an integer has numbered bits.',
  packedBools:
    'This is a BOOL array or a DWORD. Use Bool with an index for one element, or UInt32 for a whole 32-bit word.',
  stringLengthInvalid: 'The string’s LEN doesn’t fit its DATA. Check the logic that fills it.',
  structure: 'This tag is a structure. Add one of its members, such as Timer1.ACC.',
  typeChanged: 'The tag’s data type changed in the controller. Reading it again.',
  unsupportedType: 'The controller’s data type {{code}} is not supported.',
  usePccc: 'This is a {{productName}}. Choose the protocol for MicroLogix and SLC 500 (PCCC).',
  valueOutOfRange: 'The value doesn’t fit the controller’s data type {{typeName}}.',
  wrongDataType: 'This is a {{typeName}} in the controller. Set the data type to {{dataType}}.',
};
