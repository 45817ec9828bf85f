import { ATTACHMENTS_DIRECTORY } from '@/constants/storage';

export const JPEG_MIME = 'image/jpeg';
export const PDF_MIME = 'application/pdf';

/** A PDF's signature may follow other bytes, anywhere in the first kibibyte. */
export const FILE_HEADER_LENGTH = 1024;

const IMAGE_SIGNATURES = [
  /^\xff\xd8\xff/, // JPEG
  /^\x89PNG/,
  /^GIF8[79]a/,
  /^RIFF[^]{4}WEBP/,
  /^[^]{4}ftyp(hei[cmsx]|hev[cmsx]|mif1|msf1|avi[fs])/, // HEIF and AVIF
  /^(II\*\0|MM\0\*)/, // TIFF and DNG
  /^BM[^]{4}\0{4}/, // BMP
];

/** Identifies a file by its first bytes, since pickers report names and types unreliably. */
export function detectFileKind(header: Uint8Array): 'image' | 'pdf' | null {
  const text = String.fromCharCode(...header);
  if (IMAGE_SIGNATURES.some((signature) => signature.test(text))) return 'image';
  return text.includes('%PDF-') ? 'pdf' : null;
}

/** Every stored attachment is a JPEG or a PDF. */
export function getFileExtension(mime: string): string {
  return mime === PDF_MIME ? 'pdf' : 'jpg';
}

export function getAttachmentPath(id: string, mime: string): string {
  return `${ATTACHMENTS_DIRECTORY}/${id}.${getFileExtension(mime)}`;
}
