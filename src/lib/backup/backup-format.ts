/** The schemas of a backup file, version 1. */
import { z } from 'zod';

import { BACKUP_FORMAT } from '../archive/archive-kind';
import { listedMemberSchema } from '../archive/manifest';

export const BACKUP_DATABASE_NAME = 'database.sqlite';

/** The upper bounds keep a file from demanding more than 128 MB of memory or minutes of work. */
const encryptionSchema = z.object({
  cipher: z.literal('AES-256-GCM'),
  kdf: z.literal('scrypt'),
  N: z.literal([2 ** 14, 2 ** 15, 2 ** 16, 2 ** 17]),
  r: z.literal(8),
  p: z.int().min(1).max(4),
  salt: z.string().regex(/^[0-9a-f]{32}$/),
});

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.literal(1),
  encryption: encryptionSchema.nullable(),
});

export const backupManifestSchema = z.object({
  createdAt: z.iso.datetime(),
  appVersion: z.string(),
  members: z.array(listedMemberSchema),
});

export type BackupEncryption = z.infer<typeof encryptionSchema>;
export type BackupManifest = z.infer<typeof backupManifestSchema>;

/** What a logbook holds, on the phone or in a backup. */
export interface LogbookSummary {
  coachCount: number;
  serviceItemCount: number;
  entryCount: number;
  attachmentCount: number;
  attachmentBytes: number;
  walletItemCount: number;
  /** The wallet items of kind Card. */
  cardCount: number;
  contactCount: number;
}

/** Every other record belongs to a coach, a wallet item or a contact. */
export function hasRecords(summary: LogbookSummary): boolean {
  return summary.coachCount + summary.walletItemCount + summary.contactCount > 0;
}
