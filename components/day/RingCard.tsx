import type { ReactElement } from 'react';

import { TimeCard } from '@/components/day/TimeCard';
import { sourceEditorLink } from '@/components/navigation/links';
import { SeriousBadge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { RecordedEntry } from '@/domain/day/entries';
import { alarmNotes, sourceLine } from '@/domain/day/explain';
import { describeFallback, describeRing } from '@/domain/day/ring-story';
import { undoSkip } from '@/domain/rings/actions';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useLocale, useOutlook } from '@/hooks/use-app-state';

/** A ring on record, with its story. */
export function RingCard({ entry, past }: { entry: RecordedEntry; past: boolean }): ReactElement {
  const { ring, plan } = entry;
  const engine = useEngine();
  const { day, zone } = useOutlook().schedule;
  const { hour12 } = useLocale();
  const ahead = useEngineState((state) => plan !== null && plan.alarm.at > state.now);

  return (
    <TimeCard
      time={ring.time}
      source={plan?.source}
      caption={plan ? sourceLine(plan.source) : ring.label}
      notes={[describeFallback(ring), ...(plan ? alarmNotes(plan, day(ring.date), zone, hour12) : [])]}
      badge={ring.mission && <SeriousBadge />}
      link={plan && !past ? sourceEditorLink(plan.source) : undefined}
      trailing={
        ahead &&
        ring.end?.outcome === 'skipped' && (
          <Button
            label="Undo"
            variant="tonal"
            size="small"
            onPress={() => void engine.act(undoSkip(ring.id))}
          />
        )
      }
    >
      <Text variant="label" tone={ring.state === 'missed' ? 'error' : 'onSurface'}>
        {describeRing(ring, zone, hour12)}
      </Text>
    </TimeCard>
  );
}
