// Modbus TCP: addresses, exceptions and advice.
export const modbus = {
  meaning: {
    coil: 'Coil, protocol address {{address}}',
    di: 'Discrete input, protocol address {{address}}',
    ir: 'Input register, protocol address {{address}}',
    hr: 'Holding register, protocol address {{address}}',
    irBit: 'Bit {{bitIndex}} of the input register at protocol address {{address}}',
    hrBit: 'Bit {{bitIndex}} of the holding register at protocol address {{address}}',
  },
  address: {
    notation: 'Use 5 or 6 digits, like 40001, or a prefix: coil:0, di:0, ir:0 or hr:0.',
    table:
      'Start with 0 for coils, 1 for inputs, 3 for input registers or 4 for holding registers.',
    numberRange: 'Numbering starts at 1, as in 40001, and ends at 65536, as in 465536.',
    prefixRange: 'After the prefix, use 0–65535.',
    bitRange: 'A register has bits 0–15.',
    bitOfBit: 'A coil or discrete input is one bit already. Remove the part after the dot.',
    needsBool: 'This address is one bit. Choose Bool.',
    needsBit: 'Bool needs one bit of the register, like 40005.3.',
    dataType: 'Modbus registers hold 16 bits. Choose Int16 or UInt16.',
    stringLength: 'Enter a text length of 1–{{maxLength}} characters.',
    pastEnd: 'This data type runs past the last register.',
  },
  exception: {
    illegalFunction:
      "The device doesn't support this command. Try the other write mode or register type.",
    illegalAddress:
      'The device has no such address. Check the register type, and try one lower or higher.',
    illegalValue: 'The device refused the value, or too many registers were requested.',
    deviceFailure: 'The device failed while carrying out the request.',
    acknowledge: "The device accepted the request but hasn't finished.",
    busy: 'The device is busy.',
    memoryFault: 'The device reports a memory fault.',
    gatewayPath: 'The gateway has no route to this unit id.',
    gatewayTarget:
      "The gateway answers, but the device behind it doesn't. Check unit id, wiring and baud rate.",
    unknown:
      "The device refused the request with code {{code}}. Look it up in the device's manual.",
  },
  factorChanged: 'The scale factor changed while the value was being read.',
  firstRequestTimeout:
    'The device accepts the connection but does not answer. Check the unit id, or set a delay after connecting.',
  noBitWrite:
    "This device can't write one bit of a register. Use a coil, or write the whole register.",
  readOnlyTable: 'Discrete inputs and input registers cannot be written.',
  textCharacters: 'The text has a character that the device cannot store.',
  textTooLong: 'The text can have at most {{maxLength}} characters.',
  unitZeroWarning: 'A serial gateway may send a write for unit 0 to every device behind it.',
  valueTooLong:
    "This value needs more registers than the connection's maximum per request. Raise the maximum.",
  wrongLength:
    'The device answered with the wrong amount of data. Check the address and the data type.',
};
