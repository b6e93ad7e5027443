// Edits the keypad's text. The text always uses "-" and "."; the display localizes it.
export const KEYPAD_ROWS = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
  ['±', '0', '.'],
] as const;

export type KeypadKey = (typeof KEYPAD_ROWS)[number][number] | 'backspace';

/** The digits of the largest integer that a number holds exactly. */
const MAX_DIGIT_COUNT = 16;

export function applyKeypadKey(text: string, key: KeypadKey): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === '±') return text.startsWith('-') ? text.slice(1) : `-${text}`;
  const digitCount = text.replace(/\D/g, '').length;
  if (digitCount >= MAX_DIGIT_COUNT) return text;
  if (key !== '.') return text.replace(/^(-?)0$/, '$1') + key;
  if (text.includes('.')) return text;
  return digitCount === 0 ? `${text}0.` : `${text}.`;
}
