import type { ReactElement } from 'react';

import { Paw } from '@/components/art/Paw';
import { RingFace } from '@/components/ringing/RingFace';
import { Notice } from '@/components/ui/Notice';
import { useWaking } from '@/hooks/use-waking';

export function RingingScreen(): ReactElement | null {
  const waking = useWaking();
  if (waking?.route !== 'ringing') return null;

  return (
    <RingFace ring={waking.ring}>
      {waking.ring.fallback === 'noUses' && (
        <Notice
          kind="warning"
          icon={Paw}
          title="No Serious uses left this month"
          text="This one rings as a regular alarm."
        />
      )}
    </RingFace>
  );
}
