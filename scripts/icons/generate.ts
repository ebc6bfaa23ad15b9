import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

import { writeAsset } from '../write-asset';
import { ADAPTIVE, closeUp, MONOCHROME, NOTIFICATION, SPLASH } from './drawings';
import { toSvg } from './svg';

const render = (pixels: number, drawing: string): Buffer =>
  new Resvg(toSvg(pixels, drawing), { font: { loadSystemFonts: false } }).render().asPng();

/** The App Store refuses an icon with an alpha channel, even an opaque one. */
const withoutAlpha = (png: Buffer): Buffer => PNG.sync.write(PNG.sync.read(png), { colorType: 2 });

const IMAGES = {
  icon: withoutAlpha(render(1024, closeUp(0))),
  'adaptive-icon': render(1024, ADAPTIVE),
  'monochrome-icon': render(1024, MONOCHROME),
  'notification-icon': render(96, NOTIFICATION),
  'splash-light': render(1024, SPLASH),
  'splash-dark': render(1024, SPLASH),
  favicon: render(48, closeUp(44)),
};

for (const [name, png] of Object.entries(IMAGES)) writeAsset(`images/${name}.png`, png);
console.log(`Wrote ${Object.keys(IMAGES).length} images.`);
