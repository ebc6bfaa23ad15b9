import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { RegionRow } from '@/components/region/RegionRow';
import { CheckRow } from '@/components/ui/CheckRow';
import { Footnote } from '@/components/ui/Footnote';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { nextOfEachHoliday } from '@/domain/calendar/coming-holidays';
import { rotaIgnoresHolidays } from '@/domain/day/claims';
import { formatShortDate } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { useLocale, useOutlook, useToday } from '@/hooks/use-app-state';
import type { RuleDraft } from '@/hooks/use-rule-draft';

const TICK_LIST = 'I work this holiday';

/** Whose holidays the rule follows, and which of them it skips. */
export function HolidayFields({ draft }: { draft: RuleDraft }): ReactElement {
  const { region } = useLocale();
  const today = useToday();
  const table = useEngineState((state) => state.holidays);
  const holidays = useMemo(() => nextOfEachHoliday(table, today), [table, today]);
  const { schedule } = useOutlook();
  const rotaRings = holidays.some(({ date }) => rotaIgnoresHolidays(schedule.day(date)));

  return (
    <>
      {rotaRings && <Notice text="Your rota is set to ring on holidays, so this rule skips its dates." />}
      <Group>
        <RegionRow region={region} onPress={() => router.navigate('/settings/region')} />
      </Group>
      {holidays.length === 0 ? (
        <Footnote>Sunfetch has no holiday dates here. Choose a region to see its holidays.</Footnote>
      ) : (
        <>
          <SectionLabel>{TICK_LIST}</SectionLabel>
          <Footnote>A ticked holiday rings like any other day, every year.</Footnote>
          <View role="group" aria-label={TICK_LIST}>
            <Group>
              {holidays.map(({ key, date }) => (
                <CheckRow
                  key={key}
                  title={key}
                  subtitle={formatShortDate(date, today)}
                  checked={draft.worksHoliday(key)}
                  onChange={(works) => draft.setWorksHoliday(key, works)}
                />
              ))}
            </Group>
          </View>
        </>
      )}
    </>
  );
}
