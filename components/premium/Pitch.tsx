import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Benefits } from '@/components/premium/Benefits';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { benefitsFor } from '@/domain/premium/benefits';

interface PitchProps {
  /** For where the whole list would push the offers out of sight. */
  offersFirst: boolean;
  children: ReactNode;
}

/** The benefits around the offers, the one that the user came for first. */
export function Pitch({ offersFirst, children }: PitchProps): ReactElement {
  const { wanted, others } = benefitsFor(useLocalSearchParams().feature);
  return offersFirst ? (
    <>
      {wanted && <Benefits wanted={wanted} />}
      {children}
      <SectionLabel>{wanted ? 'Also included' : 'Included'}</SectionLabel>
      <Benefits others={others} />
    </>
  ) : (
    <>
      <Benefits wanted={wanted} others={others} />
      {children}
    </>
  );
}
