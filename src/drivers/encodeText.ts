// The characters of a string write, checked before anything is sent.
import { ReasonError } from '../domain/message';
import { encodeLatin1 } from './binary/valueCodec';

/** Each catalog words the refusals in the terms of its devices. */
const REFUSAL_KEYS = {
  ethernetIp: { length: 'ethernetIp.textTooLong', characters: 'ethernetIp.textNotLatin1' },
  modbus: { length: 'modbus.textTooLong', characters: 'modbus.textCharacters' },
  s7: { length: 's7.textTooLong', characters: 's7.textCharacters' },
} as const;

/** Throws a ReasonError if the device's string cannot hold text. */
export function encodeText(
  text: string,
  maxLength: number,
  catalog: keyof typeof REFUSAL_KEYS,
): Uint8Array {
  const keys = REFUSAL_KEYS[catalog];
  const characters = encodeLatin1(text);
  if (!characters) {
    throw new ReasonError('text has a character outside Latin-1', { key: keys.characters });
  }
  if (characters.length > maxLength) {
    throw new ReasonError(`text length must be in 0..${maxLength}, received ${text.length}`, {
      key: keys.length,
      params: { maxLength },
    });
  }
  return characters;
}
