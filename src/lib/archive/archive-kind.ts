import { z } from 'zod';

import { MAX_ARCHIVE_INDEX_BYTES } from '@/constants/archive-limits';

import { ArchiveError } from './archive-error';
import { HEADER_NAME, MANIFEST_NAME, parseJson } from './manifest';
import type { ZipReader } from './zip-reader';

export const TRANSFER_FORMAT = 'coachmile-transfer';
export const BACKUP_FORMAT = 'coachmile-backup';

type ArchiveKind = 'transfer' | 'backup';

const ARCHIVE_KINDS = {
  transfer: {
    formatMemberName: MANIFEST_NAME,
    formatSchema: z.object({ format: z.literal(TRANSFER_FORMAT) }),
    userTitle: 'This is a transfer file',
    userMessage: 'It holds one coach, not a full backup. Open it with "Import coach" instead.',
  },
  backup: {
    formatMemberName: HEADER_NAME,
    formatSchema: z.object({ format: z.literal(BACKUP_FORMAT) }),
    userTitle: 'This is a backup',
    userMessage:
      'It holds a whole logbook, not one coach. Open it with "Restore a backup" instead.',
  },
};

/** Refuses an archive of the other kind with a message that says which kind it is. */
export async function assertArchiveKind(zip: ZipReader, expectedKind: ArchiveKind): Promise<void> {
  const kind = zip.entries.has(HEADER_NAME) ? 'backup' : 'transfer';
  if (kind === expectedKind) return;

  const { formatMemberName, formatSchema, userTitle, userMessage } = ARCHIVE_KINDS[kind];
  // An unrelated zip file is reported as unreadable here.
  const bytes = await zip.readCheckedMember(formatMemberName, MAX_ARCHIVE_INDEX_BYTES);
  parseJson<unknown>(formatSchema, bytes, formatMemberName);
  throw new ArchiveError(`Archive kind=${kind}, expected ${expectedKind}`, userTitle, userMessage);
}
