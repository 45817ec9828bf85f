import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_MEMBER_COUNT } from '@/constants/archive-limits';

import { UserFacingError } from '../user-facing-error';

/** An expected failure of a transfer or backup. The screen shows `userTitle` above `userMessage`. */
export class ArchiveError extends UserFacingError {
  readonly userTitle: string;

  constructor(message: string, userTitle: string, userMessage: string, options?: ErrorOptions) {
    super(message, userMessage, options);
    this.name = 'ArchiveError';
    this.userTitle = userTitle;
  }
}

export function createUnreadableError(message: string, cause?: unknown): ArchiveError {
  return new ArchiveError(
    message,
    "This file can't be read",
    'It may be damaged, incomplete or made by a newer version of Coachmile. Nothing was changed.',
    { cause },
  );
}

/** Throws an unreadable-file error with the technical `message` unless `condition` holds. */
export function assertReadable(condition: unknown, message: string): asserts condition {
  if (!condition) throw createUnreadableError(message);
}

function createLimitError(message: string, userMessage: string): ArchiveError {
  return new ArchiveError(message, 'Too large for one file', userMessage);
}

export function assertArchiveLimits(sizeBytes: number, memberCount: number): void {
  if (sizeBytes > MAX_ARCHIVE_BYTES) {
    throw createLimitError(
      `Archive sizeBytes=${sizeBytes} exceeds MAX_ARCHIVE_BYTES=${MAX_ARCHIVE_BYTES}`,
      'A transfer or backup can be 4 GB at most.',
    );
  }
  if (memberCount > MAX_ARCHIVE_MEMBER_COUNT) {
    throw createLimitError(
      `Archive memberCount=${memberCount} exceeds MAX_ARCHIVE_MEMBER_COUNT=${MAX_ARCHIVE_MEMBER_COUNT}`,
      'A transfer or backup can hold 60,000 files at most.',
    );
  }
}

/** `userSubject` starts the sentence that names the limit, such as "An attachment". */
export function assertMemberSize(
  { name, sizeBytes }: { name: string; sizeBytes: number },
  maxBytes: number,
  userSubject: string,
): void {
  if (sizeBytes <= maxBytes) return;
  throw createLimitError(
    `Member name=${name} sizeBytes=${sizeBytes} exceeds maxBytes=${maxBytes}`,
    `${userSubject} can be ${maxBytes / 2 ** 20} MB at most.`,
  );
}
