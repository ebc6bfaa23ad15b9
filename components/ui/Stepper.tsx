import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { ROW, RowContent, type RowContentProps } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { SPACE, TOUCH_TARGET } from '@/constants/scales';
import { useTheme } from '@/hooks/theme-provider';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsNarrow } from '@/hooks/use-is-narrow';

/** At a font scale of 1. If the label would be narrower, the buttons wrap onto a second line. */
const MIN_LABEL_WIDTH = { withIcon: 120, withoutIcon: 80 };

interface StepperProps extends Pick<RowContentProps, 'title' | 'icon' | 'tint'> {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  /** Adds a slider for a long range. It reports once, when the finger lifts. */
  slider?: boolean;
}

/** A row with buttons named "Decrease <title>" and "Increase <title>". */
export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
  slider = false,
  icon,
  ...content
}: StepperProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const visibleIcon = useIsNarrow() ? undefined : icon;
  const minLabelWidth = fontScale * (visibleIcon ? MIN_LABEL_WIDTH.withIcon : MIN_LABEL_WIDTH.withoutIcon);
  const [dragged, setDragged] = useState<number | null>(null);
  const [spoken, setSpoken] = useState<string>();
  useAnnouncement(spoken);
  // On a busy phone several taps arrive before `value` has caught up.
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });

  function commitValue(requestedValue: number): void {
    const next = clamp(requestedValue, min, max);
    latest.current = next;
    setDragged(null);
    setSpoken(format(next));
    onChange(next);
  }

  return (
    <View role="group" aria-label={content.title}>
      <View style={styles.row}>
        <View style={[styles.label, { flexBasis: minLabelWidth }]}>
          <RowContent {...content} icon={visibleIcon} />
        </View>
        <View style={styles.controls}>
          <IconButton
            icon={Minus}
            label={`Decrease ${content.title}`}
            variant="tonal"
            disabled={value <= min}
            onPress={() => commitValue(latest.current - step)}
          />
          <View accessible aria-live="polite" style={styles.value}>
            <Text weight="semibold" align="center">
              {format(dragged ?? value)}
            </Text>
          </View>
          <IconButton
            icon={Plus}
            label={`Increase ${content.title}`}
            variant="tonal"
            disabled={value >= max}
            onPress={() => commitValue(latest.current + step)}
          />
        </View>
      </View>
      {slider && (
        // The buttons serve keyboards and screen readers, which the slider does not in a browser.
        <View aria-hidden style={styles.track}>
          <Slider
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            tapToSeek
            onSlidingStart={setDragged}
            onValueChange={(next) => setDragged((current) => (current === null ? null : next))}
            onSlidingComplete={commitValue}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outlineVariant}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW, flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  value: { minWidth: 64, flexShrink: 1 },
  track: { paddingHorizontal: SPACE.inset, paddingBottom: SPACE.xs },
  slider: { height: TOUCH_TARGET },
});
