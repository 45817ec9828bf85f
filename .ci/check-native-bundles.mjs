/** Fails when a bundle from `npm run export:native` contains development code. */
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

const TOOLING_SOURCE = /^\/?(dev|test|e2e|bench)\//;
const BROWSER_LIBRARY = /node_modules\/(@sqlite\.org|idb-keyval|react-native-web|tesseract\.js)\//;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const sources = fs
    .readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, name))).sources);

  // The patterns depend on this form of path.
  assert.ok(
    sources.includes('/src/app-root.tsx'),
    `Source maps of platform=${platform} do not list /src/app-root.tsx`,
  );
  const forbiddenSources = sources.filter(
    (source) => TOOLING_SOURCE.test(source) || BROWSER_LIBRARY.test(source),
  );
  assert.deepEqual(forbiddenSources, [], `Bundle of platform=${platform} has development code`);
  console.log(`${platform}: ${sources.length} modules, none from development tooling`);
}
