// Failures of the checks that show whether a message really came from the server.
import { areBytesEqual } from '../../binary/valueCodec';
import { ConnectionError } from '../../ConnectionError';
import { NONCE_LENGTH } from './securityPolicy';

export function createIntegrityError(message: string, options?: ErrorOptions): ConnectionError {
  return new ConnectionError('protocol', message, { key: 'opcUa.fault.integrity' }, options);
}

/** A short, constant or repeated nonce would make keys predictable or a login replayable. */
export function assertFreshNonce(nonce: Uint8Array, usedNonces: readonly Uint8Array[]): void {
  if (nonce.length < NONCE_LENGTH) {
    throw createIntegrityError(
      `server nonce must have ${NONCE_LENGTH} bytes or more, received ${nonce.length}`,
    );
  }
  if (nonce.every((byte) => byte === 0) || usedNonces.some((used) => areBytesEqual(used, nonce))) {
    throw createIntegrityError('server nonce is zero or was used before');
  }
}
