import fc from 'fast-check';
import { ByteReader } from './ByteReader';
import { ByteWriter } from './ByteWriter';

test('a reader returns what a writer wrote, also after the writer has grown', () => {
  const field = fc.oneof(
    fc.tuple(fc.constant('Uint8'), fc.nat(0xff)),
    fc.tuple(fc.constant('Uint16'), fc.nat(0xffff)),
    fc.tuple(fc.constant('Uint32'), fc.nat(0xffff_ffff)),
  );
  const fields = fc.array(field, { size: 'medium' });
  fc.assert(
    fc.property(fields, fc.constantFrom('big', 'little'), (entries, endianness) => {
      const writer = new ByteWriter(endianness);
      for (const [type, value] of entries) writer[`write${type}`](value);
      const reader = new ByteReader(writer.toBytes(), endianness);
      expect(entries.map(([type]) => [type, reader[`read${type}`]()])).toEqual(entries);
      expect(reader.remainingCount).toBe(0);
    }),
  );
});

test.each([3, -1, NaN])('reading %d of 2 bytes is a protocol error', (byteCount) => {
  const reader = new ByteReader(new Uint8Array(8).subarray(0, 2), 'big');
  expect(() => reader.readBytes(byteCount)).toThrow(expect.objectContaining({ kind: 'protocol' }));
});
