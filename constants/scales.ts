/** `inset` is the side padding inside cards and rows. */
export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, inset: 14, lg: 16, xl: 24 } as const;

export const RADIUS = { sm: 12, md: 16, lg: 20, sheet: 28, pill: 999 } as const;

/** The least width and height of anything that can be pressed. */
export const TOUCH_TARGET = 44;

/** On a tablet, content stops at this width and is centred. */
export const CONTENT_WIDTH = 560;
/** The Calendar's maximum width, which is larger because a grid has no long lines of text. */
export const CALENDAR_WIDTH = 760;

export const MOTION_MS = 180;

export const FONTS = {
  light: 'Figtree_300Light',
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export type FontWeight = keyof typeof FONTS;

interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** How far the phone's text size may enlarge it. Type that is already large needs less. */
  maxScale: number;
}

export const TYPE = {
  hero: { fontSize: 88, lineHeight: 100, weight: 'light', maxScale: 1 },
  display: { fontSize: 48, lineHeight: 56, weight: 'light', maxScale: 1.2 },
  title: { fontSize: 28, lineHeight: 34, weight: 'regular', maxScale: 1.5 },
  headline: { fontSize: 22, lineHeight: 28, weight: 'regular', maxScale: 1.6 },
  subhead: { fontSize: 20, lineHeight: 26, weight: 'semibold', maxScale: 1.8 },
  button: { fontSize: 17, lineHeight: 22, weight: 'semibold', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 19, weight: 'semibold', maxScale: 2 },
  detail: { fontSize: 14, lineHeight: 19, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 17, weight: 'regular', maxScale: 2 },
  small: { fontSize: 12, lineHeight: 16, weight: 'semibold', maxScale: 2 },
} satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE;
