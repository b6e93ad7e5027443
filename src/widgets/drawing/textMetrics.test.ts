import fc from 'fast-check';
import { fitParagraph, LINE_HEIGHT, measureText, truncateText } from './textMetrics';

const lengths = fc.integer({ min: 12, max: 400 });

test('a paragraph fits its rectangle and keeps every character', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 500, size: 'max' }), lengths, lengths, (text, w, h) => {
      const { lines, fontSize } = fitParagraph(text, w, h, 24);
      expect(Math.max(...lines.map(measureText)) * fontSize).toBeLessThanOrEqual(w);
      expect(lines.length * fontSize * LINE_HEIGHT).toBeLessThanOrEqual(h + 1e-6);
      expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    }),
  );
});

test('a tag name wraps after an underscore', () => {
  expect(fitParagraph('Discharge_Pressure', 100, 48, 15).lines).toEqual(['Discharge_', 'Pressure']);
});

test('truncated text ends with an ellipsis inside the width', () => {
  expect(truncateText('Discharge pressure', 4)).toBe('Disch…');
});
