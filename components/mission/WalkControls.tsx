import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverScene, SceneButton } from '@/components/mission/OverScene';
import { ProgressBar } from '@/components/mission/ProgressBar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH_TARGET } from '@/constants/scales';
import { currentRepeat, missionDeadline, nextRepeatAt } from '@/domain/rings/mission';
import { isSounding } from '@/domain/rings/ring';
import { formatCountdown } from '@/domain/waking/wording';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePedometerCheck } from '@/hooks/use-pedometer-check';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import type { SeriousRing } from '@/types/ring';

const CHECKING = 'To check the counter, walk with your phone for 30 seconds.';

/** The foot of a Mission under way. */
export function WalkControls({ ring }: { ring: SeriousRing }): ReactElement {
  const engine = useEngine();
  const { steps, goal } = ring.mission;
  const sounding = useEngineState(({ now }) => isSounding(ring, now));
  const rangAgain = useEngineState(({ now }) => currentRepeat(ring, now) > 0);
  const check = usePedometerCheck(steps, sounding);
  const checked = sounding ? null : check.progress;
  useAnnouncement(checked === null ? null : CHECKING);

  // A notification's Start walking opens the Mission without asking for motion access.
  const mustAsk = useEngineState(({ motion, foreground }) => foreground && motion === 'undetermined');
  useEffect(() => {
    if (mustAsk) void engine.requestAccess('motion');
  }, [mustAsk, engine]);

  return (
    <OverScene>
      <View style={styles.progress}>
        {checked === null ? (
          <ProgressBar label="Mission progress" progress={steps / goal} />
        ) : (
          <>
            <Text role="alert" aria-live="polite" variant="detail" weight="medium" align="center">
              {CHECKING}
            </Text>
            <ProgressBar label="Step counter check" progress={checked} />
          </>
        )}
      </View>
      <View>
        {sounding ? (
          <SceneButton label="Keep walking" icon={BellRing} onPress={() => void engine.startWalking()} />
        ) : (
          <Countdown ring={ring} />
        )}
        {check.progress === null && (
          <View style={styles.linkRoom}>
            {rangAgain && (
              <Touchable onPress={check.start} style={styles.linkRoom}>
                <Text variant="label" align="center" style={styles.link}>
                  Steps aren&apos;t counting
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </OverScene>
  );
}

function Countdown({ ring }: { ring: SeriousRing }): ReactElement {
  const repeatAt = useEngineState(({ now }) => nextRepeatAt(ring, now));
  const left = formatCountdown(useSecondsUntil(repeatAt ?? missionDeadline(ring)));
  return (
    <View style={styles.countdown}>
      <Icon icon={BellRing} />
      <Text role="timer" weight="medium" align="center" style={styles.countdownText}>
        {repeatAt === null ? `Counts as missed in ${left}` : `Rings again in ${left}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  // As tall as the button that takes its place, so that nothing jumps at a re-ring.
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: 56,
  },
  countdownText: { flexShrink: 1 },
  linkRoom: { justifyContent: 'center', minHeight: TOUCH_TARGET },
  link: { textDecorationLine: 'underline' },
});
