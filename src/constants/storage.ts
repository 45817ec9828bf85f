/** Files that attachment records refer to. */
export const ATTACHMENTS_DIRECTORY = 'attachments';
/** Files handed to the share sheet. The receiver may read them later, so the next launch removes them. */
export const EXPORTS_DIRECTORY = 'exports';
/** Intermediate files of an import, backup or restore. The next launch removes them. */
export const STAGING_DIRECTORY = 'staging';
