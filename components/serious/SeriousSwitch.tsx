import type { ReactElement } from 'react';

import { Paw } from '@/components/art/Paw';
import { useSeriousIntro } from '@/components/serious/use-serious-intro';
import type { RowContentProps } from '@/components/ui/RowContent';
import { SwitchRow } from '@/components/ui/SwitchRow';

interface SeriousSwitchProps extends Omit<RowContentProps, 'value'> {
  value: boolean;
  onChange: (serious: boolean) => void;
}

/** A switch for Serious that explains itself the first time. */
export function SeriousSwitch({ value, onChange, ...content }: SeriousSwitchProps): ReactElement {
  const { turnOn, intro } = useSeriousIntro(() => onChange(true));
  return (
    <>
      <SwitchRow icon={Paw} {...content} value={value} onChange={value ? onChange : turnOn} />
      {intro}
    </>
  );
}
