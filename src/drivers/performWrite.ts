// Gives every write its outcome, also when the connection fails in the middle of it.
import { fitsDataType, isNumericType, type DataType } from '../domain/dataType';
import { ReasonError } from '../domain/message';
import { ConnectionError } from './ConnectionError';
import type { RawValue, WriteOptions, WriteOutcome } from './driver';

/**
 * Runs write, which passes the given options to the RequestQueue. A failure is Refused only while
 * nothing has reached the socket; after that, the device may have acted.
 */
export async function performWrite(
  options: WriteOptions | undefined,
  write: (trackedOptions: WriteOptions) => Promise<WriteOutcome>,
): Promise<WriteOutcome> {
  let wasSent = false;
  const onSent = (): void => {
    wasSent = true;
    options?.onSent?.();
  };
  try {
    return await write({ ...options, onSent });
  } catch (error) {
    if (wasSent) return { result: 'Unconfirmed', reason: { key: 'faults.notConfirmed' } };
    const hasOwnReason = error instanceof ReasonError && !(error instanceof ConnectionError);
    return {
      result: 'Refused',
      reason: hasOwnReason ? error.reason : { key: 'faults.notConnected' },
    };
  }
}

/** Throws a ReasonError, which performWrite turns into Refused, unless dataType holds value. */
export function assertValueFits(value: RawValue, dataType: DataType): void {
  const isFitting = isNumericType(dataType)
    ? typeof value === 'number' && fitsDataType(value, dataType)
    : typeof value === (dataType === 'Bool' ? 'boolean' : 'string');
  if (isFitting) return;
  throw new ReasonError(`value ${String(value)} does not fit dataType ${dataType}`, {
    key: 'faults.valueDoesNotFit',
    params: { dataType },
  });
}
