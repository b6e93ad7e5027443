// Text sizes computed from Inter's advance widths, because no platform-wide text fitting exists.
export const LINE_HEIGHT = 1.25;

/** In em, rounded up from the wider of Inter Medium and Inter Bold, with tabular figures. */
const WIDTH_GROUPS: [number, string][] = [
  [0.28, ' ijl'],
  [0.36, "I!',.:;"],
  [0.44, '()/[\\]`ft|r'],
  [0.48, '_{}°³²'],
  [0.6, '^"?FJLaceksvxz'],
  [0.64, 'Ebdghnopquyµ'],
  [0.68, '#$&*+-0123456789<=>BPRSTZ~'],
  [0.8, 'ACDGHKNOQUVXY'],
  [0.96, 'wmM'],
  [1.04, '%@W…—'],
];

const CHARACTER_WIDTHS = new Map(
  WIDTH_GROUPS.flatMap(([width, characters]) =>
    [...characters].map((character) => [character, width] as const),
  ),
);

const FIRST_WIDE_CHARACTER = '\u2000';

/** The width of text in em. */
export function measureText(text: string): number {
  let width = 0;
  for (const character of text) {
    width += CHARACTER_WIDTHS.get(character) ?? (character < FIRST_WIDE_CHARACTER ? 0.82 : 1.25);
  }
  return width;
}

/** Ends text with an ellipsis if it is wider than maxWidthEm. */
export function truncateText(text: string, maxWidthEm: number): string {
  if (measureText(text) <= maxWidthEm + 1e-6) return text;
  let remainingEm = maxWidthEm - measureText('…');
  let prefix = '';
  for (const character of text) {
    remainingEm -= measureText(character);
    if (remainingEm < 0) break;
    prefix += character;
  }
  return `${prefix.trimEnd()}…`;
}

function wrapWords(text: string, maxWidthEm: number): string[] {
  return text.split('\n').flatMap((paragraph) => {
    const lines: string[] = [];
    // A line may end after a space, or after an underscore in a tag name.
    for (const word of paragraph.match(/[^ _]*[ _]|[^ _]+/g) ?? ['']) {
      const lastLine = lines.pop();
      if (lastLine === undefined) lines.push(word);
      else if (measureText(lastLine + word.trimEnd()) <= maxWidthEm) lines.push(lastLine + word);
      else lines.push(lastLine, word);
    }
    return lines.map((line) => line.trimEnd());
  });
}

/** Wraps text at the largest font size, up to maxFontSize, at which it fits w by h. */
export function fitParagraph(
  text: string,
  w: number,
  h: number,
  maxFontSize: number,
): { lines: string[]; fontSize: number } {
  for (let fontSize = Math.min(maxFontSize, h / LINE_HEIGHT); ; fontSize *= 0.94) {
    const lines = wrapWords(text, w / fontSize);
    const isFitting =
      lines.length * fontSize * LINE_HEIGHT <= h + 1e-6 &&
      lines.every((line) => measureText(line) * fontSize <= w);
    if (isFitting || !(fontSize > 0.01)) return { lines, fontSize };
  }
}
