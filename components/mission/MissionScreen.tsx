import type { ReactElement } from 'react';

import { CompleteHeading, StepCount } from '@/components/mission/MissionHeadings';
import { SceneButton, SceneVeil } from '@/components/mission/OverScene';
import { UncountedNotice } from '@/components/mission/UncountedNotice';
import { WalkControls } from '@/components/mission/WalkControls';
import { RingFace } from '@/components/ringing/RingFace';
import { WakingScreen } from '@/components/ringing/WakingScreen';
import { SunriseScene } from '@/components/scene/SunriseScene';
import { useEngine } from '@/hooks/engine-provider';
import { useJustChanged } from '@/hooks/use-just-changed';
import { useWaking } from '@/hooks/use-waking';
import type { SeriousRing } from '@/types/ring';

/** Phones report steps in batches, and the pup trots on through the gaps. */
const BATCH_GAP_MS = 3000;

export function MissionScreen(): ReactElement | null {
  const waking = useWaking();
  if (waking?.route !== 'mission') return null;

  return waking.stage === 'uncounted' ? (
    <RingFace ring={waking.ring}>
      <UncountedNotice date={waking.ring.date} reason={waking.reason} />
    </RingFace>
  ) : (
    <Walk key={waking.ring.id} ring={waking.ring} complete={waking.stage === 'complete'} />
  );
}

/** One scene serves the walk and its end, so that the day breaks without a cut. */
function Walk({ ring, complete }: { ring: SeriousRing; complete: boolean }): ReactElement {
  const engine = useEngine();
  const { steps, goal } = ring.mission;
  const walking = useJustChanged(steps, BATCH_GAP_MS);

  return (
    <WakingScreen
      scheme={complete ? 'light' : 'dark'}
      backdrop={
        <>
          <SunriseScene progress={steps / goal} walking={walking && !complete} />
          {!complete && <SceneVeil />}
        </>
      }
      heading={complete ? <CompleteHeading ring={ring} /> : <StepCount ring={ring} />}
      footer={
        complete ? <SceneButton label="Done" onPress={engine.closeMission} /> : <WalkControls ring={ring} />
      }
    />
  );
}
