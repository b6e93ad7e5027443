// Scales as tables write them: a factor, a factor inside the unit, or two ranges.
import { removeBinaryNoise } from '../../../domain/formatNumber';
import type { Message } from '../../../domain/message';
import { parseNumber } from '../../../domain/parseNumber';
import type { Scale } from '../../../domain/scaling';
import type { TableFile } from './table';

export type ScaleMode = 'multiply' | 'divide';
type NumberFormat = Pick<TableFile, 'hasDecimalPoint'>;

const EMPTY_CELL = /^(-*|–|—|\/|n\/?a|none)$/i;
const UNIT_WITH_FACTOR = /^[x×*]?\s*((?:1\/)?\d+(?:[.,]\d+)?)\s*([^\d\s/=.,:~-][^\s=]*)?$/i;

export function isEmptyCell(text: string): boolean {
  return EMPTY_CELL.test(text);
}

/** Refuses 1,000 and 27.648, where the separator could group thousands. */
export function parseCellNumber(text: string, { hasDecimalPoint }: NumberFormat): number | Message {
  const separator = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1];
  if (separator === ',' || (separator === '.' && !hasDecimalPoint)) {
    return { key: 'tagImport.skip.ambiguousNumber', params: { text } };
  }
  const digits = text.replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1');
  return parseNumber(digits) ?? { key: 'tagImport.skip.number', params: { text } };
}

/** The multiplier. "1/10" and "/10" name their own direction, so mode does not apply to them. */
export function parseFactor(text: string, mode: ScaleMode, format: NumberFormat): number | Message {
  if (isEmptyCell(text)) return 1;
  const [, divisionSign, numberText = ''] = /^(?:[x×*]|(1?\s*[/÷]))?\s*(.*)$/is.exec(text) ?? [];
  const exponent = /^10\^\(?([+-]?\d+)\)?$/.exec(numberText)?.[1];
  const factor = parseCellNumber(exponent ? `1e${exponent}` : numberText, format);
  if (typeof factor !== 'number') return factor;
  if (factor === 0) return { key: 'tagImport.skip.zeroScale' };
  return divisionSign || mode === 'divide' ? 1 / factor : factor;
}

/** "0,1V" is one tenth of a volt per count. "1/min" and "0-100%" hold no factor. */
export function splitUnit(text: string): { unit: string; factorText: string } {
  if (isEmptyCell(text)) return { unit: '', factorText: '' };
  const [, factorText = '', unit = ''] = UNIT_WITH_FACTOR.exec(text) ?? [];
  return parseNumber(factorText) === 0 || !factorText
    ? { unit: text, factorText: '' }
    : { unit, factorText };
}

/** texts: the low and high raw value, then the low and high scaled value. */
export function parseLinearScale(texts: readonly string[], format: NumberFormat): Scale | Message {
  const numbers = texts.map((text) => parseCellNumber(text, format));
  const problem = numbers.find((number) => typeof number !== 'number');
  if (problem) return problem;
  const [rawLow, rawHigh, scaledLow, scaledHigh] = numbers as [number, number, number, number];
  const scaleMul = (scaledHigh - scaledLow) / (rawHigh - rawLow);
  if (!Number.isFinite(scaleMul) || scaleMul === 0) return { key: 'tagImport.skip.zeroScale' };
  return { scaleMul, scaleOff: removeBinaryNoise(scaledLow - rawLow * scaleMul) };
}
