// The PEM text form of certificates and keys.
import { fromByteArray, toByteArray } from 'base64-js';

export function encodePem(label: string, der: Uint8Array): string {
  const lines = fromByteArray(der).match(/.{1,64}/g) ?? [];
  return [`-----BEGIN ${label}-----`, ...lines, `-----END ${label}-----`, ''].join('\n');
}

/** Returns the first block with that label, or null if there is no well-formed one. */
export function decodePem(label: string, text: string): Uint8Array | null {
  const block = new RegExp(`-----BEGIN ${label}-----([A-Za-z0-9+/=\\s]+)-----END`).exec(text);
  const base64 = block?.[1]?.replace(/\s/g, '');
  return base64 && base64.length % 4 === 0 ? toByteArray(base64) : null;
}
