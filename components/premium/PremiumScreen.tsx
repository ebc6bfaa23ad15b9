import type { ReactElement } from 'react';

import { Pitch } from '@/components/premium/Pitch';
import { PremiumFrame } from '@/components/premium/PremiumFrame';
import { RoomProvider } from '@/components/premium/RoomProvider';
import { SmallPrint } from '@/components/premium/SmallPrint';
import { Storefront } from '@/components/premium/Storefront';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/go-back';
import { Notice } from '@/components/ui/Notice';
import { useEngine } from '@/hooks/engine-provider';

export function PremiumScreen(): ReactElement {
  const { purchases } = useEngine();
  return <RoomProvider>{purchases ? <Storefront purchases={purchases} /> : <NoStore />}</RoomProvider>;
}

function NoStore(): ReactElement {
  return (
    <PremiumFrame
      footer={<Button variant="tonal" label="Go back" onPress={goBack} />}
      closing={<SmallPrint />}
    >
      <Pitch offersFirst>
        <Notice
          title="Purchases are unavailable"
          text="This version of Sunfetch isn't connected to a store, so Premium can't be bought or restored here. Your alarms ring as usual."
        />
      </Pitch>
    </PremiumFrame>
  );
}
