/** Renders the images in assets/source/artwork.svg to the PNG files that app.json refers to. */
import fs from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const SOURCE_FILE = new URL('../../assets/source/artwork.svg', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../../assets/images/', import.meta.url);

/** The largest size in pixels that `expo prebuild` derives from each image, by SVG element id. */
const IMAGE_WIDTHS = {
  icon: 1024,
  'adaptive-icon-background': 432,
  'adaptive-icon-foreground': 432,
  'adaptive-icon-monochrome': 432,
  'notification-icon': 96,
  'splash-icon': 720,
};

const artwork = fs.readFileSync(SOURCE_FILE, 'utf8');

for (const [id, width] of Object.entries(IMAGE_WIDTHS)) {
  const svg = artwork.replace('<use href="#icon"/>', `<use href="#${id}"/>`);
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render().asPng();
  fs.writeFileSync(new URL(`${id}.png`, OUTPUT_DIRECTORY), png);
}
