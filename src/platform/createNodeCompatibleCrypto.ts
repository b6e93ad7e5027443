// Cryptography on a module with Node's API: react-native-quick-crypto on a phone.
import type * as NodeCrypto from 'node:crypto';
import { concatBytes } from '../drivers/binary/ByteWriter';
import type { CryptoProvider, SignatureScheme } from '../drivers/opcua/security/cryptoProvider';

const PSS_SALT_LENGTH = 32;

export type NodeCompatibleCrypto = Pick<
  typeof NodeCrypto,
  | 'constants'
  | 'createCipheriv'
  | 'createDecipheriv'
  | 'createHash'
  | 'createHmac'
  | 'createPrivateKey'
  | 'createPublicKey'
  | 'generateKeyPair'
  | 'privateDecrypt'
  | 'publicEncrypt'
  | 'randomBytes'
  | 'sign'
  | 'verify'
>;

interface BlockCipher {
  setAutoPadding(isEnabled: boolean): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

function applyCipher(cipher: BlockCipher, data: Uint8Array): Uint8Array {
  cipher.setAutoPadding(false);
  return concatBytes([cipher.update(data), cipher.final()]);
}

/** Results are copied into plain Uint8Arrays, because slice() of a Buffer does not copy. */
export function createNodeCompatibleCrypto(crypto: NodeCompatibleCrypto): CryptoProvider {
  const { RSA_PKCS1_OAEP_PADDING, RSA_PKCS1_PADDING, RSA_PKCS1_PSS_PADDING } = crypto.constants;
  const oaepOptions = { padding: RSA_PKCS1_OAEP_PADDING };
  const signatureOptions: Record<SignatureScheme, NodeCrypto.SigningOptions> = {
    pkcs1: { padding: RSA_PKCS1_PADDING },
    pss: { padding: RSA_PKCS1_PSS_PADDING, saltLength: PSS_SALT_LENGTH },
  };

  return {
    getRandomBytes: (byteCount) => new Uint8Array(crypto.randomBytes(byteCount)),
    computeSha1: (data) => new Uint8Array(crypto.createHash('sha1').update(data).digest()),
    computeHmacSha256: (key, data) =>
      new Uint8Array(crypto.createHmac('sha256', key).update(data).digest()),
    encryptAesCbc: (key, iv, data) =>
      applyCipher(crypto.createCipheriv(`aes-${key.length * 8}-cbc`, key, iv), data),
    decryptAesCbc: (key, iv, data) =>
      applyCipher(crypto.createDecipheriv(`aes-${key.length * 8}-cbc`, key, iv), data),

    importPublicKey(pem) {
      const key = crypto.createPublicKey(pem);
      return {
        verify: (scheme, data, signature) =>
          crypto.verify('sha256', data, { key, ...signatureOptions[scheme] }, signature),
        encrypt: (oaepHash, block) =>
          new Uint8Array(crypto.publicEncrypt({ key, oaepHash, ...oaepOptions }, block)),
      };
    },

    importPrivateKey(pem) {
      const key = crypto.createPrivateKey(pem);
      return {
        sign: (scheme, data) =>
          new Uint8Array(crypto.sign('sha256', data, { key, ...signatureOptions[scheme] })),
        decrypt: (oaepHash, block) =>
          new Uint8Array(crypto.privateDecrypt({ key, oaepHash, ...oaepOptions }, block)),
      };
    },

    generateRsaKeyPair: (modulusLength) =>
      new Promise((resolve, reject) => {
        // PEM, because quick-crypto returns DER as an ArrayBuffer where Node returns a Buffer.
        const options = {
          modulusLength,
          publicKeyEncoding: { type: 'spki', format: 'pem' },
          privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
        } as const;
        crypto.generateKeyPair('rsa', options, (error, publicKeyPem, privateKeyPem) =>
          error ? reject(error) : resolve({ publicKeyPem, privateKeyPem }),
        );
      }),
  };
}
