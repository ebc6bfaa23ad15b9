import Crown from 'lucide-react-native/icons/crown';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import type { Standing } from '@/domain/premium/standing';

interface PlanSummaryProps {
  standing: Standing;
  onManage: () => void;
}

export function PlanSummary({ standing, onManage }: PlanSummaryProps): ReactElement {
  return (
    <Group>
      <Row testID="plan" icon={Crown} tint="tertiary" title={standing.plan} subtitle={standing.detail} />
      {standing.manageable && (
        <Row
          icon={Store}
          title="Manage subscription"
          subtitle="Opens your store account"
          onPress={onManage}
        />
      )}
    </Group>
  );
}
