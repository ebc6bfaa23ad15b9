import { oval, PUP_PARTS, SUN_PARTS, SUN_RADIUS, type Shape } from '@/constants/artwork';

import { group, inColour, inWhite, square, type Draw } from './svg';

const ray = (degrees: number): Shape => ({
  d: `M${SUN_RADIUS + 12} 0h8`,
  stroke: '#FFC23F',
  strokeWidth: 9,
  transform: `rotate(${degrees})`,
});

/** The rays leave a gap for the pup's nose, and the face is bolder than in the app to read at 48 pixels. */
const SUN: Shape[] = [
  ...[-150, -116, -82, -48, -14, 20, 54, 88].map(ray),
  ...SUN_PARTS.disc,
  ...SUN_PARTS.awakeFace.map((shape) => ({ ...shape, strokeWidth: 4.2, transform: 'translate(0 -2)' })),
];

/** Rose, because the app's yellow glow turns grey on indigo. It also sets off the pup's dark nose. */
const glow = (...radii: number[]): Shape[] =>
  radii.map((radius) => ({ d: oval(0, 0, radius), fill: '#FF8FA3', opacity: 0.15 }));

const star = (x: number, y: number, size: number): Shape => ({
  d: 'M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7z',
  fill: '#FFF3DF',
  transform: `translate(${x} ${y}) scale(${size})`,
});

const STARS = [star(-66, -64, 1.1), star(-44, -82, 0.6), star(-86, -40, 0.55)];

/** How each part moves about its pivot in mid-leap. A larger head keeps the face readable. */
const LEAP: Record<string, string> = {
  farHindLeg: 'rotate(48)',
  nearHindLeg: 'rotate(68)',
  farForeleg: 'rotate(-38)',
  nearForeleg: 'rotate(-58)',
  head: 'translate(-4 4) scale(1.4)',
};

function leapingPup(draw: Draw): string {
  return Object.entries(PUP_PARTS)
    .filter(([name]) => name !== 'shadow')
    .map(([name, { pivot, shapes }]) =>
      group(
        `translate(${pivot.x} ${pivot.y}) ${LEAP[name] ?? ''} translate(${-pivot.x} ${-pivot.y})`,
        draw(shapes),
      ),
    )
    .join('');
}

/** The pup leaps for the sun as if it were a ball. Together they reach about 100 from the centre. */
function leap(draw: Draw, behindSun: Shape[] = []): string {
  return (
    group('translate(38 -37) rotate(-12) scale(.62)', draw([...behindSun, ...SUN])) +
    group('translate(-20 76) rotate(-24) scale(.84)', leapingPup(draw))
  );
}

function onDawnSky(cornerRadius: number, content: string): string {
  return `
    <linearGradient id="sky" x2=".35" y2="1">
      <stop stop-color="#1C2060"/><stop offset=".45" stop-color="#2F3684"/><stop offset="1" stop-color="#6549B4"/>
    </linearGradient>
    <clipPath id="tile">${square(`rx="${cornerRadius}"`)}</clipPath>
    <g clip-path="url(#tile)">${square('fill="url(#sky)"')}${content}</g>`;
}

export const closeUp = (cornerRadius: number): string =>
  onDawnSky(
    cornerRadius,
    inColour(STARS) + group('scale(1.34) translate(-17 15)', leap(inColour, glow(140, 110, 82))),
  );

/** Of an adaptive icon's 108 dp, every launcher shows the middle circle of 66. */
const inSafeZone = (content: string): string => group(`scale(${63 / 108}) translate(1.5 -2)`, content);

export const ADAPTIVE = inSafeZone(leap(inColour, glow(75, 75)));
export const MONOCHROME = inWhite((draw) => inSafeZone(leap(draw)));

/** At 24 dp there is room only for the pup's head and a plain sun. */
export const NOTIFICATION = inWhite(
  (draw) =>
    group('translate(-30 40) rotate(-14) scale(2.5) translate(-44 66)', draw(PUP_PARTS.head.shapes)) +
    group(
      'translate(48 -48) scale(.62)',
      draw([
        { d: oval(0, 0, 38), fill: '#FFFFFF' },
        ...[0, 45, 90, 135, 180, 225, 270, 315].map((degrees) => ({ ...ray(degrees), strokeWidth: 16 })),
      ]),
    ),
);

/** The disc keeps the cream paws visible on a light screen, and fits Android's round splash mask. */
export const SPLASH = onDawnSky(100, group('scale(.88)', leap(inColour, glow(140, 110, 82))));
