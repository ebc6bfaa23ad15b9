import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryGroup } from '@/components/rules/EntryGroup';
import { KindRows } from '@/components/rules/KindRows';
import { Starters } from '@/components/rules/Starters';
import { useNewEntry } from '@/components/rules/use-new-entry';
import { WeekStrip } from '@/components/rules/WeekStrip';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { claimsOn } from '@/domain/day/claims';
import { ENTRY_KINDS, needsPremium } from '@/domain/rules/list';
import { useIsPremium, useOutlook, useToday } from '@/hooks/use-app-state';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { useRuleList } from '@/hooks/use-rule-list';

/** Most wanted first. A weekday rule needs no row: the week and the add button both make one. */
const OTHER_KINDS = ['holiday', 'rota', 'nthWeek', 'timeOff', 'override', 'extra'] as const;

export function RulesScreen(): ReactElement {
  const { current, past } = useRuleList();
  const premium = useIsPremium();
  const gate = usePremiumGate();
  const { add, datePicker } = useNewEntry(router.navigate);
  const day = useOutlook().schedule.day(useToday());
  const onRota = claimsOn(day).some(({ source }) => source.kind === 'rota');
  const used = ENTRY_KINDS.filter((kind) => current.some((entry) => entry.kind === kind));
  const unused = OTHER_KINDS.filter((kind) => !used.includes(kind));
  const lapsedKind = !premium && used.find(needsPremium);
  // The strip shows only weekday rules, so it would read OFF on every day of a working rota.
  const hasRotaWithoutWeekdays = premium && onRota && !used.includes('weekday');

  return (
    <Screen title="Rules" add={{ label: 'Add rule', onPress: () => add('weekday') }}>
      {!hasRotaWithoutWeekdays && (
        <>
          <WeekStrip />
          <Footnote>
            {onRota
              ? 'Your rota outranks these times.'
              : `Tap a day to ${used.length > 0 ? 'change it. Higher rules win.' : 'set its alarm, or start below.'}`}
          </Footnote>
        </>
      )}
      {lapsedKind && (
        <Notice
          kind="warning"
          title="Premium has ended"
          text="Everything is kept. Anything greyed out is inactive until you renew."
          action={{ label: 'Renew Premium', onPress: () => gate(lapsedKind) }}
        />
      )}
      {used.map((kind, index) => (
        <EntryGroup
          key={kind}
          kind={kind}
          rank={index + 1}
          entries={current.filter((entry) => entry.kind === kind)}
        />
      ))}
      {/* Once a rota has lapsed, weekday rules are what will take over. */}
      {!(onRota && premium) && <Starters />}
      {unused.length > 0 && (
        <>
          <SectionLabel>More kinds</SectionLabel>
          <KindRows kinds={unused} onPress={add} />
        </>
      )}
      {past.length > 0 && (
        <Button
          label={`Past dates (${past.length})`}
          variant="text"
          size="small"
          onPress={() => router.navigate('/rules/past')}
        />
      )}
      {datePicker}
    </Screen>
  );
}
