import BellRing from 'lucide-react-native/icons/bell-ring';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { Group } from '@/components/ui/Group';
import { Stepper } from '@/components/ui/Stepper';
import { REPEAT_MINUTES, STEP_GOAL } from '@/constants/limits';
import { useSettingsForm } from '@/hooks/use-settings-form';

export function SeriousRows(): ReactElement {
  const { settings, change } = useSettingsForm();
  const { stepGoal, repeatMinutes } = settings;
  return (
    <>
      <Group>
        <Stepper
          icon={Footprints}
          tint="tertiary"
          title="Step goal"
          min={STEP_GOAL.min}
          max={STEP_GOAL.max}
          step={50}
          slider
          value={stepGoal}
          onChange={(steps) => change({ stepGoal: steps })}
        />
        <Stepper
          icon={BellRing}
          tint="tertiary"
          title="Repeat interval"
          min={REPEAT_MINUTES.min}
          max={REPEAT_MINUTES.max}
          value={repeatMinutes}
          format={(minutes) => `${minutes} min`}
          onChange={(minutes) => change({ repeatMinutes: minutes })}
        />
      </Group>
      <Footnote>{`It rings every ${repeatMinutes} min until you've walked ${stepGoal} steps.`}</Footnote>
    </>
  );
}
