// Cryptography for the browser preview. Web Crypto is asynchronous and always pads AES-CBC, so it
// supplies only random bytes and key generation, and node-forge does the rest.
import forge from 'node-forge';
import { decodeLatin1 } from '../src/drivers/binary/valueCodec';
import type { CryptoProvider, OaepHash } from '../src/drivers/opcua/security/cryptoProvider';
import { encodePem } from '../src/drivers/opcua/security/pem';

function toBytes(binaryText: string): Uint8Array {
  return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
}

function hashSha256(data: Uint8Array): forge.md.MessageDigest {
  return forge.md.sha256.create().update(decodeLatin1(data));
}

function createPss(): forge.pss.PSS {
  const mgf = forge.mgf.mgf1.create(forge.md.sha256.create());
  return forge.pss.create({ md: forge.md.sha256.create(), mgf, saltLength: 32 });
}

function createOaepOptions(hash: OaepHash): object {
  return { md: forge.md[hash].create(), mgf1: { md: forge.md[hash].create() } };
}

/** Does not call finish(), which would add or remove padding. */
function applyCipher(cipher: forge.cipher.BlockCipher, iv: Uint8Array, data: Uint8Array): string {
  cipher.start({ iv: decodeLatin1(iv) });
  cipher.update(forge.util.createBuffer(decodeLatin1(data)));
  return cipher.output.getBytes();
}

export const browserCrypto: CryptoProvider = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  computeSha1: (data) =>
    toBytes(forge.md.sha1.create().update(decodeLatin1(data)).digest().getBytes()),

  computeHmacSha256(key, data) {
    const hmac = forge.hmac.create();
    hmac.start('sha256', decodeLatin1(key));
    hmac.update(decodeLatin1(data));
    return toBytes(hmac.digest().getBytes());
  },

  encryptAesCbc: (key, iv, data) =>
    toBytes(applyCipher(forge.cipher.createCipher('AES-CBC', decodeLatin1(key)), iv, data)),
  decryptAesCbc: (key, iv, data) =>
    toBytes(applyCipher(forge.cipher.createDecipher('AES-CBC', decodeLatin1(key)), iv, data)),

  importPublicKey(pem) {
    const key = forge.pki.publicKeyFromPem(pem);
    return {
      verify(scheme, data, signature) {
        const digest = hashSha256(data).digest().getBytes();
        try {
          return key.verify(
            digest,
            decodeLatin1(signature),
            scheme === 'pss' ? createPss() : undefined,
          );
        } catch {
          // node-forge throws for a signature with malformed padding.
          return false;
        }
      },
      encrypt: (hash, block) =>
        toBytes(key.encrypt(decodeLatin1(block), 'RSA-OAEP', createOaepOptions(hash))),
    };
  },

  importPrivateKey(pem) {
    const key = forge.pki.privateKeyFromPem(pem);
    return {
      sign: (scheme, data) =>
        toBytes(key.sign(hashSha256(data), scheme === 'pss' ? createPss() : undefined)),
      decrypt: (hash, block) =>
        toBytes(key.decrypt(decodeLatin1(block), 'RSA-OAEP', createOaepOptions(hash))),
    };
  },

  async generateRsaKeyPair(modulusLength) {
    const publicExponent = Uint8Array.of(1, 0, 1);
    const algorithm = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256', modulusLength, publicExponent };
    const { publicKey, privateKey } = await crypto.subtle.generateKey(algorithm, true, ['sign']);
    const publicKeyDer = new Uint8Array(await crypto.subtle.exportKey('spki', publicKey));
    const privateKeyDer = new Uint8Array(await crypto.subtle.exportKey('pkcs8', privateKey));
    return {
      publicKeyPem: encodePem('PUBLIC KEY', publicKeyDer),
      privateKeyPem: encodePem('PRIVATE KEY', privateKeyDer),
    };
  },
};
