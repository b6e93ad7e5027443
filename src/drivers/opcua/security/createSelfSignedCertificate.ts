// Builds the self-signed certificate with which an OPC UA client identifies itself.
import { id_sha256WithRSAEncryption } from '@peculiar/asn1-rsa';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { COMMON_NAME_OID } from './certificate';
import type { CryptoProvider } from './cryptoProvider';
import { decodePem } from './pem';

const DAY_MS = 86_400_000;
// A PLC's clock is often far behind, and a renewal means trusting the app again on every server.
const BACKDATE_MS = 365 * DAY_MS;
const LIFETIME_MS = 20 * 365 * DAY_MS;

export interface CertificateOptions {
  commonName: string;
  applicationUri: string;
  wallMs: number;
  keyBitCount?: number;
}

export interface EncodedIdentity {
  certificateDer: Uint8Array;
  privateKeyPem: string;
}

function toArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

function createExtension(extnID: string, value: object, critical = false): x509.Extension {
  const extnValue = new OctetString(AsnConvert.serialize(value));
  return new x509.Extension({ extnID, critical, extnValue });
}

function createExtensions(applicationUri: string, keyId: Uint8Array): x509.Extensions {
  const { digitalSignature, nonRepudiation, keyEncipherment, dataEncipherment, keyCertSign } =
    x509.KeyUsageFlags;
  const usage =
    digitalSignature | nonRepudiation | keyEncipherment | dataEncipherment | keyCertSign;
  const uri = new x509.GeneralName({ uniformResourceIdentifier: applicationUri });
  const purposes = [x509.id_kp_clientAuth, x509.id_kp_serverAuth];
  const keyIdentifier = new x509.KeyIdentifier(keyId);
  return new x509.Extensions([
    createExtension(x509.id_ce_basicConstraints, new x509.BasicConstraints({ cA: false }), true),
    createExtension(x509.id_ce_keyUsage, new x509.KeyUsage(usage), true),
    createExtension(x509.id_ce_extKeyUsage, new x509.ExtendedKeyUsage(purposes)),
    createExtension(x509.id_ce_subjectAltName, new x509.SubjectAlternativeName([uri])),
    createExtension(x509.id_ce_subjectKeyIdentifier, new x509.SubjectKeyIdentifier(keyId)),
    createExtension(
      x509.id_ce_authorityKeyIdentifier,
      new x509.AuthorityKeyIdentifier({ keyIdentifier }),
    ),
  ]);
}

export async function createSelfSignedCertificate(
  crypto: CryptoProvider,
  { commonName, applicationUri, wallMs, keyBitCount = 2048 }: CertificateOptions,
): Promise<EncodedIdentity> {
  const { publicKeyPem, privateKeyPem } = await crypto.generateRsaKeyPair(keyBitCount);
  const publicKeyDer = decodePem('PUBLIC KEY', publicKeyPem);
  if (!publicKeyDer) throw new Error('publicKeyPem is not a SubjectPublicKeyInfo');
  const subjectPublicKeyInfo = AsnConvert.parse(publicKeyDer, x509.SubjectPublicKeyInfo);
  const keyId = crypto.computeSha1(new Uint8Array(subjectPublicKeyInfo.subjectPublicKey));

  const value = new x509.AttributeValue({ utf8String: commonName });
  const attribute = new x509.AttributeTypeAndValue({ type: COMMON_NAME_OID, value });
  const name = new x509.Name([new x509.RelativeDistinguishedName([attribute])]);
  // The package's ready-made sha256WithRSAEncryption carries the OID of SHA-512/256.
  const algorithm = new x509.AlgorithmIdentifier({
    algorithm: id_sha256WithRSAEncryption,
    parameters: null,
  });
  // X.509 times have no fraction of a second.
  const nowMs = wallMs - (wallMs % 1000);
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    // The first byte keeps the number positive and its encoding minimal.
    serialNumber: Uint8Array.of(0x01, ...crypto.getRandomBytes(15)).buffer,
    signature: algorithm,
    issuer: name,
    subject: name,
    validity: new x509.Validity({
      notBefore: new Date(nowMs - BACKDATE_MS),
      notAfter: new Date(nowMs + LIFETIME_MS),
    }),
    subjectPublicKeyInfo,
    extensions: createExtensions(applicationUri, keyId),
  });

  const signedBytes = new Uint8Array(AsnConvert.serialize(tbsCertificate));
  const certificate = new x509.Certificate({
    tbsCertificate,
    signatureAlgorithm: algorithm,
    signatureValue: toArrayBuffer(
      crypto.importPrivateKey(privateKeyPem).sign('pkcs1', signedBytes),
    ),
  });
  return { certificateDer: new Uint8Array(AsnConvert.serialize(certificate)), privateKeyPem };
}
