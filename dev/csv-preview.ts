/** Runs the import pipeline on a file with its prefilled choices: `npm run -s csv:preview -- FILE`. */
import fs from 'node:fs';
import path from 'node:path';

import { UserFacingError } from '@/lib/user-facing-error';

import { previewCsv } from './preview-csv';

function readFile(filePath: string | undefined): Uint8Array {
  if (!filePath) {
    throw new UserFacingError('Missing FILE argument', 'Usage: npm run -s csv:preview -- FILE');
  }
  // npm runs scripts in the project root, and INIT_CWD is where the command was typed.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  if (!fs.statSync(absolutePath, { throwIfNoEntry: false })?.isFile()) {
    throw new UserFacingError(
      `No file at path=${absolutePath}`,
      `There is no file at ${filePath}.`,
    );
  }
  return fs.readFileSync(absolutePath);
}

async function printPreview() {
  try {
    console.log(JSON.stringify(await previewCsv(readFile(process.argv[2])), null, 2));
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    console.error(error.userMessage);
    process.exitCode = 1;
  }
}

void printPreview();
