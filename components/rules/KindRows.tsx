import type { ReactElement } from 'react';

import { KINDS } from '@/components/rules/kinds';
import { PremiumBadge } from '@/components/ui/Badge';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { type EntryKind, needsPremium } from '@/domain/rules/list';
import { useIsPremium } from '@/hooks/use-app-state';

interface KindRowsProps {
  kinds: readonly EntryKind[];
  onPress: (kind: EntryKind) => void;
}

/** Kinds to add, with a lock on those that the user has yet to buy. */
export function KindRows({ kinds, onPress }: KindRowsProps): ReactElement {
  const premium = useIsPremium();
  return (
    <Group>
      {kinds.map((kind) => (
        <Row
          key={kind}
          icon={KINDS[kind].icon}
          title={KINDS[kind].name}
          subtitle={KINDS[kind].pitch}
          badge={needsPremium(kind) && !premium && <PremiumBadge />}
          onPress={() => onPress(kind)}
        />
      ))}
    </Group>
  );
}
