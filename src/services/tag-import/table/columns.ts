// The fields that a column can hold, and the headers by which they are recognized.
export const COLUMN_FIELDS = [
  'name',
  'address',
  'dataType',
  'table',
  'bit',
  'registerCount',
  'scale',
  'offset',
  'unit',
  'description',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];
export type ColumnMapping = Partial<Record<ColumnField, number>>;

/** Header keys per field, the most specific first. */
const HEADER_PATTERNS: [ColumnField, RegExp][] = [
  ['table', /^(modbus|read)?(function|funktion|func|fn)s?(codes?)?$|^fc$/],
  ['table', /^(register|reg|object|modbus)(type|typ)$|^(table|area)$/],
  [
    'registerCount',
    /^((number|no|num)(of)?(registers|regs|words)|registercount|words|quantity|qty)$/,
  ],
  [
    'address',
    /^(modbus|register|reg|start|starting|logical|plc|tag)*(address|addr|adresse|adr)(dec|decimal|dez)?$/,
  ],
  [
    'address',
    /^(modbus|start|holding|input)*(register|reg)(number|no|nr|num)?(dec|decimal|dez)?$|^nodeid$/,
  ],
  [
    'address',
    /^(?!.*(end|slave|device|unit|ip)).*(address|addr|adresse|regist(er|ro))|^hex$|^offset$/,
  ],
  ['registerCount', /^(length|len|size|count|registers)(in)?(words|registers|regs)?$/],
  ['dataType', /^(data|daten|value)(type|typ|format)$/],
  ['dataType', /^(type|typ|tipo|format)$/],
  ['name', /^(tag|signal|variable|parameter|register|point|symbol)?name$/],
  ['name', /^(tag|signal|variable|parameter|symbol|label|bezeichnung|nom|nombre|nome|item)$/],
  ['description', /^(description|desc|comment|beschreibung|kommentar|meaning)/],
  ['description', /^(remarks?|notes?)$/],
  ['bit', /^bit(no|nr|number|index|position)?$/],
  [
    'scale',
    /^(scal(e|ing)(factor|mul)?|factor|faktor|gain|multipl(ier|y)|divi(sor|der)|resolution|skalierung|coefficient|ratio)$/,
  ],
  ['offset', /^(scale|value)off(set)?$/],
  ['unit', /^(?!slave|modbus).*units?$|^(einheit|uom|unite|unidad)$/],
];

/** Without letter case, spaces and punctuation. */
export function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[\s!-/:-@[-`{-~\u00a0\u200b\ufeff]/g, '');
}

export function guessMapping(headerKeys: readonly string[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  const usedIndexes = new Set<number>();
  for (const [field, pattern] of HEADER_PATTERNS) {
    if (mapping[field] !== undefined) continue;
    const index = headerKeys.findIndex(
      (key, keyIndex) => key.length <= 40 && !usedIndexes.has(keyIndex) && pattern.test(key),
    );
    if (index < 0) continue;
    mapping[field] = index;
    usedIndexes.add(index);
  }
  // Elsewhere, "Offset" is as likely to be a second spelling of the address.
  const indexAfterScale = (mapping.scale ?? NaN) + 1;
  if (headerKeys[indexAfterScale] === 'offset' && !usedIndexes.has(indexAfterScale)) {
    mapping.offset ??= indexAfterScale;
  }
  return mapping;
}
