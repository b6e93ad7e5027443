// The names that vendors give to data types.
import type { DataType } from '../../../domain/dataType';
import type { TagDraft } from '../importModel';

const TYPE_NAMES: [DataType, RegExp][] = [
  ['Bool', /^(bool|boolean|bit|coil|digital|discrete)$/],
  ['Int8', /^(int8t?|sint|[si]8|sint8)$/],
  ['UInt8', /^(uint8t?|usint|u8|byte)$/],
  [
    'Int16',
    /^(s?int16[ts]?|[si]16|int|integer|short|sword|signed(int|integer|short)?(16)?|16bit(signed)?(int|integer)?)$/,
  ],
  [
    'UInt16',
    /^(uint16t?|int16u|u16|uint|u?word|ushort|unsigned(int|integer|short)?(16)?|16bit(unsigned(int|integer)?|uint)|(bitfield|enum)16)$/,
  ],
  [
    'Int32',
    /^(s?int32[ts]?|[si]32|dint|long|sdword|signed(long|(int|integer)?32)|32bit(signed)?(int|integer)?)$/,
  ],
  [
    'UInt32',
    /^(uint32t?|int32u|u32|udint|u?dword|ulong|unsigned(long|(int|integer)?32)|32bit(unsigned(int|integer)?|uint)|(bitfield|enum|acc)32)$/,
  ],
  ['Int64', /^(s?int64[ts]?|[si]64|lint|llong)$/],
  ['UInt64', /^(uint64t?|int64u|u64|ulint|lword|qword|acc64)$/],
  [
    'Float32',
    /^(float(32)?|f32|fp32|real(32)?|single|floatingpoint|32bit(float|real)|ieee754(float)?)$/,
  ],
  ['Float64', /^(float64|f64|double|lreal|real64|64bit(float|real))$/],
];

export function parseTypeName(text: string): Pick<TagDraft, 'dataType' | 'stringLength'> | null {
  const name = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_()[\].-]/g, '');
  const stringMatch = /^(?:string|str|ascii|text|utf8)(\d*)$/.exec(name);
  if (stringMatch) return { dataType: 'String', stringLength: Number(stringMatch[1]) || undefined };
  // UInt[16] is an array, not a UInt16.
  if (text.includes('[')) return null;
  const dataType = TYPE_NAMES.find(([, pattern]) => pattern.test(name))?.[0];
  return dataType ? { dataType } : null;
}
