// The characters of a string write, checked before anything is sent.
import { ReasonError } from '../../domain/message';
import { encodeLatin1 } from '../binary/valueCodec';

/** Throws a ReasonError if the PLC's string cannot hold text. */
export function encodeText(text: string, maxLength: number): Uint8Array {
  const characters = encodeLatin1(text);
  if (!characters) {
    throw new ReasonError('text has a character outside Latin-1', {
      key: 'ethernetIp.textNotLatin1',
    });
  }
  if (characters.length > maxLength) {
    throw new ReasonError(`text length must be in 0..${maxLength}, received ${text.length}`, {
      key: 'ethernetIp.textTooLong',
      params: { maxLength },
    });
  }
  return characters;
}
