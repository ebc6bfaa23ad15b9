import type { Shape } from '@/constants/artwork';

export type Draw = (shapes: readonly Shape[]) => string;

export const group = (transform: string, content: string): string =>
  `<g transform="${transform}">${content}</g>`;

/** Every image is drawn in a square from -100 to 100. */
export const square = (attributes: string): string =>
  `<rect x="-100" y="-100" width="200" height="200" ${attributes}/>`;

export const toSvg = (pixels: number, content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-100 -100 200 200"
    stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;

export const inColour: Draw = (shapes) =>
  shapes
    .map(
      ({ d, fill = 'none', stroke = 'none', strokeWidth = 0, opacity = 1, transform = 'scale(1)' }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"
          opacity="${opacity}" transform="${transform}"/>`,
    )
    .join('');

/** In a mask white shows and black cuts out. Only the features of a face have so little red in them. */
const maskTone = (colour?: string): string | undefined =>
  colour && (parseInt(colour.slice(1, 3), 16) < 0xa0 ? '#000' : '#fff');

const asMask: Draw = (shapes) =>
  inColour(
    shapes.map((shape) => {
      const fill = maskTone(shape.fill);
      // Without a rim the nose would look like a bite out of the muzzle.
      const rim = fill === '#000' && { stroke: '#fff', strokeWidth: 1.2 };
      return { ...shape, fill, stroke: maskTone(shape.stroke), ...rim };
    }),
  );

/** White on transparent, for the icons that Android tints itself. */
export const inWhite = (picture: (draw: Draw) => string): string =>
  `<mask id="cut">${picture(asMask)}</mask>${square('fill="#fff" mask="url(#cut)"')}`;
