import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';

import { RemovalDialog } from '@/components/editor/RemovalDialog';
import type { Removal } from '@/components/editor/removals';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/go-back';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { PremiumFeature } from '@/constants/premium-features';
import { usePremiumGate } from '@/hooks/use-premium-gate';

interface LapsedScreenProps {
  title: string;
  feature: PremiumFeature;
  remove: Removal;
  children: ReactNode;
}

/** Stands in an editor's place after Premium has ended: the record can be read or deleted, but not changed. */
export function LapsedScreen({ title, feature, remove, children }: LapsedScreenProps): ReactElement {
  const gate = usePremiumGate();
  const [asking, setAsking] = useState(false);

  return (
    <Screen
      title={title}
      trailing={<IconButton icon={Trash} label={remove.label} onPress={() => setAsking(true)} />}
      footer={<Button label="Renew Premium" onPress={() => gate(feature)} />}
    >
      {children}
      {asking && <RemovalDialog removal={remove} onClose={() => setAsking(false)} onDeleted={goBack} />}
    </Screen>
  );
}
