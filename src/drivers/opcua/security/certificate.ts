// The parts of an X.509 certificate that the client and its screens use.
import { id_rsaEncryption, RSAPublicKey } from '@peculiar/asn1-rsa';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  Certificate as AsnCertificate,
  id_ce_subjectAltName,
  SubjectAlternativeName,
  type Name,
  type TBSCertificate,
} from '@peculiar/asn1-x509';
import { ReasonError } from '../../../domain/message';
import { encodeHex } from '../encoding/hex';
import type { CryptoProvider, RsaPrivateKey, RsaPublicKey } from './cryptoProvider';
import { encodePem } from './pem';

export const COMMON_NAME_OID = '2.5.4.3';
const MIN_KEY_BIT_COUNT = 2048;
const MAX_KEY_BIT_COUNT = 4096;
const LONG_SEQUENCE_PREFIX = 0x3082;

export interface Certificate {
  der: Uint8Array;
  /** SHA-1, in upper-case hex. */
  thumbprint: string;
  subject: string;
  issuer: string;
  validFromMs: number;
  validUntilMs: number;
  /** The URI in subjectAltName, or empty. */
  applicationUri: string;
  keyByteCount: number;
  publicKey: RsaPublicKey;
}

/** A certificate with its private key. */
export interface Identity {
  certificate: Certificate;
  privateKey: RsaPrivateKey;
}

/**
 * Servers may send their issuers after their own certificate. One with an RSA key is always a
 * SEQUENCE with a two-byte length.
 */
export function getLeafCertificate(chain: Uint8Array): Uint8Array {
  if (chain.length < 4) return chain;
  const view = new DataView(chain.buffer, chain.byteOffset);
  return view.getUint16(0) === LONG_SEQUENCE_PREFIX
    ? chain.subarray(0, 4 + view.getUint16(2))
    : chain;
}

function getDisplayName(name: Name): string {
  const attributes = Array.from(name, (attributeSet) => Array.from(attributeSet)).flat();
  const commonName = attributes.find(({ type }) => type === COMMON_NAME_OID);
  return (commonName ? [commonName] : attributes).map(({ value }) => value.toString()).join(', ');
}

function getApplicationUri({ extensions }: TBSCertificate): string {
  const extension = extensions?.find(({ extnID }) => extnID === id_ce_subjectAltName);
  if (!extension) return '';
  const names = AsnConvert.parse(extension.extnValue, SubjectAlternativeName);
  return names.find((name) => name.uniformResourceIdentifier)?.uniformResourceIdentifier ?? '';
}

function getKeyByteCount({ subjectPublicKeyInfo }: TBSCertificate): number {
  const { algorithm, subjectPublicKey } = subjectPublicKeyInfo;
  const modulus = new Uint8Array(
    algorithm.algorithm === id_rsaEncryption
      ? AsnConvert.parse(subjectPublicKey, RSAPublicKey).modulus
      : [],
  );
  const byteCount = modulus.length - (modulus[0] === 0 ? 1 : 0);
  if (byteCount * 8 >= MIN_KEY_BIT_COUNT && byteCount * 8 <= MAX_KEY_BIT_COUNT) return byteCount;
  throw new ReasonError(
    `key must be RSA of 2048..4096 bits, received ${algorithm.algorithm} of ${byteCount * 8}`,
    { key: 'certificates.error.unsupportedKey' },
  );
}

/** Parses the first certificate of a DER chain. Throws a ReasonError. */
export function parseCertificate(chain: Uint8Array, crypto: CryptoProvider): Certificate {
  const der = getLeafCertificate(chain).slice();
  try {
    const fields = AsnConvert.parse(der, AsnCertificate).tbsCertificate;
    const publicKeyDer = new Uint8Array(AsnConvert.serialize(fields.subjectPublicKeyInfo));
    return {
      der,
      thumbprint: encodeHex(crypto.computeSha1(der)).toUpperCase(),
      subject: getDisplayName(fields.subject),
      issuer: getDisplayName(fields.issuer),
      validFromMs: fields.validity.notBefore.getTime().getTime(),
      validUntilMs: fields.validity.notAfter.getTime().getTime(),
      applicationUri: getApplicationUri(fields),
      keyByteCount: getKeyByteCount(fields),
      publicKey: crypto.importPublicKey(encodePem('PUBLIC KEY', publicKeyDer)),
    };
  } catch (cause) {
    if (cause instanceof ReasonError) throw cause;
    const reason = { key: 'certificates.error.notCertificate' } as const;
    throw new ReasonError(`${der.length} bytes are not an X.509 certificate`, reason, { cause });
  }
}
