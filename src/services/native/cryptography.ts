import { bytesToHex } from '@noble/hashes/utils.js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import type { Cryptography } from '@/services/types';

/** The library's defaults. Its combined layout is the nonce, the ciphertext and the tag. */
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const cryptography: Cryptography = {
  createId: randomUUID,
  // The library's `getRandomBytes` is limited to 1,024 bytes, and can use Math.random in debug builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  computeSha256: async (bytes) => {
    // Pass the view, not `bytes.buffer`, which is larger for a subarray. Hermes has no
    // SharedArrayBuffer, the only case that the assertion excludes.
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return bytesToHex(new Uint8Array(hash));
  },

  encrypt: async (key, plaintext) => {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key));
    return sealedData.combined();
  },

  decrypt: async (key, sealed) => {
    const sealedData = AESSealedData.fromCombined(sealed);
    const output = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key));
    // Android returns its whole output buffer, whose size `Cipher.getOutputSize` may overestimate.
    return output.subarray(0, sealed.length - NONCE_BYTE_COUNT - TAG_BYTE_COUNT);
  },
};
