import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { HollowPaw } from '@/components/art/HollowPaw';
import { Paw } from '@/components/art/Paw';
import { dayLink } from '@/components/navigation/links';
import { Group, GroupSection } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import { sortedBy } from '@/domain/lists';
import { plannedDays, type SeriousDay } from '@/domain/serious/quota';
import { FREE_ALLOWANCE, statusLabel } from '@/domain/serious/wording';
import { formatShortDate } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { useIsPremium, useOutlook, useToday } from '@/hooks/use-app-state';
import type { LocalDate } from '@/types/fields';

const MOST_ROWS = 12;

interface UsesListProps {
  /** The date whose screen is already open. */
  shown?: LocalDate;
  onLeave: () => void;
}

/** The dates that took a Serious use and those that are waiting for one. Each leads to its day. */
export function UsesList({ shown, onLeave }: UsesListProps): ReactElement {
  const outlook = useOutlook();
  const today = useToday();
  const premium = useIsPremium();
  const uses = useEngineState((state) => state.data.uses);
  const planned = useMemo(() => plannedDays(outlook, today, MOST_ROWS + 1), [outlook, today]);
  const used = sortedBy(uses, (use) => use.date)
    .slice(-MOST_ROWS)
    .map(({ date, kind }): SeriousDay => ({ date, status: { rings: true, use: kind, spent: true } }));

  function open(date: LocalDate): void {
    onLeave();
    if (date !== shown) router.navigate(dayLink(date));
  }

  function list(days: SeriousDay[], whenEmpty: string): ReactElement {
    return (
      <Group>
        {days.map((day) => (
          <Row
            key={day.date}
            icon={day.status.rings ? Paw : HollowPaw}
            tint={day.status.rings ? 'tertiary' : 'neutral'}
            title={formatShortDate(day.date, today)}
            subtitle={statusLabel(day)}
            onPress={() => open(day.date)}
          />
        ))}
        {days.length === 0 && (
          <GroupSection>
            <Text variant="detail" tone="muted">
              {whenEmpty}
            </Text>
          </GroupSection>
        )}
      </Group>
    );
  }

  return (
    <>
      <Text variant="detail" tone="muted" style={styles.terms}>
        {premium
          ? 'Premium has no limit, and it spends none of your trials or monthly uses.'
          : `${FREE_ALLOWANCE}. A date counts once, when its first Serious Alarm rings. A month's use does not carry over.`}
      </Text>
      <SectionLabel>{uses.length > MOST_ROWS ? `Last ${MOST_ROWS} used` : 'Used'}</SectionLabel>
      {list(used, 'No Serious Alarm has rung yet.')}
      <SectionLabel>{planned.length > MOST_ROWS ? `Next ${MOST_ROWS} planned` : 'Planned'}</SectionLabel>
      {list(planned.slice(0, MOST_ROWS), "None. Turn Serious on for a morning you can't miss.")}
    </>
  );
}

const styles = StyleSheet.create({ terms: { paddingHorizontal: SPACE.xs } });
