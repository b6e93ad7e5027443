// The decoder is imported at app start. Here it sees what a phone has: Expo's TextDecoder, which
// reads only UTF-8, and no Buffer.
function importWithoutBuffer() {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'Buffer')!;
  Object.defineProperty(globalThis, 'Buffer', { value: undefined, configurable: true });
  try {
    return jest.requireActual('./decodeText');
  } finally {
    Object.defineProperty(globalThis, 'Buffer', descriptor);
  }
}

test('the global TextDecoder lacks UTF-16', () => {
  expect(() => new TextDecoder('utf-16le')).toThrow(RangeError);
});

test.each([
  ['utf-8', [0xc2, 0xb0, 0x43], '°C'],
  ['utf-8', [0xff, 0xfe, 0xb0, 0x00, 0x43, 0x00], '°C'],
  ['windows-1252', [0x80, 0xe4], '€ä'],
  ['gbk', [0xb1, 0xc3], '泵'],
])('%s decodes %j', (encoding, bytes, expected) => {
  expect(importWithoutBuffer().decodeText(Uint8Array.from(bytes), encoding)).toBe(expected);
});

test.each([
  [[0xc2, 0xb0, 0x43], undefined],
  [[0xb0, 0x43], 'windows-1252'],
])('the code page of %j is %s', (bytes, expected) => {
  expect(importWithoutBuffer().detectCodePage(Uint8Array.from(bytes))).toBe(expected);
});
