import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
export const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
export const VENDOR_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'public/vendor');

const MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');

/** Files that workers load by URL, since Metro cannot bundle them. */
const VENDOR_FILES = {
  'sqlite3.mjs': '@sqlite.org/sqlite-wasm/dist/index.mjs',
  'sqlite3.wasm': '@sqlite.org/sqlite-wasm/dist/sqlite3.wasm',
  'tesseract-worker.js': 'tesseract.js/dist/worker.min.js',
  'tesseract-core.js': 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'eng.traineddata.gz': '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
};

export function copyVendorFiles() {
  fs.mkdirSync(VENDOR_DIRECTORY, { recursive: true });
  for (const [name, source] of Object.entries(VENDOR_FILES)) {
    fs.copyFileSync(path.join(MODULES_DIRECTORY, source), path.join(VENDOR_DIRECTORY, name));
  }
}

/** Runs Expo CLI in the preview project without network access. Exits this process on failure. */
export function runExpo(commandArguments) {
  const cliPath = path.join(MODULES_DIRECTORY, 'expo/bin/cli');
  const { status } = spawnSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: PREVIEW_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}
