import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Glyph } from '@/components/ui/Icon';
import type { TouchableProps } from '@/components/ui/Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** Makes the chip a radio button; add `role="checkbox"` where several can be chosen. */
  selected?: boolean;
}

export function Chip({ selected, ...props }: ChipProps): ReactElement {
  return (
    <Button
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      size="small"
      variant={selected ? 'filled' : 'neutral'}
      {...props}
    />
  );
}
