import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createFakeServices, type FakeServices } from './fakes/fake-services';

const temporaryDirectories: string[] = [];

/** A fresh install. `test/setup.ts` removes its storage after the last test of the file. */
export function createTestServices(): FakeServices {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'coachmile-test-'));
  temporaryDirectories.push(rootDirectory);
  return createFakeServices(rootDirectory);
}

export function removeTemporaryDirectories() {
  for (const directory of temporaryDirectories.splice(0)) {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}
