/** The adapters that bring files into the app or send them out. */
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { imageEncoder } from './media/image-encoder';
import { pickers } from './media/pickers';
import { printer } from './printer';
import { sharing } from './sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('pickers', () => {
  beforeEach(() => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  });

  it.each(['pickPhotos', 'pickFiles'] as const)('%s returns no file on cancel', async (method) => {
    expect(await pickers[method]({ allowsMultiple: false })).toEqual([]);
  });

  it('offers only images from the library', async () => {
    await pickers.pickPhotos({ allowsMultiple: true });
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
    });
  });

  it('offers every file type and requests a copy', async () => {
    await pickers.pickFiles({ allowsMultiple: false });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: '*/*',
      multiple: false,
      copyToCacheDirectory: true,
    });
  });

  it("reports a photo's missing name and type as null", async () => {
    const assets = [{ uri: 'file:///a', width: 1, height: 1 }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
    expect(await pickers.pickPhotos({ allowsMultiple: false })).toEqual([
      { uri: 'file:///a', name: null, mime: null },
    ]);
  });

  it("reports a file's missing type as null", async () => {
    const assets = [{ uri: 'file:///a', name: 'a.csv', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    expect(await pickers.pickFiles({ allowsMultiple: false })).toEqual([
      { uri: 'file:///a', name: 'a.csv', mime: null },
    ]);
  });
});

describe('imageEncoder', () => {
  const options = { maxPixelCount: 3_000_000, quality: 0.8 };

  function buildImage(width: number, height: number, uri: string) {
    return { width, height, saveAsync: jest.fn(async () => ({ uri })), release: jest.fn() };
  }

  function mockSourceImage(width: number, height: number) {
    const original = buildImage(width, height, 'file:///original.jpg');
    const resized = buildImage(0, 0, 'file:///resized.jpg');
    const context = {
      renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
      resize: jest.fn().mockReturnThis(),
      release: jest.fn(),
    };
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
    return { context, original, resized };
  }

  it('scales a large image down to maxPixelCount', async () => {
    const { context } = mockSourceImage(4000, 3000);
    expect(await imageEncoder.encodeJpeg('file:///a.heic', options)).toBe('file:///resized.jpg');
    expect(context.resize).toHaveBeenCalledWith({ width: 2000, height: 1500 });
  });

  it('saves a small image as a JPEG of its own size', async () => {
    const { original } = mockSourceImage(800, 600);
    await imageEncoder.encodeJpeg('file:///a.png', options);
    expect(original.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it.each(['context', 'original', 'resized'] as const)(
    'releases the %s object when saving fails',
    async (name) => {
      const nativeObjects = mockSourceImage(4000, 3000);
      nativeObjects.resized.saveAsync.mockRejectedValue(new Error('ENOSPC'));
      await expect(imageEncoder.encodeJpeg('file:///a.heic', options)).rejects.toThrow('ENOSPC');
      expect(nativeObjects[name].release).toHaveBeenCalledTimes(1);
    },
  );
});

describe('sharing', () => {
  beforeEach(() => {
    jest.mocked(shareAsync).mockReset();
    jest.mocked(startActivityAsync).mockReset();
  });

  it('shares a file by its URI and type', async () => {
    await sharing.shareFile('exports/My log.csv', 'text/csv');
    expect(shareAsync).toHaveBeenCalledWith('file:///mock/document/exports/My%20log.csv', {
      mimeType: 'text/csv',
    });
  });

  it('views a file through an intent with read permission, on Android only', async () => {
    await sharing.viewFile('exports/a.pdf', 'application/pdf');
    const intent = {
      data: new File(Paths.document, 'exports/a.pdf').contentUri,
      type: 'application/pdf',
      flags: 1,
    };
    expect(jest.mocked(startActivityAsync).mock.calls).toEqual(
      Platform.select({ android: [['android.intent.action.VIEW', intent]], ios: [] }),
    );
  });

  it('opens the share sheet when no viewer is available', async () => {
    jest.mocked(startActivityAsync).mockRejectedValue(new Error('No Activity found'));
    await sharing.viewFile('exports/a.pdf', 'application/pdf');
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
});

describe('printer', () => {
  const A4_PAGE = { width: 595.28, height: 841.89 };

  beforeEach(() => {
    const file = new File(Paths.cache, 'print.pdf');
    file.create();
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
  });

  it("sets an integer page size and the platform's margins", async () => {
    await printer.printToPdf('<p>Log</p>', 'exports/log.pdf', A4_PAGE);
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      width: 595,
      height: 842,
      ...Platform.select<object>({
        ios: { html: '<p>Log</p>', margins: { top: 36, right: 36, bottom: 36, left: 36 } },
        android: { html: '<p>Log</p><style>@page { margin: 36pt; }</style>', textZoom: 100 },
      }),
    });
  });

  it('moves the PDF to the requested path', async () => {
    await printer.printToPdf('<p>Log</p>', 'exports/history.pdf', A4_PAGE);
    expect(new File(Paths.document, 'exports/history.pdf').exists).toBe(true);
  });
});
