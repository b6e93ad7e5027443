import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { decodeText, detectCodePage } from './decodeText';

const formatRows = (comment: string) =>
  `"Tag","%M0.0","Bool","True","False","${comment}"\n`.repeat(20);

describe.each([
  ['windows-1252', 'm³/h'],
  ['windows-1252', '°C'],
  ['windows-1252', 'Störung Pumpe, Größe'],
  ['windows-1252', 'Débit de la pompe, température élevée'],
  ['windows-1250', 'Ciśnienie powietrza, prąd silnika, przepływ'],
  ['windows-1251', 'Датчик наличия стопки пустых паллет'],
])('%s: %s', (encoding, comment) => {
  const text = formatRows(comment);

  test.each([
    ['that code page', createSinglebyteEncoder(encoding)(text)],
    ['UTF-8', Buffer.from(text)],
  ])('is read from %s', (_name, bytes) => {
    expect(decodeText(bytes, detectCodePage(bytes))).toBe(text);
  });
});

test('UTF-8 with a single accent is not taken for a code page', () => {
  expect(detectCodePage(Buffer.from('Name,Address\nNiveau bâche,40001'))).toBeUndefined();
});

test('text that only resembles UTF-8 raises the question', () => {
  const gbkComment = Buffer.from([0xd1, 0xb9, 0xc1, 0xa6]).toString('latin1');
  expect(detectCodePage(Buffer.from(formatRows(gbkComment), 'latin1'))).toBeDefined();
});

test('ASCII raises no question', () => {
  expect(detectCodePage(Buffer.from(formatRows('Pump')))).toBeUndefined();
});
