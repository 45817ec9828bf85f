import type { DocumentKind } from '../device/test-api';

const PHOTO_WIDTH = 900;
const PHOTO_HEIGHT = 1600;
const PADDING = 56;
const LINE_HEIGHT = 54;

const PAPER_STYLES = {
  receipt: { width: 680, minHeight: 720, radius: 4, font: '"Liberation Mono", Menlo, monospace' },
  card: { width: 720, minHeight: 420, radius: 18, font: '"Liberation Sans", Arial, sans-serif' },
};

/** Draws `lines` on a receipt or business card that lies on a table. Returns a JPEG data URL. */
export function drawDocumentPhoto(lines: string[], kind: DocumentKind): string {
  const { width, minHeight, radius, font } = PAPER_STYLES[kind];
  const height = Math.max(minHeight, lines.length * LINE_HEIGHT + 2 * PADDING);
  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_WIDTH;
  canvas.height = Math.max(PHOTO_HEIGHT, height + 2 * PADDING);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('Canvas has no 2D context');

  const table = context.createLinearGradient(0, 0, canvas.width, canvas.height);
  table.addColorStop(0, '#6B4F38');
  table.addColorStop(1, '#3A2A1E');
  context.fillStyle = table;
  context.fillRect(0, 0, canvas.width, canvas.height);

  context.translate((canvas.width - width) / 2, (canvas.height - height) / 2);
  context.fillStyle = '#FBFAF6';
  context.roundRect(0, 0, width, height, radius);
  context.fill();

  context.fillStyle = '#1B1B1B';
  context.textBaseline = 'middle';
  lines.forEach((line, index) => {
    context.font = `${index === 0 ? 'bold 38px' : '32px'} ${font}`;
    context.fillText(line, PADDING, PADDING + (index + 0.5) * LINE_HEIGHT, width - 2 * PADDING);
  });
  return canvas.toDataURL('image/jpeg', 0.9);
}
