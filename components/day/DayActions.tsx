import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { RemovalDialog } from '@/components/editor/RemovalDialog';
import { createOverrideRemoval } from '@/components/editor/removals';
import { overrideLink } from '@/components/navigation/links';
import { PremiumBadge } from '@/components/ui/Badge';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { ResolvedDay } from '@/domain/resolution/resolve-day';
import { useIsPremium } from '@/hooks/use-app-state';
import { usePremiumGate } from '@/hooks/use-premium-gate';

const PREMIUM_HINT = 'Needs Premium';

export function DayActions({ day: { date, winner } }: { day: ResolvedDay }): ReactElement {
  const gate = usePremiumGate();
  const premium = useIsPremium();
  const premiumBadge = !premium && <PremiumBadge />;
  const [reverting, setReverting] = useState(false);

  return (
    <>
      <SectionLabel>Just this day</SectionLabel>
      <Group>
        <Row
          icon={CalendarClock}
          title="Override this day"
          subtitle="Another time, or OFF"
          accessibilityHint={premium ? 'Sets another time, or OFF' : PREMIUM_HINT}
          badge={premiumBadge}
          onPress={() => gate('override', () => router.navigate(overrideLink(date)))}
        />
        {winner?.source.kind === 'override' && (
          <Row icon={Undo} title="Return to the rule" chevron={false} onPress={() => setReverting(true)} />
        )}
      </Group>
      <Group>
        <Row
          icon={Plus}
          title="Add extra alarm"
          subtitle="A nap or a second shift"
          accessibilityHint={premium ? 'For a nap or a second shift' : PREMIUM_HINT}
          badge={premiumBadge}
          onPress={() =>
            gate('extra', () => router.navigate({ pathname: '/extra/[id]', params: { id: 'new', date } }))
          }
        />
      </Group>
      {reverting && (
        <RemovalDialog removal={createOverrideRemoval(date)} onClose={() => setReverting(false)} />
      )}
    </>
  );
}
