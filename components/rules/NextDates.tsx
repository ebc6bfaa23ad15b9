import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { ruleEditorLink } from '@/components/navigation/links';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { sourcePhrase } from '@/domain/day/explain';
import { ruleName } from '@/domain/describe';
import { decidedDates, describeSample, nthWeekOverlap, type Reach } from '@/domain/rules/reach';
import { formatShortDate } from '@/domain/time/format';
import { useToday } from '@/hooks/use-app-state';

/** The next dates that the draft would decide, and any that it shares with another nth-week rule. */
export const NextDates = memo(function NextDates({ reach }: { reach: Reach }): ReactElement {
  const today = useToday();
  const { kind, time } = reach.rule;
  const { dates, gap } = decidedDates(reach);
  // No-break spaces keep each date on one line.
  const next = dates.map((date) => formatShortDate(date, today).replaceAll(' ', '\u00A0')).join(' · ');
  const why = gap
    ? `\n${formatShortDate(gap.date, today)} follows ${sourcePhrase(gap.decidedBy)} instead.`
    : '';
  const older = kind === 'nthWeek' && nthWeekOverlap(reach, 'older');
  const newer = kind === 'nthWeek' && nthWeekOverlap(reach, 'newer');

  return (
    <>
      {dates.length > 0 && <Footnote>{`${time === null ? 'Next OFF' : 'Next'}: ${next}${why}`}</Footnote>}
      {dates.length === 0 && !older && (
        <Notice kind="warning" text={`This rule decides no date in the coming year.${why}`} />
      )}
      {older && (
        <Notice
          kind="warning"
          text={`Your older ${ruleName(older.rival)} rule wins on ${describeSample(older, today)}.`}
          action={{ label: 'Open that rule', onPress: () => router.navigate(ruleEditorLink(older.rival)) }}
        />
      )}
      {newer && (
        <Notice
          text={`This rule is older than your ${ruleName(newer.rival)} rule, so it wins on ${describeSample(newer, today)}.`}
        />
      )}
    </>
  );
});
