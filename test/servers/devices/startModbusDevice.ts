// A Modbus TestDevice. Addresses use the prefix notation, such as hr:10.
import { startFrameServer } from '../loopbackServer';
import { ModbusDevice } from '../modbusDevice';
import { BYTE_COUNTS, createBufferAccessors, type StartTestDevice } from './testDevice';

const TABLES_BY_WRITE_FUNCTION = { 5: 'coil', 15: 'coil', 6: 'hr', 16: 'hr', 22: 'hr' };

export function splitModbusAddress(address: string) {
  const [table, start] = address.split(':');
  return { table: table as keyof ModbusDevice['tables'], start: Number(start) };
}

export const startModbusDevice: StartTestDevice = async () => {
  const device = new ModbusDevice();
  const writtenAddresses: string[] = [];
  const server = await startFrameServer('ModbusTcp', (frame) => {
    const table = TABLES_BY_WRITE_FUNCTION[frame[7]!];
    if (table) writtenAddresses.push(`${table}:${Buffer.from(frame).readUInt16BE(8)}`);
    return device.createResponse(frame);
  });
  const bytes = Buffer.alloc(4);
  const codec = createBufferAccessors('BE', () => ({ bytes, bitIndex: 0 }));

  return {
    ...server,
    takeWrittenAddresses: () => writtenAddresses.splice(0),
    getValue(tag) {
      const { table, start } = splitModbusAddress(tag.address);
      const words = [start, start + 1].map((address) => device.tables[table].get(address) ?? 0);
      if (tag.dataType === 'Bool') return words[0] === 1;
      words.forEach((word, index) => bytes.writeUInt16BE(word, index * 2));
      return codec.getValue(tag);
    },
    setValue(tag, value) {
      const { table, start } = splitModbusAddress(tag.address);
      if (tag.dataType === 'Bool') return void device.tables[table].set(start, Number(value));
      codec.setValue(tag, value);
      for (let index = 0; index < BYTE_COUNTS[tag.dataType] / 2; index += 1) {
        device.tables[table].set(start + index, bytes.readUInt16BE(index * 2));
      }
    },
  };
};
