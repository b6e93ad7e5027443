// The cryptography that OPC UA needs. Each entry point supplies an implementation.

/** Both use SHA-256. PSS has a 32-byte salt. */
export type SignatureScheme = 'pkcs1' | 'pss';
export type OaepHash = 'sha1' | 'sha256';

export interface RsaPublicKey {
  verify(scheme: SignatureScheme, data: Uint8Array, signature: Uint8Array): boolean;
  /** Encrypts one OAEP block. */
  encrypt(hash: OaepHash, block: Uint8Array): Uint8Array;
}

export interface RsaPrivateKey {
  sign(scheme: SignatureScheme, data: Uint8Array): Uint8Array;
  /** Decrypts one OAEP block. Throws if it is not valid. */
  decrypt(hash: OaepHash, block: Uint8Array): Uint8Array;
}

export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  computeSha1(data: Uint8Array): Uint8Array;
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** No padding: data is whole blocks. The key's length selects AES-128 or AES-256. */
  encryptAesCbc(key: Uint8Array, iv: Uint8Array, data: Uint8Array): Uint8Array;
  decryptAesCbc(key: Uint8Array, iv: Uint8Array, data: Uint8Array): Uint8Array;
  /** Takes a SubjectPublicKeyInfo. */
  importPublicKey(pem: string): RsaPublicKey;
  /** Takes unencrypted PKCS#8 or PKCS#1. Throws if it is neither. */
  importPrivateKey(pem: string): RsaPrivateKey;
  /** Does not block the JavaScript thread. */
  generateRsaKeyPair(bitCount: number): Promise<{ publicKeyPem: string; privateKeyPem: string }>;
}
