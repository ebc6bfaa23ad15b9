import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { alarmLabel, describeAlarm } from '@/domain/describe';
import type { DayAlarm } from '@/domain/resolution/resolve-day';
import { useTheme } from '@/hooks/theme-provider';
import { useLocale, useToday } from '@/hooks/use-app-state';

/** `alarm` is undefined until dates are picked. The card is there even then, so the calendar under it holds still. */
export function FirstMorningBack({ alarm }: { alarm: DayAlarm | null | undefined }): ReactElement {
  const { colors } = useTheme();
  const { hour12 } = useLocale();
  const today = useToday();
  const missing = alarm === null ? 'No rule rings after it' : 'Pick your days to see';

  return (
    <Card bar={colors.sun} inactive={!alarm} testID="first-morning-back">
      <Text variant="small" tone="primary" numberOfLines={1}>
        {alarm ? `First morning back · ${alarmLabel(alarm.source)}` : 'First morning back'}
      </Text>
      <Text variant={alarm ? 'button' : 'body'} aria-live="polite">
        {alarm ? describeAlarm(alarm, today, hour12) : missing}
      </Text>
    </Card>
  );
}
