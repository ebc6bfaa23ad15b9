import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { HollowPaw } from '@/components/art/HollowPaw';
import { dayLink, sourceEditorLink } from '@/components/navigation/links';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Outlook } from '@/domain/outlook';
import { planEnding } from '@/domain/premium/entitlement';
import { displacedDate } from '@/domain/serious/displaced';
import type { MotionBlock } from '@/domain/serious/motion';
import type { SeriousDay } from '@/domain/serious/quota';
import { reminderComes } from '@/domain/serious/reminder';
import { costNote, describeTaker, reminderNote } from '@/domain/serious/wording';
import { formatShortDate } from '@/domain/time/format';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useLocale, useOutlook, useToday } from '@/hooks/use-app-state';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import type { LocalDate } from '@/types/fields';

interface SeriousOutcomeProps extends SeriousDay {
  /** The saved outlook, or a preview. */
  outlook: Outlook;
  /** Serious is off, and this tells what turning it on would do. */
  hypothetical?: boolean;
}

/** What Serious comes to on a date: the use it takes and its reminder, or why it rings as a regular alarm. */
export function SeriousOutcome({
  date,
  status,
  outlook,
  hypothetical = false,
}: SeriousOutcomeProps): ReactElement {
  const saved = useOutlook();
  const today = useToday();
  const { hour12 } = useLocale();
  const reminds = useEngineState((state) => !hypothetical && reminderComes(outlook, date, state));
  const premiumEnds = useEngineState((state) => planEnding(state.entitlement, state.zone)?.date);

  if (!status.rings) {
    if (status.reason !== 'noUses') return <MotionNotice block={status.reason} affected={!hypothetical} />;
    const affected = !hypothetical && outlook.forecast(date) !== null;
    return <NoUsesNotice outlook={outlook} takenBy={status.takenBy} affected={affected} />;
  }

  const { use, spent } = status;
  const displaced = outlook !== saved && use !== 'premium' && displacedDate(saved, outlook, today);
  const sentences = [
    premiumEnds && premiumEnds <= date && !spent
      ? `Premium ends on ${formatShortDate(premiumEnds, today)}. After that, this date needs one of your free uses.`
      : costNote(use, date, spent ? 'took' : hypothetical ? 'would' : 'takes'),
    spent && date === today && use !== 'premium' && 'That covers all its Serious Alarms.',
    displaced && `${formatShortDate(displaced, today)} would lose its use and ring as a regular alarm.`,
    reminds && reminderNote(date, today, hour12),
  ];
  return (
    <Text variant="detail" tone="muted" aria-live="polite">
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}

interface BlockedProps {
  /** Whether a Serious Alarm that is still to come is held back. */
  affected: boolean;
}

function NoUsesNotice({
  outlook,
  takenBy,
  affected,
}: BlockedProps & { outlook: Outlook; takenBy: LocalDate }): ReactElement {
  const today = useToday();
  const gate = usePremiumGate();
  const { sentence, change } = describeTaker(outlook, takenBy, today);
  const link = change && (change === 'date' ? dayLink(takenBy) : sourceEditorLink(change));
  const byRule = change !== null && change !== 'date' && 'rule' in change;

  return (
    <Notice
      kind={affected ? 'warning' : 'info'}
      icon={HollowPaw}
      title="No Serious uses left this month"
      text={affected ? `This date rings as a regular alarm. ${sentence}` : sentence}
      action={
        link
          ? { label: byRule ? 'Change the rule' : 'Change that date', onPress: () => router.navigate(link) }
          : undefined
      }
      secondaryAction={{ label: 'See Premium', onPress: () => gate('serious') }}
    />
  );
}

const MOTION_TITLES: Record<MotionBlock, string> = {
  denied: 'Motion access is off',
  unavailable: "This phone can't count steps",
};

function MotionNotice({ block, affected }: BlockedProps & { block: MotionBlock }): ReactElement {
  const { device } = useEngine();
  return (
    <Notice
      kind={affected ? 'warning' : 'info'}
      title={MOTION_TITLES[block]}
      text="Without a step count, a Serious Alarm rings as a regular alarm and takes no use."
      action={{ label: 'Open settings', onPress: () => void device.access.openSettings('motion') }}
    />
  );
}
