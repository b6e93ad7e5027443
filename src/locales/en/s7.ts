// S7: addresses, CPU presets, errors and advice.
export const s7 = {
  meaning: {
    DB: 'Data block {{dbNumber}}, byte {{start}}',
    DBBit: 'Data block {{dbNumber}}, byte {{start}}, bit {{bitIndex}}',
    I: 'Inputs, byte {{start}}',
    IBit: 'Inputs, byte {{start}}, bit {{bitIndex}}',
    M: 'Bit memory, byte {{start}}',
    MBit: 'Bit memory, byte {{start}}, bit {{bitIndex}}',
    Q: 'Outputs, byte {{start}}',
    QBit: 'Outputs, byte {{start}}, bit {{bitIndex}}',
  },
  address: {
    notation: 'Use an address like DB1.DBW4, DB1.DBX2.3, MW10, I0.1 or Q4.0.',
    bitRange: 'A byte has bits 0–7.',
    dbNumber: 'Data block number 1–65535.',
    pastEnd: 'The byte offset is too large.',
    width:
      '{{dataType}} does not fit this address. Use X for Bool, W for 16 bits, D for 32 bits, and B for the rest.',
  },
  cpu: {
    s71200: 'S7-1200 / 1500',
    s7300: 'S7-300',
    s7400: 'S7-400',
    logo: 'LOGO!',
    s7200: 'S7-200',
  },
  error: {
    accessDenied: "Access to this data isn't allowed.",
    dataType: "The PLC doesn't accept this data type or size.",
    hardwareFault: 'The PLC reports a hardware fault.',
    noDataBlock: "This data block doesn't exist in the PLC.",
    outOfRange:
      'The address is out of range. Check the offset, and turn off "Optimized block access".',
    putGet:
      'The PLC refuses access. Turn on "Permit access with PUT/GET" and download the hardware configuration.',
    tooLarge: 'The request was too large for this PLC.',
    unknown: "The PLC refused the request with code {{code}}. Check the CPU's diagnostics buffer.",
  },
  checkRackAndSlot:
    'Check rack and slot: they are those of the CPU, not of its communication module. The PLC may also have no free connection.',
  checkTsaps:
    'Check both TSAPs against the connection in the PLC project. The PLC may also have no free connection.',
  notAString: 'There is no STRING at this address. Check the offset.',
  textChanged: 'The text changed while it was being read.',
  textCharacters: 'The text has a character that the PLC cannot store.',
  textTooLong: 'The text can have at most {{maxLength}} characters.',
};
