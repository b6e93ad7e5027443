// Pads, signs and encrypts a chunk, and the reverse. No I/O and no state.
import { concatBytes } from '../../binary/ByteWriter';
import { areBytesEqual } from '../../binary/valueCodec';
import type { Certificate, Identity } from '../security/certificate';
import type { CryptoProvider } from '../security/cryptoProvider';
import { createIntegrityError } from '../security/integrity';
import {
  AES_BLOCK_LENGTH,
  encryptForReceiver,
  HMAC_LENGTH,
  mapBlocks,
  type SecurityPolicy,
  type SymmetricKeys,
} from '../security/securityPolicy';
import { setFrameLength } from '../transport/UaConnection';

const MAX_BLOCK_LENGTH_WITH_SHORT_PADDING = 256;

interface BlockCipher {
  plainBlockLength: number;
  cipherBlockLength: number;
  transform(data: Uint8Array): Uint8Array;
}

export interface OutboundProtection {
  signatureLength: number;
  sign(data: Uint8Array): Uint8Array;
  cipher?: BlockCipher;
}

export interface InboundProtection {
  signatureLength: number;
  verify(data: Uint8Array, signature: Uint8Array): boolean;
  cipher?: BlockCipher;
}

export interface Protection {
  outbound: OutboundProtection;
  inbound: InboundProtection;
}

export const NO_PROTECTION: Protection = {
  outbound: { signatureLength: 0, sign: () => new Uint8Array(0) },
  inbound: { signatureLength: 0, verify: () => true },
};

/** For OpenSecureChannel, which is encrypted also in Sign mode. */
export function createAsymmetricProtection(
  policy: SecurityPolicy,
  own: Identity,
  peer: Certificate,
): Protection {
  const ownKeyLength = own.certificate.keyByteCount;
  return {
    outbound: {
      signatureLength: ownKeyLength,
      sign: (data) => own.privateKey.sign(policy.signatureScheme, data),
      cipher: {
        plainBlockLength: peer.keyByteCount - policy.oaepOverhead,
        cipherBlockLength: peer.keyByteCount,
        transform: (data) => encryptForReceiver(policy, peer, data),
      },
    },
    inbound: {
      signatureLength: peer.keyByteCount,
      verify: (data, signature) => peer.publicKey.verify(policy.signatureScheme, data, signature),
      cipher: {
        plainBlockLength: ownKeyLength - policy.oaepOverhead,
        cipherBlockLength: ownKeyLength,
        transform: (data) =>
          mapBlocks(data, ownKeyLength, (block) => own.privateKey.decrypt(policy.oaepHash, block)),
      },
    },
  };
}

export function createSymmetricProtection(
  crypto: CryptoProvider,
  { own, peer }: { own: SymmetricKeys; peer: SymmetricKeys },
  isEncrypted: boolean,
): Protection {
  const createCipher = (transform: BlockCipher['transform']): BlockCipher | undefined =>
    isEncrypted
      ? { plainBlockLength: AES_BLOCK_LENGTH, cipherBlockLength: AES_BLOCK_LENGTH, transform }
      : undefined;
  return {
    outbound: {
      signatureLength: HMAC_LENGTH,
      sign: (data) => crypto.computeHmacSha256(own.signingKey, data),
      cipher: createCipher((data) => crypto.encryptAesCbc(own.encryptionKey, own.iv, data)),
    },
    inbound: {
      signatureLength: HMAC_LENGTH,
      verify: (data, signature) =>
        areBytesEqual(crypto.computeHmacSha256(peer.signingKey, data), signature),
      cipher: createCipher((data) => crypto.decryptAesCbc(peer.encryptionKey, peer.iv, data)),
    },
  };
}

/** With a key above 2048 bits the padding can exceed 255 bytes, so its size takes two bytes. */
function getPaddingSizeLength({ cipherBlockLength }: BlockCipher): number {
  return cipherBlockLength > MAX_BLOCK_LENGTH_WITH_SHORT_PADDING ? 2 : 1;
}

export function createPadding(payloadLength: number, protection: OutboundProtection): Uint8Array {
  const { cipher, signatureLength } = protection;
  if (!cipher) return new Uint8Array(0);
  const sizeLength = getPaddingSizeLength(cipher);
  const remainder = (payloadLength + sizeLength + signatureLength) % cipher.plainBlockLength;
  const size = remainder === 0 ? 0 : cipher.plainBlockLength - remainder;
  const padding = new Uint8Array(size + sizeLength).fill(size & 0xff);
  if (sizeLength === 2) padding[size + 1] = size >> 8;
  return padding;
}

/** The longest payload whose protected form fits availableLength. */
export function getMaxPayloadLength(
  availableLength: number,
  { cipher, signatureLength }: OutboundProtection,
): number {
  if (!cipher) return availableLength - signatureLength;
  const blockCount = Math.floor(availableLength / cipher.cipherBlockLength);
  return blockCount * cipher.plainBlockLength - signatureLength - getPaddingSizeLength(cipher);
}

/** The payload starts at the sequence number. The header is signed but not encrypted. */
export function protectChunk(
  header: Uint8Array,
  payload: Uint8Array,
  protection: OutboundProtection,
): Uint8Array {
  const { cipher, signatureLength } = protection;
  const signedBytes = concatBytes([header, payload, createPadding(payload.length, protection)]);
  const plainLength = signedBytes.length - header.length + signatureLength;
  const protectedLength = cipher
    ? (plainLength / cipher.plainBlockLength) * cipher.cipherBlockLength
    : plainLength;
  setFrameLength(signedBytes, header.length + protectedLength);
  const chunk = concatBytes([signedBytes, protection.sign(signedBytes)]);
  if (!cipher) return chunk;
  const encryptedBytes = cipher.transform(chunk.subarray(header.length));
  return concatBytes([chunk.subarray(0, header.length), encryptedBytes]);
}

function decryptChunk(frame: Uint8Array, headerLength: number, cipher: BlockCipher): Uint8Array {
  try {
    const plainBytes = cipher.transform(frame.subarray(headerLength));
    return concatBytes([frame.subarray(0, headerLength), plainBytes]);
  } catch (cause) {
    throw createIntegrityError(`decryption of a ${frame.length}-byte chunk failed`, { cause });
  }
}

function removePadding(paddedPayload: Uint8Array, cipher: BlockCipher): Uint8Array {
  const sizeLength = getPaddingSizeLength(cipher);
  const [lowByte = 0, highByte = 0] = paddedPayload.subarray(-sizeLength);
  const paddingLength = (highByte << 8) + lowByte + sizeLength;
  if (paddingLength > paddedPayload.length) {
    throw createIntegrityError(`padding of ${paddingLength} bytes exceeds the chunk`);
  }
  return paddedPayload.subarray(0, -paddingLength);
}

/** Returns the payload. Nothing in it is interpreted before the signature has been verified. */
export function unprotectChunk(
  frame: Uint8Array,
  headerLength: number,
  { cipher, signatureLength, verify }: InboundProtection,
): Uint8Array {
  const chunk = cipher ? decryptChunk(frame, headerLength, cipher) : frame;
  const signatureOffset = chunk.length - signatureLength;
  if (
    signatureOffset < headerLength ||
    !verify(chunk.subarray(0, signatureOffset), chunk.subarray(signatureOffset))
  ) {
    throw createIntegrityError(`signature of a ${frame.length}-byte chunk is not valid`);
  }
  const payload = chunk.subarray(headerLength, signatureOffset);
  return cipher ? removePadding(payload, cipher) : payload;
}
