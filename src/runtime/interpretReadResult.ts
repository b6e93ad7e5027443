// Turns what a driver read into the value that a widget shows.
import { fitsDataType, isNumericType, type NumericDataType } from '../domain/dataType';
import type { Message } from '../domain/message';
import { MAX_SCALE_FACTOR, scaleRawValue, shortenFloat32 } from '../domain/scaling';
import type { Tag } from '../domain/tag';
import type { RawValue, ReadResult } from '../drivers/driver';
import type { DisplayValue, TagValue } from './tagValue';

export interface FactorReading {
  tag: Tag;
  value: TagValue;
}

export function createBadValue(reason: Message): TagValue {
  return { quality: 'Bad', value: null, reason };
}

/** The power of ten that applies to tag, or the reason why there is none. */
export function resolveScaleFactor(tag: Tag, factor?: FactorReading): number | Message {
  if (tag.scaleFactorTagId === undefined || !isNumericType(tag.dataType)) return 0;
  if (!factor) return { key: 'runtime.value.factorMissing' };
  const params = { name: factor.tag.name };
  const { quality, value } = factor.value;
  if (quality !== 'Good') return { key: 'runtime.value.factorNotGood', params };
  const isUsable =
    typeof value === 'number' && Number.isInteger(value) && Math.abs(value) <= MAX_SCALE_FACTOR;
  return isUsable ? value : { key: 'runtime.value.factorOutOfRange', params };
}

/** A number as a tag of dataType holds it, for comparison with one that was read. */
export function narrowToDataType(value: number, dataType: Tag['dataType']): number {
  return dataType === 'Float32' ? Math.fround(value) : value;
}

function createWrongTypeReason({ dataType }: Tag): Message {
  return { key: 'runtime.value.wrongType', params: { dataType } };
}

function convertNumber(
  tag: Tag,
  dataType: NumericDataType,
  rawValue: RawValue,
  factorReading?: FactorReading,
): number | Message {
  if (typeof rawValue === 'bigint') {
    const isFitting = dataType === 'Int64' || (dataType === 'UInt64' && rawValue >= 0);
    if (!isFitting) return createWrongTypeReason(tag);
  } else if (typeof rawValue !== 'number') return createWrongTypeReason(tag);
  else if (!Number.isFinite(rawValue)) return { key: 'runtime.value.notANumber' };
  else if (!fitsDataType(rawValue, dataType)) return createWrongTypeReason(tag);

  const number = Number(rawValue);
  if (tag.noDataValue !== undefined && number === narrowToDataType(tag.noDataValue, dataType)) {
    return { key: 'runtime.value.noData' };
  }
  const factor = resolveScaleFactor(tag, factorReading);
  if (typeof factor !== 'number') return factor;
  const value = scaleRawValue(
    dataType === 'Float32' ? shortenFloat32(number) : number,
    tag,
    factor,
  );
  return Number.isFinite(value) ? value : { key: 'runtime.value.notANumber' };
}

function convertRawValue(
  tag: Tag,
  rawValue: RawValue,
  factor?: FactorReading,
): DisplayValue | Message {
  if (isNumericType(tag.dataType)) return convertNumber(tag, tag.dataType, rawValue, factor);
  if (tag.dataType === 'Bool' && typeof rawValue === 'boolean') {
    return tag.isInverted ? !rawValue : rawValue;
  }
  if (tag.dataType === 'String' && typeof rawValue === 'string') return rawValue;
  return createWrongTypeReason(tag);
}

export function interpretReadResult(
  tag: Tag,
  result: ReadResult,
  factor?: FactorReading,
): TagValue {
  if (tag.isMissingFromSource) return createBadValue({ key: 'runtime.value.missingFromSource' });
  if (result.quality === 'Bad') return createBadValue(result.reason);
  const value = convertRawValue(tag, result.value, factor);
  if (typeof value === 'object') return createBadValue(value);
  if (result.quality === 'Uncertain') return { quality: 'Uncertain', value, reason: result.reason };
  if (typeof result.value === 'bigint' && !Number.isSafeInteger(Number(result.value))) {
    return { quality: 'Uncertain', value, reason: { key: 'runtime.value.imprecise' } };
  }
  const { maxTextLength } = result;
  return maxTextLength ? { quality: 'Good', value, maxTextLength } : { quality: 'Good', value };
}
