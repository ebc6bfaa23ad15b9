import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { ruleEditorLink } from '@/components/editor/editor-links';
import { Notice } from '@/components/ui/Notice';
import { ruleName } from '@/domain/describe';
import { decidedDates, describeSample, nthWeekOverlap, type Reach } from '@/domain/rule-reach';
import { formatShortDate } from '@/domain/time/format';
import { useToday } from '@/hooks/use-app-state';

import { Hint } from './Hint';

/** The next dates that the draft would decide, and any that it shares with another nth-week rule. */
export const NextDates = memo(function NextDates({ reach }: { reach: Reach }): ReactElement {
  const today = useToday();
  const { kind, time } = reach.rule;
  const dates = decidedDates(reach).map((date) => formatShortDate(date, today));
  const older = kind === 'nthWeek' && nthWeekOverlap(reach, 'older');
  const newer = kind === 'nthWeek' && nthWeekOverlap(reach, 'newer');

  return (
    <>
      {dates.length > 0 && <Hint>{`${time === null ? 'Next OFF' : 'Next'}: ${dates.join(' · ')}`}</Hint>}
      {dates.length === 0 && !older && (
        <Notice
          kind="warning"
          text={
            kind === 'holiday'
              ? 'No holiday in the coming year follows this rule.'
              : 'A higher rule decides every one of these dates in the coming year.'
          }
        />
      )}
      {older && (
        <Notice
          kind="warning"
          text={`Your older ${ruleName(older.rival)} rule wins on ${describeSample(older, today)}.`}
          action={{ label: 'Open that rule', onPress: () => router.push(ruleEditorLink(older.rival)) }}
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
