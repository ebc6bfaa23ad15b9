import { PUP_PARTS, SUN_PARTS, SUN_RADIUS, type PupPart, type Shape } from '@/constants/artwork';

type PartName = keyof typeof PUP_PARTS;
/** Restyles a shape on its way out. */
type Paint = (shape: Shape) => Shape;

const asDrawn: Paint = (shape) => shape;

/** In a mask white shows and black cuts out. Only eyes, noses and mouths have so little red in them. */
const asMask: Paint = (shape) => {
  const tone = (colour?: string): string | undefined =>
    colour && (parseInt(colour.slice(1, 3), 16) < 0xa0 ? '#000' : '#fff');
  return { ...shape, fill: tone(shape.fill), stroke: tone(shape.stroke), opacity: 1 };
};

function draw(shapes: readonly Shape[], paint: Paint): string {
  return shapes
    .map(paint)
    .map(
      ({ d, fill = 'none', stroke = 'none', strokeWidth = 0, opacity = 1, transform = 'scale(1)' }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"
          transform="${transform}" stroke-linecap="round" stroke-linejoin="round"/>`,
    )
    .join('');
}

const group = (transform: string, content: string): string => `<g transform="${transform}">${content}</g>`;

const RAYS: Shape[] = Array.from({ length: 10 }, (_, index) => ({
  d: `M${SUN_RADIUS + 13} 0h9`,
  stroke: '#FFC23F',
  strokeWidth: 9,
  transform: `rotate(${index * 36 + 10})`,
}));

/** Bolder than in the app, so that it still smiles at 48 pixels. */
const FACE = SUN_PARTS.awakeFace.map((shape) => ({ ...shape, strokeWidth: 4.2, transform: 'scale(1.1)' }));

/** How far each part turns about its pivot in mid-leap, in degrees. */
const LEAP: Partial<Record<PartName, number>> = {
  farHindLeg: 28,
  nearHindLeg: 48,
  farForeleg: -32,
  nearForeleg: -58,
};

function leapingPup(paint: Paint): string {
  return (Object.entries(PUP_PARTS) as [PartName, PupPart][])
    .filter(([name]) => name !== 'shadow')
    .map(([name, { pivot, shapes }]) => {
      // A larger head keeps the face readable when the icon is small.
      const change = name === 'head' ? 'scale(1.35)' : `rotate(${LEAP[name] ?? 0})`;
      const transform = `translate(${pivot.x} ${pivot.y}) ${change} translate(${-pivot.x} ${-pivot.y})`;
      return group(transform, draw(shapes, paint));
    })
    .join('');
}

const SUN_PLACE = 'translate(45 -45) rotate(-12) scale(.56)';

/** The pup leaps for the sun as if it were a ball, within 110 of 0,0. */
function leap(paint: Paint): string {
  return (
    group(SUN_PLACE, draw([...RAYS, ...SUN_PARTS.disc, ...FACE], paint)) +
    group('translate(-14 64) rotate(-24) scale(.8)', leapingPup(paint))
  );
}

// What follows is drawn in a square from -100 to 100.

/** `share` is how much of the square's width the circle around the drawing takes. */
export const emblem = (share: number, paint: Paint = asDrawn): string =>
  group(`scale(${share / 1.1})`, leap(paint));

const square = (attributes: string): string =>
  `<rect x="-100" y="-100" width="200" height="200" ${attributes}/>`;

const stencil = (mask: string): string =>
  `<mask id="cut">${mask}</mask>${square('fill="#fff" mask="url(#cut)"')}`;

export const whiteEmblem = (share: number): string => stencil(emblem(share, asMask));

export function tile(cornerRadius: number): string {
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#23286B"/><stop offset=".45" stop-color="#2F3684"/><stop offset="1" stop-color="#6A55B0"/>
    </linearGradient>
    <clipPath id="tile">${square(`rx="${cornerRadius}"`)}</clipPath>
    <g clip-path="url(#tile)">
      ${square('fill="url(#sky)"')}
      ${group('scale(1.38) translate(-20 20)', leap(asDrawn))}
    </g>`;
}
