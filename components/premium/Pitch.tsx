import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Benefits } from '@/components/premium/Benefits';
import { useRoom } from '@/components/premium/use-room';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { benefitsFor } from '@/domain/premium/benefits';

/** With less room than this, the whole list would push the offers out of sight. */
const ROOM_FOR_LIST = 690;

/** The benefits around the offers, the one that the user came for first. */
export function Pitch({ children }: { children: ReactNode }): ReactElement {
  const { wanted, others } = benefitsFor(useLocalSearchParams().feature);
  const roomy = useRoom() >= ROOM_FOR_LIST;
  return (
    <>
      {(roomy || wanted) && <Benefits wanted={wanted} others={roomy ? others : []} />}
      {children}
      {!roomy && <SectionLabel>{wanted ? 'Also included' : 'Included'}</SectionLabel>}
      {!roomy && <Benefits others={others} />}
    </>
  );
}
