import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { workedHolidayNote } from '@/domain/day/explain';
import { setHolidayWorked } from '@/domain/edits/exceptions';
import type { ResolvedDay } from '@/domain/resolution/resolve-day';
import { useEngineState } from '@/hooks/engine-provider';
import { useSave } from '@/hooks/use-save';

export function HolidayCard({ day, past }: { day: ResolvedDay; past: boolean }): ReactElement | null {
  const save = useSave();
  const rules = useEngineState((state) => state.data.rules);
  const { holiday } = day;
  if (!holiday) return null;

  return (
    <Group>
      <Row icon={CalendarHeart} tint="holiday" title={holiday.name} subtitle="Holiday" />
      {!past && (
        <SwitchRow
          icon={Briefcase}
          title="I work this holiday"
          subtitle={workedHolidayNote(day, rules)}
          value={day.worksHoliday}
          onChange={(worked) => void save(setHolidayWorked(holiday.keys, worked), { confirm: 'Saved' })}
        />
      )}
    </Group>
  );
}
