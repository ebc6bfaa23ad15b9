import { createContext, type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { FONTS, type FontWeight, TYPE, type TypeVariant } from '@/constants/scales';
import { useTheme } from '@/hooks/theme-provider';

/** Any colour role, or `muted` for secondary text. */
export type Tone = ColorRole | 'muted';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: Tone;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

/** Sets the tone of the text and icons inside it that name none. */
export const DefaultTone = createContext<Tone>('onSurface');

export function useTone(chosen?: Tone): string {
  const inherited = use(DefaultTone);
  const tone = chosen ?? inherited;
  return useTheme().colors[tone === 'muted' ? 'onSurfaceVariant' : tone];
}

/** Figures are tabular, so that times line up and counters hold still. */
export function Text({
  variant = 'body',
  tone,
  weight,
  align,
  heading,
  style,
  'aria-live': ariaLive,
  ...props
}: TextProps): ReactElement {
  const type = TYPE[variant];
  const look: TextStyle = {
    color: useTone(tone),
    fontFamily: FONTS[weight ?? type.weight],
    fontSize: type.fontSize,
    fontVariant: ['tabular-nums'],
    lineHeight: type.lineHeight,
    textAlign: align,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={type.maxScale}
      // React Native maps `aria-live` to this prop on View, but not on Text.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[look, style]}
    />
  );
}
