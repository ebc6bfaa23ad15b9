import type { Palette } from '@/components/scene/palettes';
import { oval, type Artwork, type Shape } from '@/constants/artwork';

/** Each strip of land repeats after this many units. */
export const TILE_WIDTH = 520;

/** A strip of land, drawn with the ground line at y = 0. */
export interface Strip {
  top: number;
  bottom: number;
  /** How far it is lowered in a banner, which has little sky to spare. */
  bannerDrop: number;
  /** How far it slides over the whole walk, and with each stride. Nearer strips slide faster. */
  perWalk: number;
  perStride: number;
  shapes: (palette: Palette) => Shape[];
}

function pine(x: number, y: number, size: number, fill: string): Shape {
  return {
    d: 'M0-40l8 15h-4l8 14h-5l8 15h-30l8-15h-5l8-14h-4z',
    fill,
    stroke: fill,
    strokeWidth: 2,
    transform: `translate(${x} ${y}) scale(${size})`,
  };
}

const TUFTS = [
  [24, 20],
  [88, 46],
  [141, 17],
  [196, 62],
  [247, 30],
  [318, 52],
  [366, 19],
  [431, 38],
  [486, 64],
] as const;
const FLOWERS = [
  [54, 38],
  [122, 66],
  [168, 36],
  [284, 24],
  [348, 40],
  [402, 62],
  [468, 23],
] as const;

export const FAR_HILLS: Strip = {
  top: -140,
  bottom: 2,
  bannerDrop: 34,
  perWalk: 44,
  perStride: 0,
  shapes: ({ farHills }) => [
    { d: 'M0-96C30-100 50-102 76-101S150-84 196-86 290-134 350-134 470-89 520-96h1V2H0z', fill: farHills },
  ],
};

export const NEAR_HILLS: Strip = {
  top: -104,
  bottom: 2,
  bannerDrop: 22,
  perWalk: 120,
  perStride: 9,
  shapes: ({ nearHills, trees, wall, roof, window }) => [
    pine(22, -52, 0.9, trees),
    pine(44, -56, 0.62, trees),
    pine(262, -40, 0.7, trees),
    pine(446, -50, 1.05, trees),
    pine(470, -47, 0.7, trees),
    { d: `${oval(384, -80, 11)}${oval(377, -73, 8)}${oval(392, -73, 8)}M382.5-70v14h3v-14z`, fill: trees },
    { d: 'M332-76h30v20h-30z', fill: wall },
    { d: 'M329-76l18-14 8 6v-6h3v8l7 6z', fill: roof, stroke: roof, strokeWidth: 2 },
    { d: 'M337-72h7v7h-7zM350-72h7v7h-7z', fill: window },
    { d: 'M0-50C30-54 50-60 84-58S160-34 214-36 300-62 352-62 470-43 520-50h1V2H0z', fill: nearHills },
  ],
};

export const MEADOW: Strip = {
  top: -12,
  bottom: 70,
  bannerDrop: 0,
  perWalk: 260,
  perStride: 62,
  shapes: ({ ground, grass, flowers }) => [
    { d: 'M0-1C80-1 90-5 160-5S260 0 330 0 380-4 430-4 490-1 520-1h1V4H0z', fill: ground },
    { d: [66, 214, 300, 452].map((x) => tuft(x, 0)).join(''), stroke: ground, strokeWidth: 2.4 },
    {
      d: TUFTS.map(([x, y]) => tuft(x, y)).join('') + FLOWERS.map(([x, y]) => `M${x} ${y}v-8`).join(''),
      stroke: grass,
      strokeWidth: 1.8,
    },
    {
      d: FLOWERS.map(([x, y]) => around(5, (dx, dy) => oval(x + 2.8 * dx, y - 10 + 2.8 * dy, 1.7))).join(''),
      fill: flowers,
    },
  ],
};

function tuft(x: number, y: number): string {
  return `M${x - 3} ${y}q0-4-3-6M${x} ${y}q0-5 1-9M${x + 3} ${y}q1-4 4-5`;
}

/** Repeats a piece of path round a circle, giving it each direction in turn. */
function around(count: number, draw: (dx: number, dy: number) => string): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.25)) / count;
    return draw(Math.cos(angle), Math.sin(angle));
  }).join('');
}

export const SUN_RAYS: Artwork = {
  box: { x: -88, y: -88, width: 176, height: 176 },
  shapes: [
    { d: oval(0, 0, 87), fill: '#FFF6D6', opacity: 0.4 },
    { d: oval(0, 0, 64), fill: '#FFF0B8', opacity: 0.6 },
    {
      d: around(12, (dx, dy) => `M${57 * dx} ${57 * dy}L${70 * dx} ${70 * dy}`),
      stroke: '#FFC23F',
      strokeWidth: 5.5,
    },
  ],
};

export const MOON: Artwork = {
  box: { x: -26, y: -26, width: 52, height: 52 },
  shapes: [{ d: 'M-1-24a24 24 0 1 0 23 33 20 20 0 0 1-23-33z', fill: '#FFF3D1' }],
};

export const CLOUD: Artwork = {
  box: { x: -44, y: -28, width: 88, height: 42 },
  shapes: [
    { d: 'M-30 12a12 12 0 0 1 0-24h6a19 19 0 0 1 35-3 13 13 0 0 1 19 5 11 11 0 0 1 1 22z', fill: '#FFFFFF' },
  ],
};

export const BIRD: Artwork = {
  box: { x: -12, y: -8, width: 24, height: 12 },
  shapes: [{ d: 'M-10-4q6-4 10 4 4-8 10-4', stroke: '#3F4E8C', strokeWidth: 1.8 }],
};

/** A fixed number from 0 to 1 that looks random, so that the sky is the same every night. */
function scatter(seed: number): number {
  return Math.abs(Math.sin(seed * seed * 0.731 + seed) * 9973) % 1;
}

export function starField(width: number, height: number, field: number): Artwork {
  const stars = Array.from({ length: Math.round((width * height) / 5500) + 6 }, (_, index) => {
    const seed = 3 * index + 1000 * field + 1;
    return oval(scatter(seed) * width, scatter(seed + 1) * height, 0.5 + 0.9 * scatter(seed + 2) ** 2);
  });
  return { box: { x: 0, y: 0, width, height }, shapes: [{ d: stars.join(''), fill: '#FFFFFF' }] };
}
