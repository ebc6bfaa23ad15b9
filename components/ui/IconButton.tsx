import type { ReactElement } from 'react';

import { Icon, type Glyph } from '@/components/ui/Icon';
import { circle } from '@/components/ui/layout';
import type { Tone } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  label: string;
  variant?: 'plain' | 'tonal';
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, variant === 'tonal' && styles.tonal, props.disabled && styles.disabled, style]}
    >
      <Icon icon={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: circle(TOUCH_TARGET),
  tonal: { backgroundColor: colors.surfaceContainerHigh },
  disabled: { opacity: 0.38 },
}));
