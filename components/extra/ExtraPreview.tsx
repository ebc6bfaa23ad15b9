import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { nextRingsOf } from '@/domain/day/extra-draft';
import type { Edit } from '@/domain/edits/edit';
import { ringsAsSerious } from '@/domain/outlook';
import { formatShortDate } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { useToday } from '@/hooks/use-app-state';
import { usePreview } from '@/hooks/use-preview';
import type { ExtraAlarm } from '@/types/exceptions';

/** When a drafted extra would ring, and which of those rings are Serious. */
export function ExtraPreview({ extra, edit }: { extra: ExtraAlarm; edit: Edit }): ReactElement | null {
  const preview = usePreview(edit);
  const today = useToday();
  const now = useEngineState((state) => state.now);
  const passed = <Notice kind="warning" text="That time is already over, so this alarm would not ring." />;
  if (!preview.ok) return extra.date && extra.date < today ? passed : null;

  const { outlook } = preview;
  const dates = nextRingsOf(extra, outlook, now).map(
    (alarm) => formatShortDate(alarm.date, today) + (ringsAsSerious(outlook, alarm) ? ' (Serious)' : ''),
  );
  if (dates.length > 0)
    return <Footnote>{`${extra.date ? 'Rings' : 'Next'}: ${dates.join(' · ')}`}</Footnote>;
  return extra.date ? passed : <Footnote>Your time off silences it for the coming year.</Footnote>;
}
