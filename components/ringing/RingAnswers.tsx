import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Paw } from '@/components/art/Paw';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import { type RingAction, snoozeRing, stopRing } from '@/domain/rings/actions';
import { snoozesLeft } from '@/domain/rings/ring';
import { useEngine } from '@/hooks/engine-provider';
import { makeStyles } from '@/hooks/theme-provider';
import type { Ring, SeriousRing } from '@/types/ring';

export function RegularAnswers({ ring }: { ring: Ring }): ReactElement {
  const styles = useStyles();
  const engine = useEngine();
  const left = snoozesLeft(ring);

  function answer(action: RingAction): void {
    engine.device.haptics.play('tap');
    void engine.act(action);
  }

  return (
    <View style={styles.answers}>
      {left > 0 && (
        <Button
          label="Snooze"
          detail={`${ring.snoozeMinutes} min · ${left} left`}
          variant="neutral"
          onPress={() => answer(snoozeRing(ring.id))}
          style={styles.snooze}
        />
      )}
      <Button label="Stop" size="large" onPress={() => answer(stopRing(ring.id))} />
    </View>
  );
}

export function SeriousAnswer({ ring }: { ring: SeriousRing }): ReactElement {
  const styles = useStyles();
  const engine = useEngine();
  return (
    <View style={styles.answers}>
      <View>
        <Text variant="button" tone="tertiary" align="center">
          Serious Alarm
        </Text>
        <Text tone="muted" align="center">
          It rings until you walk {ring.mission.goal} steps
        </Text>
      </View>
      <Button
        label="Start walking"
        size="large"
        icon={Paw}
        onPress={() => void engine.startWalking()}
        style={styles.walk}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  answers: { gap: SPACE.lg, paddingBottom: SPACE.sm },
  snooze: { minHeight: 64 },
  walk: { backgroundColor: colors.sun },
}));
