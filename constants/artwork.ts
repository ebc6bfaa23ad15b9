/** One SVG path. Strokes have round caps and joins, and a shape with no `fill` is not filled. */
export interface Shape {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

export interface Point {
  x: number;
  y: number;
}

/** The area that a drawing covers: its SVG view box. */
interface Box extends Point {
  width: number;
  height: number;
}

export interface Artwork {
  box: Box;
  shapes: readonly Shape[];
}

/** A piece of the pup that can turn about its `pivot`. */
export interface PupPart {
  pivot: Point;
  shapes: readonly Shape[];
}

export function oval(x: number, y: number, rx: number, ry: number = rx): string {
  return `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;
}

function moved(shapes: readonly Shape[], transform: string): Shape[] {
  return shapes.map((shape) => ({ ...shape, transform }));
}

const COAT = '#EE9F4B';
const SHADED_COAT = '#C9782F';
const CREAM = '#FFF3DF';
const INK = '#3A2416';

function leg(x: number, knee: number, coat: string, sock: string): PupPart {
  return {
    pivot: { x, y: -34 },
    shapes: [
      { d: `M${x} -34q${knee} 14 0 28`, stroke: coat, strokeWidth: 11 },
      { d: `M${x} -5.5h2.5`, stroke: sock, strokeWidth: 11 },
    ],
  };
}

const HEAD: readonly Shape[] = [
  { d: 'M44-82l9-17 7 21z', fill: SHADED_COAT, stroke: SHADED_COAT, strokeWidth: 4 },
  { d: oval(44, -66, 21), fill: COAT },
  { d: 'M27-76l3-23 15 15z', fill: COAT, stroke: COAT, strokeWidth: 4 },
  { d: 'M31-81l1.5-12 7 8z', fill: '#FFD3BD' },
  { d: 'M36-54q8-13 22-13l13 1q5 9-5 15-16 10-30-3z', fill: CREAM },
  { d: oval(71, -65, 4.2, 3.4), fill: INK },
  { d: oval(50, -78, 3, 1.8), fill: CREAM },
];

/** Where the rope is tied. */
export const HARNESS_RING: Point = { x: 10, y: -58 };

/** The pup faces right, with the ground under its middle at 0,0. Parts are in painting order. */
export const PUP_PARTS = {
  shadow: { pivot: { x: 0, y: 0 }, shapes: [{ d: oval(2, 1, 48, 4), fill: '#000000', opacity: 0.18 }] },
  farHindLeg: leg(-18, -4, SHADED_COAT, '#E9D5B8'),
  farForeleg: leg(17, 1, SHADED_COAT, '#E9D5B8'),
  tail: {
    pivot: { x: -31, y: -47 },
    shapes: [
      { d: 'M-32-48c-18-6-18-28-3-28 10 0 11 12 3 14', stroke: COAT, strokeWidth: 12 },
      { d: 'M-29-73c4 4 2 10-3 11', stroke: CREAM, strokeWidth: 10 },
    ],
  },
  body: {
    pivot: { x: 0, y: -40 },
    shapes: [
      { d: 'M-20-58h40a18 18 0 0 1 0 36h-40a18 18 0 0 1 0-36z', fill: COAT },
      { d: 'M-14-22q20-10 40-16l11-6q2 22-18 22z', fill: CREAM },
    ],
  },
  nearHindLeg: leg(-26, -4, COAT, CREAM),
  nearForeleg: leg(25, 1, COAT, CREAM),
  harness: {
    pivot: HARNESS_RING,
    shapes: [
      { d: 'M11-57q-3 17 1 33M11-46l25 6', stroke: '#D6455D', strokeWidth: 5 },
      { d: oval(HARNESS_RING.x, HARNESS_RING.y, 3.5), fill: '#FFD873' },
    ],
  },
  head: {
    pivot: { x: 32, y: -52 },
    shapes: [
      ...HEAD,
      { d: 'M58-54q1 10 7 8 3-2 0-9z', fill: '#F2707F' },
      { d: 'M53-57q6 5 15 1', stroke: INK, strokeWidth: 1.8 },
      { d: oval(52, -71, 2.9), fill: INK },
      { d: oval(53, -72, 0.9), fill: '#FFFFFF' },
    ],
  },
} satisfies Record<string, PupPart>;

export const PUP_STANDING: Artwork = {
  box: { x: -56, y: -104, width: 134, height: 112 },
  shapes: Object.values<PupPart>(PUP_PARTS).flatMap((part) => part.shapes),
};

export const PUP_SLEEPING: Artwork = {
  box: { x: -58, y: -84, width: 144, height: 92 },
  shapes: [
    { d: oval(10, 1, 62, 4), fill: '#000000', opacity: 0.18 },
    ...moved(PUP_PARTS.tail.shapes, 'translate(-1 29) rotate(-10 -31 -47)'),
    { d: 'M-24 0c-22 0-22-36 2-40 18-3 34 2 48 8v32z', fill: COAT },
    { d: 'M-27-24c12-6 23 3 20 14', stroke: SHADED_COAT, strokeWidth: 2 },
    { d: 'M-22-5h16M22-5h36', stroke: COAT, strokeWidth: 10 },
    { d: 'M-7-5h4M57-5h6', stroke: CREAM, strokeWidth: 10 },
    { d: 'M10-35q-3 16 1 32M10-22l14 4', stroke: '#D6455D', strokeWidth: 5 },
    ...moved(
      [...HEAD, { d: 'M47-71q4 4 8.5 0M56-57q5 3 11 0', stroke: INK, strokeWidth: 1.8 }],
      'translate(-5 39) rotate(9 44 -66)',
    ),
    { d: 'M63-60h6l-6 7h6M73-78h9l-9 10h9', stroke: '#8587C8', strokeWidth: 2.2 },
  ],
};

/** The sun is centred on 0,0. */
export const SUN_RADIUS = 46;

const SUN_LINE = { stroke: '#8A4F00', strokeWidth: 2.6 };

export const SUN_PARTS = {
  glow: [
    { d: oval(0, 0, 87.4), fill: '#FFC85A', opacity: 0.13 },
    { d: oval(0, 0, 64.4), fill: '#FFC85A', opacity: 0.25 },
  ],
  disc: [
    { d: oval(0, 0, SUN_RADIUS), fill: '#FFC23F' },
    { d: oval(-26, 4, 6) + oval(26, 4, 6), fill: '#FF9457', opacity: 0.6 },
  ],
  asleepFace: [{ d: 'M-20-10q6 6 12 0M8-10q6 6 12 0M-3 4q3 3 6 0', ...SUN_LINE }],
  awakeFace: [{ d: 'M-20-4q6-9 12 0M8-4q6-9 12 0M-9 9q9 11 18 0', ...SUN_LINE }],
} satisfies Record<string, readonly Shape[]>;

export const SUN_ASLEEP: Artwork = {
  box: { x: -88, y: -88, width: 176, height: 176 },
  shapes: [...SUN_PARTS.glow, ...SUN_PARTS.disc, ...SUN_PARTS.asleepFace],
};

export const SUN_AWAKE: Artwork = {
  box: SUN_ASLEEP.box,
  shapes: [...SUN_PARTS.glow, ...SUN_PARTS.disc, ...SUN_PARTS.awakeFace],
};

/** The Serious mark, as one outline in a 24 by 24 box. */
export const PAW_OUTLINE =
  oval(3.9, 10.8, 2.2, 2.6) +
  oval(8.7, 5.4, 2.4, 3) +
  oval(15.3, 5.4, 2.4, 3) +
  oval(20.1, 10.8, 2.2, 2.6) +
  'M12 11.2c3.4 0 4 3 5.8 5 2 2.4 .4 5.4-2.2 5.4-1.4 0-2.2-.7-3.6-.7s-2.2 .7-3.6 .7c-2.6 0-4.2-3-2.2-5.4 1.8-2 2.4-5 5.8-5z';
