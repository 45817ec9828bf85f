/** Serves dev/dist on loopback at PREVIEW_PORT. A path that is not a file gets the app's page. */
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';

import { EXPORT_DIRECTORY } from './preview-project.mjs';

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.mjs': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

function resolveFile(requestUrl) {
  const { pathname } = new URL(requestUrl, 'http://127.0.0.1');
  const file = path.join(EXPORT_DIRECTORY, decodeURIComponent(pathname));
  const isExportedFile =
    file.startsWith(EXPORT_DIRECTORY + path.sep) &&
    fs.statSync(file, { throwIfNoEntry: false })?.isFile();
  return isExportedFile ? file : path.join(EXPORT_DIRECTORY, 'index.html');
}

http
  .createServer((request, response) => {
    const file = resolveFile(request.url);
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream',
    );
    fs.createReadStream(file).pipe(response);
  })
  .listen(Number(process.env.PREVIEW_PORT), '127.0.0.1');
