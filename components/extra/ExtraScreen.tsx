import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ExtraEditor } from '@/components/extra/ExtraEditor';
import { MissingDate } from '@/components/navigation/MissingDate';
import { MissingScreen } from '@/components/navigation/MissingScreen';
import { newExtra } from '@/domain/day/extra-draft';
import { isCalendarDate } from '@/domain/time/dates';
import { useEngine } from '@/hooks/engine-provider';

export function ExtraScreen(): ReactElement {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  const { store, device } = useEngine();
  // Read once, so that the editor stays up while its alarm is being deleted.
  const [extra] = useState(() => {
    const { data, today } = store.getState();
    return id === 'new'
      ? newExtra(device.newId(), date ?? today)
      : data.extras.find((each) => each.id === id);
  });

  if (!extra) return <MissingScreen title="That extra alarm is gone" text="It may have been deleted." />;
  if (id === 'new' && !isCalendarDate(extra.date ?? '')) return <MissingDate />;
  return <ExtraEditor initial={extra} isNew={id === 'new'} />;
}
