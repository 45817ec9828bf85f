import crypto from 'node:crypto';

import type { Cryptography } from '@/services/types';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export function createNodeCryptography(): Cryptography {
  return {
    createId: () => crypto.randomUUID(),
    getRandomBytes: (byteCount) => new Uint8Array(crypto.randomBytes(byteCount)),
    computeSha256: async (bytes) => crypto.createHash('sha256').update(bytes).digest('hex'),
    encrypt: async (key, plaintext) => {
      const nonce = crypto.randomBytes(NONCE_BYTE_COUNT);
      const cipher = crypto.createCipheriv('aes-256-gcm', key, nonce);
      const ciphertext = cipher.update(plaintext);
      return new Uint8Array(
        Buffer.concat([nonce, ciphertext, cipher.final(), cipher.getAuthTag()]),
      );
    },
    decrypt: async (key, sealed) => {
      const nonce = sealed.subarray(0, NONCE_BYTE_COUNT);
      const decipher = crypto.createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAuthTag(sealed.subarray(-TAG_BYTE_COUNT));
      const plaintext = decipher.update(sealed.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
      decipher.final();
      return new Uint8Array(plaintext);
    },
  };
}
