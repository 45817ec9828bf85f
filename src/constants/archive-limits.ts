const MEBIBYTE = 1024 * 1024;

/** Just under 4 GiB: the largest size that a zip file can have without the ZIP64 extension. */
export const MAX_ARCHIVE_BYTES = 0xffff_fffe;
export const MAX_ARCHIVE_MEMBER_COUNT = 60_000;
/** Applies to the manifest and to the zip's central directory, which both grow with the members. */
export const MAX_ARCHIVE_INDEX_BYTES = 20 * MEBIBYTE;
export const MAX_TRANSFER_DATA_BYTES = 100 * MEBIBYTE;
export const MAX_BACKUP_DATABASE_BYTES = 500 * MEBIBYTE;
