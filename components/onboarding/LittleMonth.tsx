import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Paw } from '@/components/art/Paw';
import { Text } from '@/components/ui/Text';
import { weekdayLabels } from '@/components/ui/weekday-labels';
import type { ColorRole } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/scales';
import { useTheme } from '@/hooks/theme-provider';
import { useLocale } from '@/hooks/use-app-state';

interface Tile {
  time: string;
  ground: ColorRole;
  ink: ColorRole;
}

const WORK: Tile = { time: '6:30', ground: 'surfaceContainerLow', ink: 'onSurface' };
const REST: Tile = { ...WORK, time: '8:00' };
const TODAY: Tile = { ...WORK, ground: 'primary', ink: 'onPrimary' };
const HOLIDAY: Tile = { time: 'OFF', ground: 'holidayContainer', ink: 'holiday' };
const SERIOUS: Tile = { time: '5:00', ground: 'tertiaryContainer', ink: 'onTertiaryContainer' };

/** Each from Sunday. */
const WEEKS = [
  [REST, WORK, WORK, TODAY, WORK, WORK, REST],
  [REST, HOLIDAY, WORK, WORK, WORK, WORK, REST],
  [REST, WORK, WORK, WORK, SERIOUS, WORK, REST],
];

/** A picture of what the Calendar becomes once it has rules. */
export function LittleMonth(): ReactElement {
  const { colors } = useTheme();
  const { firstWeekday } = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label="An example calendar: 6:30 on weekdays, 8:00 at weekends, and off on a holiday"
      style={styles.month}
    >
      {weekdayLabels(firstWeekday).map(({ weekday, initial }, column) => (
        <View key={weekday} style={styles.column}>
          <Text allowFontScaling={false} variant="small" tone="muted" align="center">
            {initial}
          </Text>
          {WEEKS.map((week, row) => {
            const tile = week[weekday] ?? WORK;
            return (
              <View key={row} style={[styles.tile, { backgroundColor: colors[tile.ground] }]}>
                <View style={styles.day}>
                  <Text allowFontScaling={false} variant="small" weight="medium" tone={tile.ink}>
                    {row * 7 + column + 1}
                  </Text>
                  {tile === SERIOUS && <Paw size={11} />}
                </View>
                <Text
                  allowFontScaling={false}
                  variant="label"
                  weight="bold"
                  tone={tile.ink}
                  style={styles.time}
                >
                  {tile.time}
                </Text>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flexDirection: 'row', gap: 3, alignSelf: 'center', width: '100%', maxWidth: 400 },
  column: { flex: 1, gap: 3 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    aspectRatio: 0.8,
    borderRadius: RADIUS.sm,
  },
  time: { letterSpacing: -0.4 },
  day: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xxs },
});
