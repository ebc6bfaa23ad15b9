import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Footnote } from '@/components/ui/Footnote';
import { WeekdayPicker } from '@/components/ui/WeekdayPicker';
import { SPACE, TOUCH_TARGET } from '@/constants/scales';
import { describeWeekdays, weekName } from '@/domain/describe';
import { rulesOfKind } from '@/domain/resolution/rules-of-kind';
import { useEngineState } from '@/hooks/engine-provider';
import { useLocale } from '@/hooks/use-app-state';
import type { RuleDraft } from '@/hooks/use-rule-draft';
import { LAST_WEEK, type Rule, type SimpleRule } from '@/types/rule';

const FIFTH_WEEK = 5;
const WEEKS = [1, 2, 3, 4, FIFTH_WEEK, LAST_WEEK];

function oneDayHint({ weekdays }: SimpleRule, rules: readonly Rule[]): string | null {
  const holder = rulesOfKind(rules, 'weekday').find((rule) =>
    weekdays.every((day) => rule.weekdays.includes(day)),
  );
  return holder && holder.weekdays.length > 1
    ? `A change gives ${describeWeekdays(weekdays)} its own rule. The rest of ${describeWeekdays(holder.weekdays)} stays as it is.`
    : null;
}

function kindHint({ id, kind, time, weeks }: SimpleRule, rules: readonly Rule[]): string | null {
  if (kind === 'holiday') {
    return time === null
      ? 'Holidays are OFF. Switch on Ring to wake at a set time on every holiday instead.'
      : 'This time rings on every holiday, even one that falls on a day you have OFF.';
  }
  if (kind === 'nthWeek') {
    return weeks.includes(FIFTH_WEEK) && !weeks.includes(LAST_WEEK)
      ? 'Only some months have a 5th. For the final one of every month, pick Last.'
      : null;
  }
  const held = rulesOfKind(rules, 'weekday').flatMap((rule) => (rule.id === id ? [] : rule.weekdays));
  if (held.length === 0) return null;
  return `Your other rules hold ${held.length === 7 ? 'every day' : describeWeekdays(held)}.`;
}

/** Which dates the rule is for. */
export function DayFields({ draft, oneDay }: { draft: RuleDraft; oneDay: boolean }): ReactElement {
  const { firstWeekday } = useLocale();
  const rules = useEngineState((state) => state.data.rules);
  const { kind, weeks, weekdays } = draft.rule;
  const hint = (oneDay ? oneDayHint : kindHint)(draft.rule, rules);

  function toggleWeek(week: number): void {
    draft.changeDays({ weeks: WEEKS.filter((each) => weeks.includes(each) !== (each === week)) });
  }

  return (
    <>
      {kind === 'nthWeek' && (
        <View role="group" aria-label="Weeks of the month" style={styles.weeks}>
          {WEEKS.map((week) => (
            <Chip
              key={week}
              role="checkbox"
              label={week === LAST_WEEK ? 'Last' : weekName(week)}
              selected={weeks.includes(week)}
              onPress={() => toggleWeek(week)}
              style={styles.week}
            />
          ))}
        </View>
      )}
      {kind !== 'holiday' && !oneDay && (
        <WeekdayPicker
          value={weekdays}
          onChange={(days) => draft.changeDays({ weekdays: days })}
          firstWeekday={firstWeekday}
          single={kind === 'nthWeek'}
        />
      )}
      {hint && <Footnote>{hint}</Footnote>}
    </>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  week: { flexGrow: 1, minWidth: TOUCH_TARGET, paddingHorizontal: SPACE.xs },
});
