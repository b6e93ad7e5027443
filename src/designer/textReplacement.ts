// Replaces one piece of equipment by another: in tag names, and in the labels that spell them.

export interface TextReplacement {
  searchText: string;
  replacementText: string;
}

const EQUIPMENT_CODE = /^([a-z]+)(\d+)$/i;
const UNDERSCORED_WORDS = /^_?([a-z\d]+(?:_[a-z\d]+)+)_?$/i;
const NUMBER = /\d+(?:[.,]\d+)*/g;
/** Up to this many letters also end unrelated words, as the D of D1 ends "Speed 1500". */
const MAX_SHORT_CODE_LENGTH = 2;

/** Replaces every occurrence, ignoring case. */
export function replaceInName(name: string, rule: TextReplacement): string {
  if (rule.searchText === '') return name;
  const pattern = new RegExp(rule.searchText.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'gi');
  return name.replace(pattern, () => rule.replacementText);
}

/** A number that is neither the search text nor in tagNames is a value, such as 1500 rpm. */
function replaceNumbers(label: string, rule: TextReplacement, tagNames: readonly string[]): string {
  const nameNumbers = tagNames.join(' ').match(NUMBER) ?? [];
  const numbers = new Set([
    rule.searchText,
    ...nameNumbers.flatMap((text) => [text, ...text.split(/[.,]/)]),
  ]);
  return label.replace(NUMBER, (text) => (numbers.has(text) ? replaceInName(text, rule) : text));
}

/** Labels often spell the P101 of a tag name as P-101, which becomes P-102. */
function replaceCodes(label: string, search: string[], replacement: string[]): string {
  const [, letters = '', digits] = search;
  const pattern = new RegExp(`${letters}([-_ ]?)${digits}`, 'gi');
  return label.replace(pattern, (text: string, separator: string, index: number) => {
    const isEndOfWord = separator === ' ' && /[a-zà-ÿ]/i.test(label.charAt(index - 1));
    if (isEndOfWord && letters.length <= MAX_SHORT_CODE_LENGTH) return text;
    return `${replacement[1]}${separator}${replacement[2]}`;
  });
}

/** Labels often spell Pump_A as "Pump A" or "Pump-A". */
function replaceUnderscoredWords(label: string, rule: TextReplacement): string {
  const search = UNDERSCORED_WORDS.exec(rule.searchText)?.[1];
  if (!search) return label;
  const replacement = rule.replacementText.replace(/^_|_$/g, '');
  const pattern = new RegExp(`\\b${search.replace(/_/g, '([- ])')}\\b`, 'gi');
  return label.replace(pattern, (_, separator: string) => replacement.replace(/_/g, separator));
}

/** tagNames are those of the tags that are being replaced. */
export function replaceInLabel(
  label: string,
  rule: TextReplacement,
  tagNames: readonly string[],
): string {
  if (/^\d+$/.test(rule.searchText)) return replaceNumbers(label, rule, tagNames);
  const search = EQUIPMENT_CODE.exec(rule.searchText);
  const replacement = EQUIPMENT_CODE.exec(rule.replacementText);
  if (search && replacement) return replaceCodes(label, search, replacement);
  return replaceUnderscoredWords(replaceInName(label, rule), rule);
}

/** A message that the rule leaves as it is gets a prefix, so that the two alarms can be told apart. */
export function relabelAlarmMessage(
  message: string,
  rule: TextReplacement,
  tagNames: readonly string[],
  connectionName = '',
): string {
  const replacedMessage = replaceInLabel(message, rule, tagNames);
  if (replacedMessage !== message) return replacedMessage;
  const prefix = `${connectionName} ${rule.replacementText}`.trim();
  return prefix ? `${prefix}: ${message}` : message;
}
