import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ExtraEditor } from '@/components/extra/ExtraEditor';
import { MissingDate } from '@/components/navigation/MissingDate';
import { MissingScreen } from '@/components/navigation/MissingScreen';
import { createExtra } from '@/domain/day/extra-draft';
import { isCalendarDate } from '@/domain/time/dates';
import { useEngine } from '@/hooks/engine-provider';

export function ExtraScreen(): ReactElement {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  const { store, device } = useEngine();
  const isNew = id === 'new';
  // Read once, so that the editor stays up while its alarm is being deleted.
  const [extra] = useState(() => {
    const { data, outlook, now, today } = store.getState();
    if (!isNew) return data.extras.find((each) => each.id === id);
    const extraDate = date ?? today;
    return isCalendarDate(extraDate)
      ? createExtra(device.newId(), extraDate, outlook.schedule, now)
      : undefined;
  });

  if (extra) return <ExtraEditor initial={extra} isNew={isNew} />;
  if (isNew) return <MissingDate />;
  return <MissingScreen title="That extra alarm is gone" text="It may have been deleted." />;
}
