import type { ReactElement } from 'react';

import { Drawing } from '@/components/art/Drawing';
import { PUP_SLEEPING, PUP_STANDING } from '@/constants/artwork';

const POSES = { standing: PUP_STANDING, sleeping: PUP_SLEEPING };

export type PupPose = keyof typeof POSES;

export function Pup({ pose = 'standing', size = 112 }: { pose?: PupPose; size?: number }): ReactElement {
  return <Drawing {...POSES[pose]} width={size} />;
}
