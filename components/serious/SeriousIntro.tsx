import BellRing from 'lucide-react-native/icons/bell-ring';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Paw } from '@/components/art/Paw';
import { SunriseScene } from '@/components/scene/SunriseScene';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { RADIUS } from '@/constants/scales';
import { FREE_ALLOWANCE } from '@/domain/serious/wording';
import { countOf } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { useAppSettings, useIsPremium } from '@/hooks/use-app-state';
import type { MotionAccess } from '@/types/access';

const DAWN = 0.55;
const SCENE_SHARE = 0.21;

const COUNTING: Record<MotionAccess, string> = {
  undetermined: 'Your phone will ask for motion access next, to count them.',
  granted: 'Your phone counts them, and the pup fetches the sun.',
  denied: "Counting them needs motion access, which is off in your phone's settings.",
  unavailable: "This phone can't count steps, so it will ring as a regular alarm.",
};

interface SeriousIntroProps {
  visible: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

/** What a Serious Alarm is, shown before the first one is set. */
export function SeriousIntro({ visible, onAccept, onDecline }: SeriousIntroProps): ReactElement {
  const { stepGoal, repeatMinutes } = useAppSettings();
  const premium = useIsPremium();
  const motion = useEngineState((state) => state.motion);
  const { height } = useWindowDimensions();

  return (
    <Sheet
      visible={visible}
      title="It stops only when you walk"
      onClose={onDecline}
      footer={
        <>
          <Button label="Turn on" onPress={onAccept} />
          <Button label="Not now" variant="text" size="small" onPress={onDecline} />
        </>
      }
    >
      <View style={[styles.scene, { height: height * SCENE_SHARE }]}>
        <SunriseScene progress={DAWN} walking />
      </View>
      <Group>
        <Row icon={Footprints} title={`Walk ${stepGoal} steps`} subtitle={COUNTING[motion]} />
        <Row
          icon={BellRing}
          title="No Snooze, no Stop"
          subtitle={`It rings again every ${countOf(repeatMinutes, 'minute')} until you get there.`}
        />
        {!premium && (
          <Row
            icon={Paw}
            tint="tertiary"
            title={FREE_ALLOWANCE}
            subtitle="A date counts once, and only when it rings."
          />
        )}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({ scene: { borderRadius: RADIUS.lg, overflow: 'hidden' } });
