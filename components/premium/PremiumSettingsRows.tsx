import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { Group, GroupSection } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useEngine } from '@/hooks/engine-provider';
import { useStanding } from '@/hooks/use-standing';
import { useStoreRequests } from '@/hooks/use-store-requests';
import type { Purchases } from '@/services/purchases';

const RESTORE = { icon: RotateCcw, title: 'Restore purchases' };

export function PremiumSettingsRows(): ReactElement {
  const { purchases } = useEngine();
  const { plan, detail, notice } = useStanding();
  return (
    <Group>
      <Row
        icon={Crown}
        tint="tertiary"
        title="Premium"
        subtitle={`${plan} · ${notice?.title ?? detail}`}
        onPress={() => router.navigate('/premium')}
      />
      {purchases ? (
        <RestoreRow purchases={purchases} />
      ) : (
        <Row {...RESTORE} subtitle="Not available in this version" disabled />
      )}
    </Group>
  );
}

function RestoreRow({ purchases }: { purchases: Purchases }): ReactElement {
  const { send, inFlight, message } = useStoreRequests(purchases);
  return (
    <>
      <Row
        {...RESTORE}
        subtitle={inFlight ? 'Waiting for the store…' : 'After a reinstall, or on a new phone'}
        chevron={false}
        onPress={() => send('restore')}
      />
      {message && (
        <GroupSection>
          <Notice {...message} />
        </GroupSection>
      )}
    </>
  );
}
