import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { LongTask } from '../tasks/long-task';
import { UserFacingError } from '../user-facing-error';
import type { BackupEncryption } from './backup-format';

export const MIN_PASSWORD_LENGTH = 8;
export const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

/**
 * 16 MB of memory, the cost that the scrypt paper gives for interactive use. Hermes interprets the
 * derivation, which then takes seconds. A backup stores its parameters, so they can be raised.
 */
const SCRYPT_COST = { N: 2 ** 14, r: 8, p: 1 } as const;

export class PasswordError extends UserFacingError {
  constructor(reason: 'missing' | 'incorrect') {
    super(
      `Backup is encrypted and password is ${reason}`,
      "That password doesn't open this backup.",
    );
    this.name = 'PasswordError';
  }
}

/** The output is the password, or null for a backup without one. */
export const backupPasswordFormSchema = z
  .object({ isProtected: z.boolean(), password: z.string(), repeatedPassword: z.string() })
  .refine((form) => !form.isProtected || form.password.length >= MIN_PASSWORD_LENGTH, {
    path: ['password'],
    error: `Use ${MIN_PASSWORD_LENGTH} characters or more`,
  })
  .refine((form) => !form.isProtected || form.repeatedPassword === form.password, {
    path: ['repeatedPassword'],
    error: "The passwords don't match",
  })
  .transform((form) => ({ password: form.isProtected ? form.password : null }));

export function createEncryption(salt: Uint8Array): BackupEncryption {
  return { cipher: 'AES-256-GCM', kdf: 'scrypt', ...SCRYPT_COST, salt: bytesToHex(salt) };
}

export function deriveBackupKey(
  password: string,
  { N, r, p, salt }: BackupEncryption,
  task: LongTask,
): Promise<Uint8Array> {
  // Keyboards differ in how they compose an accented letter, and the key must not.
  return scryptAsync(password.normalize('NFKC'), hexToBytes(salt), {
    N,
    r,
    p,
    dkLen: KEY_BYTE_COUNT,
    // The library waits for a timer after each slice, which takes up to a frame on a phone.
    asyncTick: 64,
    onProgress: task.setProgress,
  });
}
