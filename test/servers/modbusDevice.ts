// A simulated Modbus device with the quirks of real ones. It shares no code with the driver.

/** What a read does at an address that the device does not have. */
export type UnmappedBehavior =
  | 'exception'
  | 'zero'
  /** Skips it and fills the response with later addresses. */
  | 'shift'
  /** Skips it and fills the response with zeros. */
  | 'shiftAndPad'
  /** Skips it and sends a shorter response. */
  | 'shorten';

const TABLES = { 1: 'coil', 2: 'di', 3: 'hr', 4: 'ir' } as const;

export class ModbusDevice {
  readonly tables = {
    coil: new Map<number, number>(),
    di: new Map<number, number>(),
    hr: new Map<number, number>(),
    ir: new Map<number, number>(),
  };
  unmappedBehavior: UnmappedBehavior = 'zero';
  maxReadRegisterCount = 125;
  /** Exception codes by function code. */
  readonly exceptions = new Map<number, number>();

  setValues(table: keyof ModbusDevice['tables'], values: Record<number, number>): void {
    for (const [address, value] of Object.entries(values)) this.tables[table].set(+address, value);
  }

  createResponse(frame: Uint8Array): Uint8Array {
    const request = Buffer.from(frame);
    const pdu = this.execute(request.subarray(7));
    return Uint8Array.from([...request.subarray(0, 4), 0, pdu.length + 1, request[6]!, ...pdu]);
  }

  private execute(pdu: Buffer): number[] {
    const functionCode = pdu[0]!;
    const exceptionCode = this.exceptions.get(functionCode);
    if (exceptionCode) return [functionCode | 0x80, exceptionCode];
    const address = pdu.readUInt16BE(1);
    const argument = pdu.readUInt16BE(3);
    const { coil, hr } = this.tables;
    switch (functionCode) {
      case 1:
      case 2:
      case 3:
      case 4:
        return this.read(functionCode, address, argument);
      case 5:
        coil.set(address, Number(argument === 0xff00));
        return [...pdu];
      case 6:
        hr.set(address, argument);
        return [...pdu];
      case 15:
        coil.set(address, pdu[6]! & 1);
        return [...pdu.subarray(0, 5)];
      case 16:
        for (let index = 0; index < argument; index += 1) {
          hr.set(address + index, pdu.readUInt16BE(6 + index * 2));
        }
        return [...pdu.subarray(0, 5)];
      case 22:
        hr.set(address, ((hr.get(address) ?? 0) & argument) | (pdu.readUInt16BE(5) & ~argument));
        return [...pdu];
      default:
        return [functionCode | 0x80, 1];
    }
  }

  private read(functionCode: 1 | 2 | 3 | 4, start: number, count: number): number[] {
    const isBits = functionCode <= 2;
    if (count > (isBits ? 2000 : this.maxReadRegisterCount)) return [functionCode | 0x80, 3];
    const values = this.collectValues(this.tables[TABLES[functionCode]], start, count);
    if (!values) return [functionCode | 0x80, 2];
    const packedBits = new Uint8Array(Math.ceil(values.length / 8));
    values.forEach((value, index) => (packedBits[index >> 3]! |= value << (index & 7)));
    const data = isBits ? packedBits : values.flatMap((value) => [value >> 8, value & 0xff]);
    return [functionCode, data.length, ...data];
  }

  private collectValues(table: Map<number, number>, start: number, count: number): number[] | null {
    const behavior = this.unmappedBehavior;
    const addresses = Array.from({ length: count }, (_, index) => start + index);
    if (behavior === 'zero') return addresses.map((address) => table.get(address) ?? 0);
    if (behavior === 'exception' && !addresses.every((address) => table.has(address))) return null;
    if (!table.has(start)) return null;
    const end = behavior === 'shift' ? Infinity : start + count;
    const values = [...table.keys()]
      .filter((address) => address >= start && address < end)
      .sort((left, right) => left - right)
      .map((address) => table.get(address)!);
    return behavior === 'shorten' ? values : addresses.map((_, index) => values[index] ?? 0);
  }
}
