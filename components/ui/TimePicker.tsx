import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffectEvent, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TimeDial } from '@/components/ui/TimeDial';
import { TimeReadout, type TimeUnit } from '@/components/ui/TimeReadout';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/scales';
import { getPickerHint, parsePickerTime } from '@/domain/rules/picker-time';
import { minutesOf, timeOf } from '@/domain/time/dates';
import { formatTime } from '@/domain/time/format';
import { makeStyles } from '@/hooks/theme-provider';
import type { LocalTime } from '@/types/fields';

/** Below this width the figures shrink, to leave room for the trailing control. */
const COMPACT_WIDTH = 330;
const DIAL_SIZE = { oneRing: 224, twoRings: 264 };

interface TimePickerProps {
  /** Keep it in local state, so that it follows `onChange` at once. */
  value: LocalTime;
  onChange: (time: LocalTime) => void;
  /** Why the typed text is not a time, or null once it is. `value` must not be saved while there is an error. */
  onError: (error: string | null) => void;
  hour12: boolean;
  /** Shows OFF in place of the time and the dial. */
  off?: boolean;
  /** Sits beside the time: the "Ring" switch. */
  trailing?: ReactNode;
}

export function TimePicker({
  value,
  onChange,
  onError,
  hour12,
  off = false,
  trailing,
}: TimePickerProps): ReactElement {
  const styles = useStyles();
  const [compact, setCompact] = useState(false);
  const [unit, setUnit] = useState<TimeUnit>('hour');
  // The text is null until the first key, so an untouched field is empty but not wrong.
  const [typing, setTyping] = useState<{ text: string | null; before: LocalTime } | null>(null);
  const [lastValue, setLastValue] = useState(value);

  const typed = typing && typing.text !== null ? parsePickerTime(typing.text, typing.before, hour12) : null;
  const error = typed && 'error' in typed && !off ? typed.error : null;
  const hour = Math.floor(minutesOf(value) / 60);
  const minute = minutesOf(value) % 60;
  // A 12-hour dial stays in its half of the day.
  const firstHour = hour12 && hour >= 12 ? 12 : 0;

  // When something else changes the time, such as the PM button, the text follows it.
  if (value !== lastValue) {
    setLastValue(value);
    const wasTyped = typed && 'time' in typed && typed.time === value;
    if (typing && !wasTyped) setTyping({ text: typed && formatTime(value, hour12), before: value });
  }

  const report = useEffectEvent(onError);
  useLayoutEffect(() => {
    if (error === null) return;
    report(error);
    return () => report(null);
  }, [error]);

  function set(nextHour: number, nextMinute: number): void {
    const time = timeOf(nextHour * 60 + nextMinute);
    if (time !== value) onChange(time);
  }

  function changeText(text: string): void {
    const before = typing?.before ?? value;
    setTyping({ text, before });
    const result = parsePickerTime(text, before, hour12);
    if ('time' in result) onChange(result.time);
  }

  function showDial(next: TimeUnit): void {
    // On the way to "25:00" the text was "2", a time that nobody meant.
    if (typing && error) onChange(typing.before);
    setTyping(null);
    setUnit(next);
  }

  return (
    <View
      onLayout={(event) => setCompact(event.nativeEvent.layout.width < COMPACT_WIDTH)}
      style={styles.card}
    >
      <View style={styles.top}>
        {off ? (
          <Text variant="display" tone="muted">
            OFF
          </Text>
        ) : (
          <TimeReadout
            time={error ? null : value}
            hour12={hour12}
            unit={typing ? null : unit}
            compact={compact}
            onUnit={showDial}
            onPeriod={(pm) => set((hour % 12) + (pm ? 12 : 0), minute)}
          />
        )}
        {trailing}
      </View>
      {!off && (
        <View style={styles.input}>
          {typing ? (
            <TextField
              label="Time"
              value={typing.text ?? ''}
              onChangeText={changeText}
              error={error}
              hint={getPickerHint(typing.before, hour12)}
              autoFocus
              placeholder={typed ? undefined : formatTime(value, hour12)}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              keyboardType="numbers-and-punctuation"
              enterKeyHint="done"
              style={styles.field}
            />
          ) : (
            <TimeDial
              face={unit === 'minute' ? 'minutes' : hour12 ? 'hours12' : 'hours24'}
              size={hour12 ? DIAL_SIZE.oneRing : DIAL_SIZE.twoRings}
              value={unit === 'minute' ? minute : hour - firstHour}
              onChange={(next) => (unit === 'minute' ? set(hour, next) : set(firstHour + next, minute))}
              onPicked={() => setUnit('minute')}
            />
          )}
          <IconButton
            icon={typing ? Clock : Keyboard}
            label={typing ? 'Use the dial' : 'Type the time'}
            onPress={() => (typing ? showDial('hour') : setTyping({ text: null, before: value }))}
            style={typing ? styles.besideField : styles.besideDial}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderRadius: RADIUS.md, backgroundColor: colors.surfaceContainerLow },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 2 * TOUCH_TARGET,
    paddingHorizontal: SPACE.inset,
  },
  input: { paddingBottom: SPACE.inset },
  field: { marginLeft: TOUCH_TARGET + SPACE.md, marginRight: SPACE.inset },
  besideDial: { position: 'absolute', left: 6, bottom: 6 },
  besideField: { position: 'absolute', left: 6, top: 27 },
}));
