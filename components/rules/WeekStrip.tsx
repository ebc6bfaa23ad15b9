import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Paw } from '@/components/art/Paw';
import { Icon } from '@/components/ui/Icon';
import { ROW_OF_SEVEN } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/scales';
import { weekdayHolder } from '@/domain/rules/draft';
import { weekOrder } from '@/domain/time/dates';
import { formatCellTime, formatTime, shortWeekdayName, weekdayName } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { makeStyles } from '@/hooks/theme-provider';
import { useLocale } from '@/hooks/use-app-state';

/** Seven columns leave little room for larger text. */
const FITTED = { maxFontSizeMultiplier: 1.2, numberOfLines: 1, adjustsFontSizeToFit: true };
/** "12:15a" needs smaller type than "18:30". */
const LONGEST_LARGE_TIME = 5;

function WeekDay({ weekday }: { weekday: number }): ReactElement {
  const styles = useStyles();
  const { hour12 } = useLocale();
  const rule = useEngineState((state) => weekdayHolder(state.data.rules, weekday));
  const time = rule?.enabled ? rule.time : null;
  const serious = time !== null && rule?.serious;
  const text = time ? formatCellTime(time, hour12) : 'OFF';
  const tone = time ? 'onPrimaryContainer' : 'muted';

  return (
    <Touchable
      aria-label={`Every ${weekdayName(weekday)}, ${time ? formatTime(time, hour12) : 'alarm off'}${serious ? ', Serious' : ''}`}
      onPress={() =>
        router.navigate({ pathname: '/rule/[id]', params: { id: 'new', weekday: String(weekday) } })
      }
      style={styles.target}
    >
      <View style={[styles.day, time !== null && styles.ringing]}>
        <Text variant="small" weight="medium" tone={tone} {...FITTED}>
          {shortWeekdayName(weekday)}
        </Text>
        <Text
          variant={text.length > LONGEST_LARGE_TIME ? 'small' : 'label'}
          weight={time ? 'bold' : 'semibold'}
          tone={tone}
          {...FITTED}
        >
          {text}
        </Text>
        {serious && <Icon icon={Paw} size={12} tone="tertiary" />}
      </View>
    </Touchable>
  );
}

/** What the weekday rules make of a week. Each day opens an editor for that day alone. */
export const WeekStrip = memo(function WeekStrip(): ReactElement {
  const { firstWeekday } = useLocale();
  return (
    <View role="group" aria-label="Your week" style={ROW_OF_SEVEN}>
      {weekOrder(firstWeekday).map((weekday) => (
        <WeekDay key={weekday} weekday={weekday} />
      ))}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  target: { flex: 1, paddingHorizontal: '0.45%', borderRadius: RADIUS.sm },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceContainerLow,
  },
  ringing: { backgroundColor: colors.primaryContainer },
}));
