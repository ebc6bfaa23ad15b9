import type { ReactElement } from 'react';

import { Footnote } from '@/components/day/Footnote';
import { SeriousBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { alarmLabel } from '@/domain/describe';
import { type Outlook, ringsAsSerious } from '@/domain/outlook';
import type { DayAlarm } from '@/domain/resolution/resolve-day';
import { type DateRange, firstMorningBack, lengthOf, stillRinging } from '@/domain/time-off';
import { countOf, formatShortDate, formatTime } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { useTheme } from '@/hooks/theme-provider';
import { useLocale, useToday } from '@/hooks/use-app-state';

/** What the time off comes to in `outlook`, which already has it: the first alarm after it, and any inside it. */
export function TimeOffOutcome({ outlook, range }: { outlook: Outlook; range: DateRange }): ReactElement {
  const { colors } = useTheme();
  const { hour12 } = useLocale();
  const today = useToday();
  const now = useEngineState((state) => state.now);
  const back = firstMorningBack(outlook.schedule, range);
  const ringing = stillRinging(outlook.schedule, range, now);
  const daysOff = `${countOf(lengthOf(range), 'day')} off`;
  const when = ({ date, time }: DayAlarm): string =>
    `${formatShortDate(date, today)} at ${formatTime(time, hour12)}`;

  return (
    <>
      {back ? (
        <Card bar={colors.sun} testID="first-morning-back">
          <Text variant="small" tone="primary">
            First morning back
          </Text>
          <Text variant="subhead">{when(back)}</Text>
          <Text variant="detail" tone="muted">
            {alarmLabel(back.source)}
          </Text>
          {ringsAsSerious(outlook, back) && <SeriousBadge />}
        </Card>
      ) : (
        <Notice
          kind="warning"
          title="No first morning back"
          text="None of your rules rings in the year after this time off."
        />
      )}
      <Footnote>
        {ringing.length > 0
          ? `${daysOff}. These still ring, because you set them for their own dates:`
          : `${daysOff}, and nothing rings. An override or an extra alarm that you set for one of these dates still would.`}
      </Footnote>
      {ringing.length > 0 && (
        <Group>
          {ringing.map((alarm) => (
            <Row
              key={alarm.at}
              testID="still-rings"
              title={when(alarm)}
              subtitle={alarm.source.kind === 'override' ? 'Date override' : alarmLabel(alarm.source)}
            />
          ))}
        </Group>
      )}
    </>
  );
}
