export type AttachmentParentType = 'entry' | 'wallet' | 'contact' | 'coach';

export interface AttachmentParent {
  parentType: AttachmentParentType;
  parentId: string;
}

/** A stored file that a form holds. It becomes an `Attachment` when its parent is saved. */
export interface AttachmentDraft {
  id: string;
  /** Relative to the document directory, under a generated name. */
  filePath: string;
  mime: string;
  /** The name that the owner sees. It is never used as a storage path. */
  fileName: string;
  sizeBytes: number;
  /** Null until recognition has run, and `''` when it found no text. */
  ocrText: string | null;
  /** The side of a wallet card. Null for other parents. */
  side: 'front' | 'back' | null;
  /** ISO 8601 instant. */
  addedAt: string;
}

export interface Attachment extends AttachmentDraft, AttachmentParent {}

export function isImage(file: Pick<AttachmentDraft, 'mime'>): boolean {
  return file.mime.startsWith('image/');
}
