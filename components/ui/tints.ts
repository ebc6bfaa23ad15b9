import type { ColorRole } from '@/constants/colors';

/** A soft ground, with the accent and the text colour that are readable on it. */
export const TINTS = {
  primary: { ground: 'primaryContainer', accent: 'primary', text: 'onPrimaryContainer' },
  tertiary: { ground: 'tertiaryContainer', accent: 'tertiary', text: 'onTertiaryContainer' },
  holiday: { ground: 'holidayContainer', accent: 'holiday', text: 'holiday' },
  success: { ground: 'successContainer', accent: 'success', text: 'onSurface' },
  error: { ground: 'errorContainer', accent: 'error', text: 'onSurface' },
  neutral: { ground: 'surfaceContainerHigh', accent: 'onSurfaceVariant', text: 'onSurfaceVariant' },
} satisfies Record<string, Record<'ground' | 'accent' | 'text', ColorRole>>;

export type Tint = keyof typeof TINTS;
