import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { regionName } from '@/services/regions';

export function RegionRow({ region, onPress }: { region: string | null; onPress: () => void }): ReactElement {
  return (
    <Row
      icon={Globe}
      tint="holiday"
      title="Holiday region"
      subtitle={region ? regionName(region) : 'Not chosen'}
      onPress={onPress}
    />
  );
}
