// Turns the value that a user asks for into the raw value for the device, or a refusal.
import { isNumericType, NUMERIC_TYPES, type NumericDataType } from '../../domain/dataType';
import type { Message } from '../../domain/message';
import { convertToRawValue, scaleRawValue } from '../../domain/scaling';
import type { Tag } from '../../domain/tag';
import type { WriteCheck, WriteRequest } from '../runtimeSession';

type ValueRequest = Pick<WriteRequest, 'value' | 'min' | 'max'>;

export type WriteConversion =
  | Extract<WriteCheck, { isAllowed: false }>
  | (Extract<WriteCheck, { isAllowed: true }> & { rawValue: boolean | number | string });

function refuseValue(reason: Message): WriteConversion {
  return { isAllowed: false, reason };
}

function findRangeFault(value: number, { min, max }: ValueRequest): Message | null {
  if (value >= (min ?? -Infinity) && value <= (max ?? Infinity)) return null;
  if (max === undefined) return { key: 'runtime.write.belowMin', params: { min: min! } };
  if (min === undefined) return { key: 'runtime.write.aboveMax', params: { max } };
  return { key: 'runtime.write.outOfRange', params: { min, max } };
}

function convertNumber(
  tag: Tag & { dataType: NumericDataType },
  number: number,
  request: ValueRequest,
  factor: number,
): WriteConversion {
  const rangeFault = findRangeFault(number, request);
  if (rangeFault) return refuseValue(rangeFault);
  const { rawValue, adjustment } = convertToRawValue(number, tag, factor);
  if (adjustment === 'none') return { isAllowed: true, rawValue, value: number, adjustment };

  const isBeyondExactRange =
    NUMERIC_TYPES[tag.dataType].isInteger && Math.abs(rawValue) === Number.MAX_SAFE_INTEGER;
  if (isBeyondExactRange) return refuseValue({ key: 'runtime.write.tooLarge' });
  const value = scaleRawValue(rawValue, tag, factor);
  if (findRangeFault(value, request)) {
    return refuseValue({ key: 'runtime.write.roundedOutOfRange', params: { value } });
  }
  return { isAllowed: true, rawValue, value, adjustment };
}

export function convertWriteValue(
  tag: Tag,
  request: ValueRequest,
  factor: number,
): WriteConversion {
  const { dataType } = tag;
  const { value } = request;
  if (typeof value === 'string') {
    if (dataType === 'String') {
      return { isAllowed: true, rawValue: value, value, adjustment: 'none' };
    }
  } else if (isNumericType(dataType) && Number.isFinite(Number(value))) {
    return convertNumber({ ...tag, dataType }, Number(value), request, factor);
  } else if (dataType === 'Bool' && [0, 1].includes(Number(value))) {
    const rangeFault = findRangeFault(Number(value), request);
    if (rangeFault) return refuseValue(rangeFault);
    const isOn = Boolean(value);
    const rawValue = tag.isInverted ? !isOn : isOn;
    return { isAllowed: true, rawValue, value: isOn, adjustment: 'none' };
  }
  return refuseValue({ key: 'faults.valueDoesNotFit', params: { dataType } });
}
