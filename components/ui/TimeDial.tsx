import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

import { dialMarks, handAt, valueAt, type DialFace } from '@/components/ui/dial-geometry';
import { circle } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Point } from '@/constants/artwork';
import { TOUCH_TARGET } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

/** A touch that moves less than this is a tap, and lands on a printed number. */
const TAP_SLOP = 6;
/** How long after a finger lifts its press may still arrive. */
const PRESS_ECHO_MS = 150;
/** The most that twelve numbers on the inner ring can take. A finger picks the nearest, wherever it lands. */
const INNER_MARK = 32;

interface TimeDialProps {
  face: DialFace;
  size: number;
  value: number;
  onChange: (value: number) => void;
  /** The finger lifted, or a number was pressed. */
  onPicked: () => void;
}

function circleAt({ x, y }: Point, size: number): ViewStyle {
  return { ...circle(size), position: 'absolute', left: x - size / 2, top: y - size / 2 };
}

export function TimeDial({ face, size, value, onChange, onPicked }: TimeDialProps): ReactElement {
  const styles = useStyles();
  const [finger, setFinger] = useState<'away' | 'down' | 'dragging' | 'lifted'>('away');
  const marks = dialMarks(face);
  const hand = handAt(face, value, size);
  const centre = size / 2;

  useEffect(() => {
    if (finger !== 'lifted') return;
    const timer = setTimeout(() => setFinger('away'), PRESS_ECHO_MS);
    return () => clearTimeout(timer);
  }, [finger]);

  function pointAt(point: Point, minuteStep: number): void {
    const next = valueAt(face, point, size, minuteStep);
    if (next !== null) onChange(next);
  }

  // It starts on contact, before a scroll view around it can claim the touch.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => {
      // In a browser, Space and Enter also start gestures. Those are left to the buttons.
      if (event.pointerType === PointerType.KEY) return;
      setFinger('down');
      pointAt(event, 5);
    })
    .onUpdate((event) => {
      if (finger !== 'dragging' && Math.hypot(event.translationX, event.translationY) < TAP_SLOP) return;
      setFinger('dragging');
      pointAt(event, 1);
    })
    .onFinalize((event) => {
      if (event.pointerType === PointerType.KEY) return;
      setFinger('lifted');
      onPicked();
    });

  // For keyboards and screen readers. A finger's press is ignored, since the gesture has dealt with it.
  function press(mark: number): void {
    if (finger !== 'away') return;
    onChange(mark);
    onPicked();
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        role="group"
        aria-label={face === 'minutes' ? 'Minute dial' : 'Hour dial'}
        style={[circle(size), styles.dial]}
      >
        <View style={[styles.arm, { transform: [{ rotate: `${hand.angle}rad` }] }]}>
          <View style={[styles.ink, { top: centre - hand.length, height: hand.length }]} />
        </View>
        <View style={[styles.ink, circle(8)]} />
        <View style={[styles.ink, circleAt(hand, 12)]} />
        {marks.map((mark, index) => {
          const chosen = mark.value === value;
          const inner = index >= 12;
          return (
            // Keyed by place, so that the focus stays on the dial when hours give way to minutes.
            <Touchable
              key={index}
              aria-label={mark.label}
              aria-current={chosen}
              accessibilityState={{ selected: chosen }}
              onPress={() => press(mark.value)}
              style={[
                circleAt(handAt(face, mark.value, size), inner ? INNER_MARK : TOUCH_TARGET),
                inner && styles.overHand,
                chosen && styles.ink,
              ]}
            >
              <Text
                variant={inner ? 'detail' : 'body'}
                tone={chosen ? 'onPrimary' : inner ? 'muted' : 'onSurface'}
                maxFontSizeMultiplier={1.3}
              >
                {mark.text}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colors) => ({
  dial: { alignSelf: 'center', backgroundColor: colors.surfaceContainerHigh },
  arm: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  overHand: { backgroundColor: colors.surfaceContainerHigh },
  ink: { backgroundColor: colors.primary },
}));
