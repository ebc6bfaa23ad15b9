import Footprints from 'lucide-react-native/icons/footprints';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';

import { Paw } from '@/components/art/Paw';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { TRIAL_USES } from '@/constants/limits';
import { useAppSettings } from '@/hooks/use-app-state';

export function SeriousFacts(): ReactElement {
  const { stepGoal } = useAppSettings();
  return (
    <Group>
      <Row
        icon={Footprints}
        tint="tertiary"
        title="Only walking stops it"
        subtitle={`${stepGoal} steps, or a goal of your own`}
      />
      <Row
        icon={MoonStar}
        tint="tertiary"
        title="A nudge to rest early"
        subtitle="It comes the evening before"
      />
      <Row
        icon={Paw}
        tint="tertiary"
        title="Free to try"
        subtitle={`${TRIAL_USES} trial uses, plus 1 every month`}
      />
    </Group>
  );
}
