import { Platform } from 'react-native';

import { arrangeInReadingOrder, type RecognizedLine } from './reading-order';
import { textRecognizer } from './text-recognizer';

const mockPlatform = Platform.OS;
const mockRecognizeText = jest.fn();
const mockExtractText = jest.fn();

// As on a phone, importing the other platform's library throws.
jest.mock('@infinitered/react-native-mlkit-text-recognition', () => {
  if (mockPlatform !== 'android') throw new Error('Cannot find native module');
  return { recognizeText: mockRecognizeText };
});
jest.mock('expo-text-extractor', () => {
  if (mockPlatform !== 'ios') throw new Error('Cannot find native module');
  return { extractTextFromImage: mockExtractText };
});

/** Each word is 100 wide and 30 high, and is displaced downwards by `slope` times its x. */
function buildLine(text: string, left: number, top: number, slope = 0): RecognizedLine {
  const frames = text.split(' ').map((_word, index) => {
    const wordLeft = left + index * 100;
    const wordTop = top + wordLeft * slope;
    return { left: wordLeft, right: wordLeft + 100, top: wordTop, bottom: wordTop + 30 };
  });
  const frame = {
    left,
    right: left + frames.length * 100,
    top: Math.min(...frames.map((word) => word.top)),
    bottom: Math.max(...frames.map((word) => word.bottom)),
  };
  return { text, frame, elements: frames.map((word) => ({ frame: word })) };
}

describe('recognizeText', () => {
  it("joins the lines of the platform's library", async () => {
    mockExtractText.mockResolvedValue(['Vision', 'text']);
    mockRecognizeText.mockResolvedValue({
      blocks: [{ lines: [buildLine('text', 0, 40)] }, { lines: [buildLine('ML Kit', 0, 0)] }],
    });
    expect(await textRecognizer.recognizeText('file:///photo.jpg')).toBe(
      Platform.select({ ios: 'Vision\ntext', android: 'ML Kit\ntext' }),
    );
  });

  it('returns an empty string for an image without text', async () => {
    mockExtractText.mockResolvedValue([]);
    mockRecognizeText.mockResolvedValue({ blocks: [] });
    expect(await textRecognizer.recognizeText('file:///photo.jpg')).toBe('');
  });
});

describe('arrangeInReadingOrder', () => {
  it.each([0, 0.05, -0.05])('joins each label with its amount at slope=%d', (slope) => {
    const lines = [
      buildLine('Sales tax', 0, 100, slope),
      buildLine('Total due', 0, 140, slope),
      buildLine('12.00', 800, 97, slope),
      buildLine('170.00', 800, 143, slope),
    ];
    expect(arrangeInReadingOrder(lines)).toEqual(['Sales tax  12.00', 'Total due  170.00']);
  });

  it('keeps tightly spaced lines in separate rows', () => {
    const lines = [buildLine('Second', 0, 25), buildLine('First', 0, 0)];
    expect(arrangeInReadingOrder(lines)).toEqual(['First', 'Second']);
  });
});
