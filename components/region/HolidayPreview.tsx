import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { comingHolidays } from '@/domain/calendar/coming-holidays';
import { formatShortDate } from '@/domain/time/format';
import { useToday } from '@/hooks/use-app-state';
import { holidayTable } from '@/services/holidays';
import { findRegion, needsSubdivision, regionName } from '@/services/regions';

const SHOWN = 3;

/** A region's next holidays, and whatever its tables lack. */
export function HolidayPreview({ region }: { region: string | null }): ReactElement {
  const today = useToday();
  const holidays = comingHolidays(holidayTable(region), today).slice(0, SHOWN);
  if (holidays.length === 0) {
    return <Notice {...whyNone(region)} />;
  }
  return (
    <>
      {findRegion(region)?.incomplete && (
        <Notice
          kind="warning"
          title="Some holidays are missing"
          text="Sunfetch leaves out dates it can't be sure of. Alarms ring as usual on those days."
        />
      )}
      <Group>
        {holidays.map(({ date, name }) => (
          <Row
            key={date}
            title={name}
            badge={<Badge tint="holiday" label={formatShortDate(date, today)} />}
          />
        ))}
      </Group>
    </>
  );
}

function whyNone(region: string | null): { title: string; text: string } {
  const result = 'no holidays are marked, and alarms ring on them as usual.';
  if (region === null) return { title: 'No region is chosen', text: `Without one, ${result}` };
  const name = regionName(region);
  if (needsSubdivision(region))
    return { title: `${name}: holidays differ by region`, text: `Without a region, ${result}` };
  return findRegion(region)
    ? { title: `${name}: the holiday list has ended`, text: `Until an update extends it, ${result}` }
    : { title: `${name}: no holiday list`, text: `Sunfetch has no dates it can trust here, so ${result}` };
}
