import type { ReactElement } from 'react';

import { ROW, RowContent, type RowContentProps } from '@/components/ui/RowContent';
import { SwitchTrack } from '@/components/ui/Switch';
import { Touchable } from '@/components/ui/Touchable';

interface SwitchRowProps extends Omit<RowContentProps, 'value'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={ROW}>
      <RowContent {...content} />
      <SwitchTrack value={value} />
    </Touchable>
  );
}
