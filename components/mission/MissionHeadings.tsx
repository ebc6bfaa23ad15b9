import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { OverScene } from '@/components/mission/OverScene';
import { FADE_IN } from '@/components/ui/motion';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import { encouragement, missionSummary } from '@/domain/waking/wording';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { SeriousRing } from '@/types/ring';
import { useLargeText } from '@/hooks/use-large-text';

export function StepCount({ ring }: { ring: SeriousRing }): ReactElement {
  const { mission } = ring;
  const words = useEngineState(({ now }) => encouragement(ring, now));
  const ofGoal = `of ${mission.goal} steps`;
  useAnnouncement(words);

  return (
    <OverScene>
      <Text role="status" aria-live="polite" variant="button" weight="medium" align="center">
        {words}
      </Text>
      <View accessible role="heading" aria-level={1} aria-label={`${mission.steps} ${ofGoal}`}>
        <Text variant="hero" align="center">
          {mission.steps}
        </Text>
        <Text variant="button" weight="regular" align="center">
          {ofGoal}
        </Text>
      </View>
    </OverScene>
  );
}

export function CompleteHeading({ ring }: { ring: SeriousRing }): ReactElement {
  const { haptics } = useEngine().device;
  const isLargeText = useLargeText();
  const summary = missionSummary(ring);
  useAnnouncement(`Mission complete. ${summary}`);
  useEffect(() => {
    haptics.play('success');
  }, [haptics]);

  return (
    <Animated.View
      role="alert"
      aria-live="assertive"
      style={[styles.complete, !isLargeText && styles.topPadding, FADE_IN]}
    >
      <Text
        heading={1}
        variant="title"
        weight="semibold"
        tone="onPrimaryContainer"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        Mission complete
      </Text>
      <Text variant="button" weight="regular" tone="onPrimaryContainer" align="center">
        {summary}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  complete: { gap: SPACE.xs },
  topPadding: { paddingTop: SPACE.xl },
  title: { fontSize: 34, lineHeight: 42 },
});
