import fc from 'fast-check';
import { calculateContrast, ensureContrast, selectPalette } from './palette';

const colors = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

test.each(['#e9edf2', '#0b1220'])(
  'default text has a contrast of 4.5 on the panel %s and its cards',
  (background) => {
    const { text, value, caption, card } = selectPalette(background);
    const contrasts = [text, value, caption].flatMap((color) => [
      calculateContrast(color, background),
      calculateContrast(color, card),
    ]);
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);

test('ensureContrast makes any color readable on any background', () => {
  fc.assert(
    fc.property(
      colors,
      colors,
      (color, background) =>
        calculateContrast(ensureContrast(color, background), background) >= 4.5,
    ),
  );
});
