import type { ReactElement } from 'react';

import { Drawing } from '@/components/art/Drawing';
import { SUN_ASLEEP, SUN_AWAKE } from '@/constants/artwork';

/** `size` includes the glow; the disc is about half of it. */
export function Sun({ awake = false, size = 176 }: { awake?: boolean; size?: number }): ReactElement {
  return <Drawing {...(awake ? SUN_AWAKE : SUN_ASLEEP)} width={size} />;
}
