import { type ReactElement, useState } from 'react';

import { Switch } from '@/components/ui/Switch';
import { TimePicker } from '@/components/ui/TimePicker';
import { FIRST_TIME } from '@/constants/limits';
import { useLocale } from '@/hooks/use-app-state';
import type { LocalTime } from '@/types/fields';

interface AlarmTimeFieldProps {
  /** Null is OFF. */
  value: LocalTime | null;
  onChange: (time: LocalTime | null) => void;
  onError: (error: string | null) => void;
}

/** A time or OFF. Switching OFF and back on keeps the time. */
export function AlarmTimeField({ value, onChange, onError }: AlarmTimeFieldProps): ReactElement {
  const { hour12 } = useLocale();
  const [kept, setKept] = useState(value ?? FIRST_TIME);

  function setRinging(rings: boolean): void {
    setKept(value ?? kept);
    onChange(rings ? kept : null);
  }

  return (
    <TimePicker
      value={value ?? kept}
      off={value === null}
      hour12={hour12}
      onChange={onChange}
      onError={onError}
      trailing={<Switch label="Ring" showLabel value={value !== null} onChange={setRinging} />}
    />
  );
}
