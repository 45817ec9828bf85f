/** The cryptography and device lock adapters. */
import * as Crypto from 'expo-crypto';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { cryptography } from './cryptography';
import { deviceLock } from './device-lock';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async (bytes: Uint8Array) => ({ importedKey: bytes }) },
  AESSealedData: { fromCombined: (bytes: Uint8Array) => ({ combinedBytes: bytes }) },
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  aesDecryptAsync: jest.fn(),
  aesEncryptAsync: jest.fn(),
  digest: jest.fn(),
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

describe('cryptography', () => {
  const library = Crypto as unknown as Record<keyof typeof Crypto, jest.Mock>;
  const key = new Uint8Array(32).fill(1);

  it('fills random bytes from getRandomValues', () => {
    expect(cryptography.getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
  });

  it('formats a digest as zero-padded hexadecimal', async () => {
    library.digest.mockResolvedValue(Uint8Array.of(0, 10, 255).buffer);
    expect(await cryptography.computeSha256(Uint8Array.of(1))).toBe('000aff');
  });

  it('digests only the bytes of a subarray', async () => {
    library.digest.mockResolvedValue(new ArrayBuffer(32));
    await cryptography.computeSha256(Uint8Array.of(1, 2, 3).subarray(1));
    expect(library.digest).toHaveBeenLastCalledWith('SHA-256', Uint8Array.of(2, 3));
  });

  it('encrypts to the combined layout with the default nonce and tag', async () => {
    library.aesEncryptAsync.mockResolvedValue({ combined: async () => Uint8Array.of(9) });
    expect(await cryptography.encrypt(key, Uint8Array.of(1))).toEqual(Uint8Array.of(9));
    expect(library.aesEncryptAsync).toHaveBeenLastCalledWith(Uint8Array.of(1), {
      importedKey: key,
    });
  });

  it('decrypts from the combined layout', async () => {
    const sealed = new Uint8Array(30);
    library.aesDecryptAsync.mockResolvedValue(Uint8Array.of(1, 2));
    await cryptography.decrypt(key, sealed);
    expect(library.aesDecryptAsync).toHaveBeenLastCalledWith(
      { combinedBytes: sealed },
      { importedKey: key },
    );
  });

  it('trims an oversized output buffer to the plaintext length', async () => {
    library.aesDecryptAsync.mockResolvedValue(Uint8Array.of(1, 2, 0, 0));
    expect([...(await cryptography.decrypt(key, new Uint8Array(30)))]).toEqual([1, 2]);
  });
});

describe('deviceLock', () => {
  const PASSCODE_LEVEL = 1;

  beforeEach(() => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(PASSCODE_LEVEL);
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
  });

  it('unlocks on a phone without a screen lock', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);
    expect(await deviceLock.requestUnlock('Show card')).toBe(true);
  });

  it('unlocks after a successful prompt', async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
    expect(await deviceLock.requestUnlock('Show card')).toBe(true);
  });

  it('stays locked after a cancelled prompt', async () => {
    expect(await deviceLock.requestUnlock('Show card')).toBe(false);
  });

  it.each([
    [true, preventScreenCaptureAsync],
    [false, allowScreenCaptureAsync],
  ])('applies isProtected=%s on Android only', async (isProtected, libraryFunction) => {
    await deviceLock.setScreenProtected('card', isProtected);
    expect(jest.mocked(libraryFunction).mock.calls).toEqual(
      Platform.select({ android: [['card']], ios: [] }),
    );
  });

  it('leaves the passcode fallback enabled', async () => {
    await deviceLock.requestUnlock('Show card');
    expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Show card' });
  });
});
