import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { TouchableProps } from '@/components/ui/Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected: boolean;
}

/** A radio button. Add `role="checkbox"` where several can be chosen. */
export function Chip({ selected, ...props }: ChipProps): ReactElement {
  return (
    <Button
      role="radio"
      aria-checked={selected}
      size="small"
      variant={selected ? 'filled' : 'neutral'}
      {...props}
    />
  );
}
