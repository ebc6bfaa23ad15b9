import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SeriousDateSwitch } from '@/components/day/SeriousDateSwitch';
import { QuotaMeter } from '@/components/serious/QuotaMeter';
import { SeriousOutcome } from '@/components/serious/SeriousOutcome';
import { Group } from '@/components/ui/Group';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import { setSeriousDate } from '@/domain/edits/exceptions';
import type { ResolvedDay } from '@/domain/resolution/resolve-day';
import { usedUpBefore } from '@/domain/serious/quota';
import { idleNote } from '@/domain/serious/wording';
import { useEngineState } from '@/hooks/engine-provider';
import { useIsPremium, useOutlook } from '@/hooks/use-app-state';
import { usePreview } from '@/hooks/use-preview';

/** The by-date switch, the meter, and what Serious comes to on this date, or would if it were turned on. */
export function SeriousSection({ day, past }: { day: ResolvedDay; past: boolean }): ReactElement | null {
  const { date } = day;
  const saved = useOutlook();
  const premium = useIsPremium();
  const uses = useEngineState((state) => state.data.uses);
  const turnedOn = usePreview(useMemo(() => setSeriousDate(date, true), [date]));

  const off = day.seriousFrom === null;
  const outlook = off && turnedOn.ok ? turnedOn.outlook : saved;
  const ledgerMatters = !premium && (past ? day.serious : day.alarms.length > 0);
  const status = outlook.forecast(date) ?? (ledgerMatters ? usedUpBefore(uses, date) : null);
  if (past && !status) return null;

  function outcome(): ReactNode {
    // With no limit, there is nothing to weigh before turning it on.
    if (off && status?.rings && status.use === 'premium' && !status.spent) return null;
    return (
      <View testID="serious-outcome" style={styles.outcome}>
        {status ? (
          <SeriousOutcome date={date} status={status} outlook={outlook} hypothetical={off} />
        ) : (
          <Text variant="detail" tone="muted">
            {idleNote(outlook.schedule.day(date))}
          </Text>
        )}
      </View>
    );
  }

  return (
    <>
      <SectionLabel>Serious Alarm</SectionLabel>
      <Group>
        {!past && <SeriousDateSwitch day={day} />}
        <View>
          <QuotaMeter date={date} />
          {outcome()}
        </View>
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingHorizontal: SPACE.inset, paddingBottom: SPACE.inset },
});
