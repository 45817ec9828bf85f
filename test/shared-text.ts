import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { FakeServices } from './fakes/fake-services';

/** Returns the contents of the file that the app last handed to the share sheet. */
export function readLastSharedText({ device, files }: FakeServices): string {
  const sharedFile = device.sharedFiles.at(-1);
  if (!sharedFile) throw new Error('device.sharedFiles is empty');
  return fs.readFileSync(fileURLToPath(files.getUri(sharedFile.path)), 'utf8');
}
