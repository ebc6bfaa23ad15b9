import type { ReactElement } from 'react';

import { TimeCard } from '@/components/day/TimeCard';
import { ruleEditorLink, sourceEditorLink } from '@/components/navigation/links';
import { outrankedNote, sourceLine, switchedOffRule } from '@/domain/day/explain';
import { ruleName } from '@/domain/describe';
import type { ResolvedDay } from '@/domain/resolution/resolve-day';
import { useEngineState } from '@/hooks/engine-provider';
import { useLocale } from '@/hooks/use-app-state';

/** Why a date has no alarm of its own. It leads to where that can be changed. */
export function OffCard({ day, past }: { day: ResolvedDay; past: boolean }): ReactElement {
  const { hour12 } = useLocale();
  const idleRule = useEngineState((state) => switchedOffRule(day, state.data.rules));
  const source = day.winner?.source;
  const unclaimed = idleRule ? `Your ${ruleName(idleRule)} rule is switched off` : 'No rule covers this day';
  const link = source ? sourceEditorLink(source) : idleRule ? ruleEditorLink(idleRule) : '/rules';

  return (
    <TimeCard
      time={null}
      source={source}
      caption={source ? sourceLine(source) : unclaimed}
      notes={[outrankedNote(day, hour12)]}
      link={past ? undefined : link}
      inactive={past}
    />
  );
}
