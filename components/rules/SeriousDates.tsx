import { memo, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { GroupSection } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { describeSample, type Reach, seriousCover } from '@/domain/rules/reach';
import { displacedDate } from '@/domain/serious/displaced';
import { formatShortDate } from '@/domain/time/format';
import { useEngine } from '@/hooks/engine-provider';
import { useIsPremium, useOutlook, useToday } from '@/hooks/use-app-state';
import { usePremiumGate } from '@/hooks/use-premium-gate';

/** Which of a Serious rule's dates get a use, which ring as regular, and which other date pays for it. */
export const SeriousDates = memo(function SeriousDates({ reach }: { reach: Reach }): ReactElement {
  const { access } = useEngine().device;
  const today = useToday();
  const saved = useOutlook();
  const premium = useIsPremium();
  const gate = usePremiumGate();
  const { covered, regular, blocked } = seriousCover(reach, premium);
  const displaced = !premium && displacedDate(saved, reach.outlook, today);

  if (blocked) {
    const denied = blocked === 'denied';
    return (
      <GroupSection>
        <Notice
          kind="warning"
          text={`${denied ? 'Motion access is off' : "This phone can't count steps"}, so these alarms ring as regular.`}
          action={
            denied ? { label: 'Open settings', onPress: () => void access.openSettings('motion') } : undefined
          }
        />
      </GroupSection>
    );
  }

  return (
    <GroupSection>
      <Text variant="detail">
        {covered.dates.length > 0
          ? `Serious on ${describeSample(covered, today, premium ? undefined : 'then at most once a month')}.`
          : 'None of its dates in the coming year rings as Serious.'}
      </Text>
      {regular.dates.length > 0 && (
        <Text variant="detail" tone="muted">
          {`With no use left, it rings as a regular alarm on ${describeSample(regular, today)}.`}
        </Text>
      )}
      {displaced && (
        <Notice kind="warning" text={`${formatShortDate(displaced, today)} will lose its Serious use.`} />
      )}
      {(displaced || regular.dates.length > 0) && (
        <Button
          label="Get Serious without limit"
          variant="tonal"
          size="small"
          onPress={() => gate('serious')}
        />
      )}
    </GroupSection>
  );
});
