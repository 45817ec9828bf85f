import { UserFacingError } from '../../user-facing-error';
import { assertCsvSize } from '../limits';

const SAVE_AS_ADVICE = 'Open it in your spreadsheet app and save it as “CSV UTF-8”.';

/** Files that owners pick by mistake, by their first bytes. The picker offers every file type. */
const OTHER_FILE_TYPES = [
  {
    name: 'image',
    signature: /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF[^]{4}WEBP|\0[^]{3}ftyp)/,
    message: 'This is a photo, not a CSV file. Choose a file whose name ends in .csv.',
  },
  {
    name: 'workbook',
    signature: /^(PK\x03\x04|\xD0\xCF\x11\xE0)/,
    message: `This is a spreadsheet workbook or a zip file, not a CSV file. ${SAVE_AS_ADVICE}`,
  },
  {
    name: 'pdf',
    signature: /^%PDF-/,
    message: 'This is a PDF, not a CSV file. Choose a file whose name ends in .csv.',
  },
];

function createEncodingError(cause?: unknown): UserFacingError {
  return new UserFacingError(
    'CSV is not UTF-8 text',
    `This file's text can't be read. ${SAVE_AS_ADVICE}`,
    { cause },
  );
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    // On a phone this is Expo's TextDecoder, which throws under `fatal` and drops a byte order mark.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw createEncodingError(error);
  }
}

/** Returns the text of a CSV file with `\n` line endings, or throws the reason that it is not one. */
export function decodeCsv(bytes: Uint8Array): string {
  const firstBytes = String.fromCharCode(...bytes.subarray(0, 12));
  const fileType = OTHER_FILE_TYPES.find(({ signature }) => signature.test(firstBytes));
  if (fileType) {
    throw new UserFacingError(`Expected CSV, got fileType=${fileType.name}`, fileType.message);
  }
  assertCsvSize(bytes.length);

  const text = decodeUtf8(bytes);
  if (text.includes('\0')) throw createEncodingError();
  return text.replace(/\r\n?/g, '\n');
}
