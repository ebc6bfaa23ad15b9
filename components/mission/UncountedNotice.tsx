import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { chargeOn } from '@/domain/serious/ledger';
import type { MotionBlock } from '@/domain/serious/motion';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import type { LocalDate } from '@/types/fields';

const TITLES: Record<MotionBlock, string> = {
  denied: 'Motion permission is off',
  unavailable: 'The step counter is unavailable',
};

/** Why a Serious alarm has no walk. */
export function UncountedNotice({ date, reason }: { date: LocalDate; reason: MotionBlock }): ReactElement {
  const { access } = useEngine().device;
  // An earlier Mission on the same date keeps the date's use.
  const charged = useEngineState(({ data }) => chargeOn(data.uses, date) !== undefined);
  const fixed = useEngineState(({ motion }) => reason === 'denied' && motion === 'granted');
  const cost = charged ? '' : ' No Serious use was charged.';

  return fixed ? (
    <Notice
      kind="success"
      title="Motion permission is on now"
      text={`Steps will count next time. This alarm stays regular.${cost}`}
    />
  ) : (
    <Notice
      kind="warning"
      icon={Footprints}
      title={TITLES[reason]}
      text={`Steps can't be counted, so this is a regular alarm.${cost}`}
      action={{ label: 'Open settings', onPress: () => void access.openSettings('motion') }}
    />
  );
}
