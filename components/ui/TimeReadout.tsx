import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/scales';
import { timeParts } from '@/domain/time/format';
import { makeStyles } from '@/hooks/theme-provider';
import type { LocalTime } from '@/types/fields';

export type TimeUnit = 'hour' | 'minute';

interface TimeReadoutProps {
  /** Null while the typed text is not a time. */
  time: LocalTime | null;
  hour12: boolean;
  /** The unit that the dial is setting. */
  unit: TimeUnit | null;
  compact: boolean;
  onUnit: (unit: TimeUnit) => void;
  onPeriod: (pm: boolean) => void;
}

/** The time picker's large hour and minute, with AM and PM. */
export function TimeReadout({
  time,
  hour12,
  unit,
  compact,
  onUnit,
  onPeriod,
}: TimeReadoutProps): ReactElement {
  const styles = useStyles();
  const parts = time === null ? null : timeParts(time, hour12);
  const [hour, minute] = parts?.clock.split(':') ?? [];
  const figures = compact ? styles.compactFigures : styles.figures;

  function unitButton(name: TimeUnit, label: string, text: string | undefined): ReactElement {
    const active = unit === name;
    return (
      <Touchable
        aria-label={`${label}, ${text ?? 'not set'}`}
        aria-current={active}
        accessibilityState={{ selected: active }}
        onPress={() => onUnit(name)}
        style={[styles.unit, active && styles.active]}
      >
        <Text variant="display" tone={active ? 'onPrimaryContainer' : 'onSurface'} style={figures}>
          {text ?? '--'}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.readout}>
      {unitButton('hour', 'Hour', hour)}
      <Text aria-hidden variant="display" style={[figures, !compact && styles.colon]}>
        :
      </Text>
      {unitButton('minute', 'Minute', minute)}
      {hour12 && (
        <View role="radiogroup" aria-label="Half of the day">
          {(['AM', 'PM'] as const).map((period) => {
            const chosen = parts?.period === period;
            return (
              <Touchable
                key={period}
                role="radio"
                aria-checked={chosen}
                disabled={time === null}
                onPress={() => onPeriod(period === 'PM')}
                style={[styles.periodTarget, period === 'AM' && styles.upperTarget]}
              >
                <View style={[styles.period, chosen && styles.chosenPeriod]}>
                  <Text variant="label" tone={chosen ? 'onPrimary' : 'muted'} maxFontSizeMultiplier={1.4}>
                    {period}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  readout: { flexDirection: 'row', alignItems: 'center' },
  figures: { fontSize: 54, lineHeight: 62 },
  compactFigures: { fontSize: 38, lineHeight: 54 },
  unit: { alignItems: 'center', minWidth: 52, paddingHorizontal: SPACE.xs, borderRadius: RADIUS.sm },
  colon: { marginHorizontal: SPACE.xxs },
  active: { backgroundColor: colors.primaryContainer },
  periodTarget: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingLeft: SPACE.xs,
    borderRadius: SPACE.sm,
  },
  upperTarget: { justifyContent: 'flex-end' },
  period: { alignItems: 'center', padding: SPACE.xs, borderRadius: SPACE.sm },
  chosenPeriod: { backgroundColor: colors.primary },
}));
