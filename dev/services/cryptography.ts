import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import type { Cryptography } from '@/services/types';

const NONCE_BYTE_COUNT = 12;

const getRandomBytes = (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount));

function importKey(key: Uint8Array) {
  return crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

export const cryptography: Cryptography = {
  createId: () => crypto.randomUUID(),
  getRandomBytes,
  computeSha256: async (bytes) =>
    bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice()))),
  async encrypt(key, plaintext) {
    const algorithm = { name: 'AES-GCM', iv: getRandomBytes(NONCE_BYTE_COUNT) };
    const result = await crypto.subtle.encrypt(algorithm, await importKey(key), plaintext.slice());
    return concatBytes(algorithm.iv, new Uint8Array(result));
  },
  async decrypt(key, sealed) {
    const algorithm = { name: 'AES-GCM', iv: sealed.slice(0, NONCE_BYTE_COUNT) };
    const ciphertext = sealed.slice(NONCE_BYTE_COUNT);
    return new Uint8Array(await crypto.subtle.decrypt(algorithm, await importKey(key), ciphertext));
  },
};
