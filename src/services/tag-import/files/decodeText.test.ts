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

test('ASCII raises no question', () => {
  expect(detectCodePage(Buffer.from(formatRows('Pump')))).toBeUndefined();
});
