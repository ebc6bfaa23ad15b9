import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

import { writeAsset } from '../write-asset';
import { emblem, tile, whiteEmblem } from './drawings';

/** Of an adaptive icon's 108 dp, every launcher shows the middle circle of 66. */
const SAFE_ZONE = 66 / 108;

function render(pixels: number, drawing: string): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-100 -100 200 200">${drawing}</svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

/** The App Store refuses an icon with an alpha channel, even an opaque one. */
const withoutAlpha = (png: Buffer): Buffer => PNG.sync.write(PNG.sync.read(png), { colorType: 2 });

const IMAGES = {
  icon: withoutAlpha(render(1024, tile(0))),
  'adaptive-icon': render(1024, emblem(SAFE_ZONE)),
  'monochrome-icon': render(1024, whiteEmblem(SAFE_ZONE)),
  'notification-icon': render(96, whiteEmblem(1.15)),
  'splash-light': render(1024, emblem(1)),
  'splash-dark': render(1024, emblem(1)),
  favicon: render(48, tile(44)),
};

for (const [name, png] of Object.entries(IMAGES)) writeAsset(`images/${name}.png`, png);
console.log(`Wrote ${Object.keys(IMAGES).length} images.`);
