import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pup } from '@/components/art/Pup';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/components/ui/tints';
import { RADIUS, SPACE } from '@/constants/scales';
import type { AlarmCheck } from '@/domain/access/alarm-checks';
import { countOf, formatRelativeDate, formatTime } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { useTheme } from '@/hooks/theme-provider';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLargeText } from '@/hooks/use-large-text';

const VERDICTS = {
  rings: { ...TINTS.success, icon: CircleCheck, title: 'Your alarms will ring' },
  noAlarm: { ...TINTS.primary, icon: CircleCheck, title: 'Your phone is ready' },
  atRisk: { ...TINTS.tertiary, icon: TriangleAlert, title: 'You could miss an alarm' },
  blocked: { ...TINTS.error, icon: CircleAlert, title: 'Your alarms may not ring' },
};

function verdictFor(problems: AlarmCheck[], hasAlarm: boolean): keyof typeof VERDICTS {
  if (problems.length === 0) return hasAlarm ? 'rings' : 'noAlarm';
  return problems.some(({ blocking }) => blocking) ? 'blocked' : 'atRisk';
}

/** The answer to "will it ring?". */
export function Verdict({ problems }: { problems: AlarmCheck[] }): ReactElement {
  const { colors } = useTheme();
  const largeText = useLargeText();
  const next = useEngineState(
    ({ next: alarm, today, locale }) =>
      alarm && `Next at ${formatTime(alarm.time, locale.hour12)} ${formatRelativeDate(alarm.date, today)}`,
  );
  const { ground, accent, text, icon, title } = VERDICTS[verdictFor(problems, next !== null)];
  const fine = problems.length === 0;
  useAnnouncement(title);

  return (
    <View style={[styles.card, { backgroundColor: colors[ground] }]}>
      <View accessible role="status" aria-live="polite" style={styles.words}>
        <Icon icon={icon} size={28} tone={accent} />
        <Text variant="subhead" tone={text}>
          {title}
        </Text>
        <Text variant="detail" tone={text}>
          {fine ? (next ?? 'No alarm is set.') : `${countOf(problems.length, 'thing')} to look at below`}
        </Text>
      </View>
      {!largeText && <Pup pose={fine ? 'standing' : 'sleeping'} size={96} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
  },
  words: { flex: 1, gap: SPACE.xs },
});
