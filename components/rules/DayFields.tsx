import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Footnote } from '@/components/ui/Footnote';
import { WeekdayPicker } from '@/components/ui/WeekdayPicker';
import { SPACE, TOUCH_TARGET } from '@/constants/scales';
import { weekName } from '@/domain/describe';
import { getKindHint, getOneDayHint } from '@/domain/rules/hints';
import { useEngineState } from '@/hooks/engine-provider';
import { useLocale } from '@/hooks/use-app-state';
import type { RuleDraft } from '@/hooks/use-rule-draft';
import { LAST_WEEK } from '@/types/rule';

const WEEKS = [1, 2, 3, 4, 5, LAST_WEEK];

/** Which dates the rule is for. */
export function DayFields({ draft, oneDay }: { draft: RuleDraft; oneDay: boolean }): ReactElement {
  const { firstWeekday } = useLocale();
  const rules = useEngineState((state) => state.data.rules);
  const { kind, weeks, weekdays } = draft.rule;
  const hint = (oneDay ? getOneDayHint : getKindHint)(draft.rule, rules);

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
