/** Runs expo-file-system's JavaScript over the in-memory native module that the library ships. */
import { File, Paths } from 'expo-file-system';

import { fileStorage as files } from './file-storage';

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

const readStoredBytes = async (path: string) => [...(await files.readBytes(files.getUri(path)))];

function createCacheFile(name: string): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(BYTES);
  return file.uri;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.remove('data');
});

it.each([
  ['My coach #1.csv', 'My%20coach%20%231.csv'],
  ['100%.csv', '100%25.csv'],
  ['Café [2]|.csv', 'Caf%C3%A9%20%5B2%5D%7C.csv'],
])('percent-encodes the file name %s', (name, expectedName) => {
  expect(files.getUri(`data/${name}`)).toBe(`file:///mock/document/data/${expectedName}`);
});

it('lists a file under its decoded name', async () => {
  await files.writeBytes('data/Café #1 100%.csv', BYTES);
  expect(await files.list('data')).toEqual(['data/Café #1 100%.csv']);
});

it('lists nothing for a missing directory', async () => {
  expect(await files.list('data')).toEqual([]);
});

it('creates missing directories on a write', async () => {
  await files.writeBytes('data/a/b/file', BYTES);
  expect(await readStoredBytes('data/a/b/file')).toEqual([1, 2, 3, 4, 5]);
});

it('reports a null size for a missing file', async () => {
  expect(await files.getSize(files.getUri('data/missing'))).toBeNull();
});

it('replaces a longer file through a writer', async () => {
  await files.writeBytes('data/file', BYTES);
  const writer = await files.openWriter('data/file');
  await writer.write(Uint8Array.of(8));
  await writer.write(Uint8Array.of(9));
  await writer.close();
  expect(await readStoredBytes('data/file')).toEqual([8, 9]);
});

it('reads from an offset to the end of the file', async () => {
  const reader = await files.openReader(createCacheFile('archive'));
  expect([...(await reader.read(3, 10))]).toEqual([4, 5]);
});

it('lets timers run between chunks after blocking for too long', async () => {
  const writer = await files.openWriter('data/file');
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 1000);
  await writer.write(BYTES);
  expect(onTimer).toHaveBeenCalled();
});

it('copies over an existing file', async () => {
  await files.writeBytes('data/file', Uint8Array.of(9));
  await files.copy(createCacheFile('picked'), 'data/file');
  expect(await readStoredBytes('data/file')).toEqual([1, 2, 3, 4, 5]);
});

it('ignores the removal of a missing path', async () => {
  await expect(files.remove('data/missing')).resolves.toBeUndefined();
});

describe('removeTemporaryFile', () => {
  it('removes a file in the cache directory', async () => {
    const uri = createCacheFile('photo.jpg');
    await files.removeTemporaryFile(uri);
    expect(await files.getSize(uri)).toBeNull();
  });

  it.each(['file:///mock/document/data/original', 'file:///mock/cache/../document/data/original'])(
    'keeps %s',
    async (uri) => {
      await files.writeBytes('data/original', BYTES);
      await files.removeTemporaryFile(uri);
      expect(await files.list('data')).toEqual(['data/original']);
    },
  );
});
