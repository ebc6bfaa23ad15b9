import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { assetPath } from '@/scripts/write-asset';

const read = (name) => PNG.sync.read(readFileSync(assetPath(`images/${name}.png`)));

/** The share of the image taken by visible pixels that pass the test. */
function shareOf({ data, width, height }, test = (_pixel) => true) {
  let count = 0;
  for (let index = 0; index < width * height; index++) {
    const at = index * 4;
    if (data[at + 3] === 0) continue;
    const fromCentre = Math.hypot((index % width) - width / 2, index / width - height / 2) / width;
    if (test({ fromCentre, white: data[at] + data[at + 1] + data[at + 2] === 3 * 255 })) count++;
  }
  return count / (width * height);
}

it('gives iOS a 1024 pixel icon with no alpha channel', () => {
  const { width, height, alpha } = read('icon');
  expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
});

it.each(['adaptive-icon', 'monochrome-icon'])('keeps %s inside the safe zone', (name) => {
  const image = read(name);
  expect(shareOf(image)).toBeGreaterThan(0.05);
  expect(shareOf(image, ({ fromCentre }) => fromCentre > 33 / 108)).toBe(0);
});

it.each(['notification-icon', 'monochrome-icon'])('draws %s in white on transparent', (name) => {
  const image = read(name);
  expect(shareOf(image, ({ white }) => !white)).toBe(0);
  expect(shareOf(image)).toBeGreaterThan(0.05);
  expect(shareOf(image)).toBeLessThan(0.6);
});
