/** Exports the preview to dev/dist, unless no input has changed since the last export. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import {
  copyVendorFiles,
  EXPORT_DIRECTORY,
  PREVIEW_DIRECTORY,
  REPOSITORY_DIRECTORY,
  runExpo,
  VENDOR_DIRECTORY,
} from './preview-project.mjs';

const INPUT_PATHS = ['src', 'dev', 'assets', 'package.json', 'package-lock.json'];
const GENERATED_PATHS = [EXPORT_DIRECTORY, VENDOR_DIRECTORY, path.join(PREVIEW_DIRECTORY, '.expo')];
const FINGERPRINT_PATH = path.join(EXPORT_DIRECTORY, 'fingerprint.txt');

function listInputFiles(inputPath) {
  if (GENERATED_PATHS.includes(inputPath) || !fs.existsSync(inputPath)) return [];
  if (fs.statSync(inputPath).isFile()) return /\.test\.tsx?$/.test(inputPath) ? [] : [inputPath];
  return fs.readdirSync(inputPath).flatMap((name) => listInputFiles(path.join(inputPath, name)));
}

function computeFingerprint() {
  const hash = createHash('sha256');
  const files = INPUT_PATHS.flatMap((name) =>
    listInputFiles(path.join(REPOSITORY_DIRECTORY, name)),
  );
  for (const file of files) hash.update(file).update(fs.readFileSync(file));
  return hash.digest('hex');
}

const fingerprint = computeFingerprint();
const isFresh =
  fs.existsSync(FINGERPRINT_PATH) && fs.readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint;

if (!isFresh) {
  copyVendorFiles();
  // Unminified code keeps function names in the stack traces of failed tests.
  runExpo(['export', '--platform', 'web', '--no-minify']);
  fs.writeFileSync(FINGERPRINT_PATH, fingerprint);
}
