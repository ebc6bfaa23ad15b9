import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { ColorRole } from '@/constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/scales';
import { makeStyles, useTheme } from '@/hooks/theme-provider';
import { useLargeText } from '@/hooks/use-large-text';

type Variant = 'filled' | 'tonal' | 'neutral' | 'outlined' | 'text' | 'danger' | 'dangerText';

const VARIANTS: Record<Variant, { ground?: ColorRole; ink: ColorRole }> = {
  filled: { ground: 'primary', ink: 'onPrimary' },
  tonal: { ground: 'primaryContainer', ink: 'onPrimaryContainer' },
  neutral: { ground: 'surfaceContainerHigh', ink: 'primary' },
  outlined: { ink: 'primary' },
  text: { ink: 'primary' },
  danger: { ground: 'error', ink: 'onError' },
  dangerText: { ink: 'error' },
};

const LABEL_TYPE = { small: 'label', regular: 'button', large: 'subhead' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Lighter words after the label, as in "Snooze 5 min · 3 left". Screen readers get them as the hint. */
  detail?: string;
  variant?: Variant;
  /** `large` is for waking screens. */
  size?: keyof typeof LABEL_TYPE;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export function Button({
  label,
  detail,
  variant = 'filled',
  size = 'regular',
  icon,
  busy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const detailSeparator = useLargeText() ? '\n' : '  ';
  const look = VARIANTS[variant];
  const ink = props.disabled ? 'outline' : look.ink;
  const ground = look.ground && colors[props.disabled ? 'surfaceContainerHigh' : look.ground];

  return (
    <Touchable
      aria-busy={busy}
      {...(detail && { 'aria-label': label, accessibilityHint: detail })}
      {...props}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[
        styles.button,
        styles[size],
        busy && size === 'regular' && styles.busy,
        variant === 'outlined' && styles.outlined,
        { backgroundColor: ground },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon icon={icon} size={size === 'small' ? 16 : 20} tone={ink} />}
      <Text variant={LABEL_TYPE[size]} tone={ink} align="center" style={styles.label}>
        {label}
        {detail ? <Text tone={ink}>{detailSeparator + detail}</Text> : null}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.lg },
  regular: { minHeight: 56, paddingHorizontal: SPACE.xl },
  large: { minHeight: 72, paddingHorizontal: SPACE.xl },
  // Offsets the spinner's width, so that the label does not wrap.
  busy: { paddingHorizontal: SPACE.md },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  label: { flexShrink: 1 },
}));
