import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { SNOOZE_COUNT, SNOOZE_MINUTES } from '@/constants/limits';
import { countOf } from '@/domain/time/format';
import type { Snooze } from '@/types/rule';

interface SnoozeRowProps {
  title?: string;
  value: Snooze;
  onChange: (change: Partial<Snooze>) => void;
}

export function SnoozeRow({
  title = 'Snooze',
  value: { snoozeMinutes, snoozeCount },
  onChange,
}: SnoozeRowProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const summary = snoozeCount === 0 ? 'Off' : `${snoozeMinutes} min, up to ${countOf(snoozeCount, 'time')}`;

  return (
    <>
      <Row icon={AlarmClock} title={title} subtitle={summary} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={close} footer={<Button label="Done" onPress={close} />}>
        <Group>
          <Stepper
            title="Snooze interval"
            min={SNOOZE_MINUTES.min}
            max={SNOOZE_MINUTES.max}
            value={snoozeMinutes}
            format={(minutes) => `${minutes} min`}
            onChange={(minutes) => onChange({ snoozeMinutes: minutes })}
          />
          <Stepper
            title="Snooze count"
            min={SNOOZE_COUNT.min}
            max={SNOOZE_COUNT.max}
            value={snoozeCount}
            format={(count) => (count === 0 ? 'Off' : countOf(count, 'time'))}
            onChange={(count) => onChange({ snoozeCount: count })}
          />
        </Group>
      </Sheet>
    </>
  );
}
