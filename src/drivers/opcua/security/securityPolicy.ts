// The algorithms of each security policy.
import type { SecurityPolicyName } from '../../../domain/params/opcUaParams';
import { concatBytes } from '../../binary/ByteWriter';
import type { Certificate } from './certificate';
import type { CryptoProvider, OaepHash, SignatureScheme } from './cryptoProvider';

export const NONCE_LENGTH = 32;
export const AES_BLOCK_LENGTH = 16;
export const HMAC_LENGTH = 32;

const POLICY_URI_PREFIX = 'http://opcfoundation.org/UA/SecurityPolicy#';

export interface SecurityPolicy {
  name: Exclude<SecurityPolicyName, 'None'>;
  signatureScheme: SignatureScheme;
  signatureAlgorithmUri: string;
  oaepHash: OaepHash;
  oaepOverhead: number;
  encryptionAlgorithmUri: string;
  aesKeyLength: number;
}

const PKCS1_ALGORITHMS = {
  signatureScheme: 'pkcs1',
  signatureAlgorithmUri: 'http://www.w3.org/2001/04/xmldsig-more#rsa-sha256',
  oaepHash: 'sha1',
  oaepOverhead: 42,
  encryptionAlgorithmUri: 'http://www.w3.org/2001/04/xmlenc#rsa-oaep',
} as const;

/** The strongest first. */
export const SECURITY_POLICIES: readonly SecurityPolicy[] = [
  {
    name: 'Aes256_Sha256_RsaPss',
    signatureScheme: 'pss',
    signatureAlgorithmUri: 'http://opcfoundation.org/UA/security/rsa-pss-sha2-256',
    oaepHash: 'sha256',
    oaepOverhead: 66,
    encryptionAlgorithmUri: 'http://opcfoundation.org/UA/security/rsa-oaep-sha2-256',
    aesKeyLength: 32,
  },
  { name: 'Basic256Sha256', ...PKCS1_ALGORITHMS, aesKeyLength: 32 },
  { name: 'Aes128_Sha256_RsaOaep', ...PKCS1_ALGORITHMS, aesKeyLength: 16 },
];

/** Returns undefined for None and for a policy that is not supported. */
export function findSecurityPolicy(name: string): SecurityPolicy | undefined {
  return SECURITY_POLICIES.find((policy) => policy.name === name);
}

export function getPolicyUri(name: SecurityPolicyName): string {
  return POLICY_URI_PREFIX + name;
}

export function getPolicyName(uri: string): string {
  return uri.startsWith(POLICY_URI_PREFIX) ? uri.slice(POLICY_URI_PREFIX.length) : uri;
}

export function mapBlocks(
  data: Uint8Array,
  blockLength: number,
  transform: (block: Uint8Array) => Uint8Array,
): Uint8Array {
  const blocks: Uint8Array[] = [];
  for (let offset = 0; offset < data.length; offset += blockLength) {
    blocks.push(transform(data.subarray(offset, offset + blockLength)));
  }
  return concatBytes(blocks);
}

export function encryptForReceiver(
  policy: SecurityPolicy,
  receiver: Certificate,
  data: Uint8Array,
): Uint8Array {
  return mapBlocks(data, receiver.keyByteCount - policy.oaepOverhead, (block) =>
    receiver.publicKey.encrypt(policy.oaepHash, block),
  );
}

export interface SymmetricKeys {
  signingKey: Uint8Array;
  encryptionKey: Uint8Array;
  iv: Uint8Array;
}

/** The keys with which the sender protects its chunks, by P_SHA256 of TLS 1.2. */
export function deriveKeys(
  crypto: CryptoProvider,
  policy: SecurityPolicy,
  { senderNonce, receiverNonce }: { senderNonce: Uint8Array; receiverNonce: Uint8Array },
): SymmetricKeys {
  const ivOffset = HMAC_LENGTH + policy.aesKeyLength;
  let stream: Uint8Array = new Uint8Array(0);
  let chainValue = senderNonce;
  while (stream.length < ivOffset + AES_BLOCK_LENGTH) {
    chainValue = crypto.computeHmacSha256(receiverNonce, chainValue);
    const block = crypto.computeHmacSha256(receiverNonce, concatBytes([chainValue, senderNonce]));
    stream = concatBytes([stream, block]);
  }
  return {
    signingKey: stream.slice(0, HMAC_LENGTH),
    encryptionKey: stream.slice(HMAC_LENGTH, ivOffset),
    iv: stream.slice(ivOffset, ivOffset + AES_BLOCK_LENGTH),
  };
}
