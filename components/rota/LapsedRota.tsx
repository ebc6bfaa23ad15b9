import type { ReactElement } from 'react';

import { CycleGrid } from '@/components/rota/CycleGrid';
import { MonthPreview } from '@/components/rota/MonthPreview';
import { ShiftCard } from '@/components/rota/ShiftCard';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { rotaGraceEnd } from '@/domain/resolution/rule-book';
import { lapsedTitle } from '@/domain/rota/wording';
import { formatShortDate } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { useOutlook, useToday } from '@/hooks/use-app-state';
import type { RotaRule } from '@/types/rule';

export function LapsedRota({ rota }: { rota: RotaRule }): ReactElement {
  const today = useToday();
  const outlook = useOutlook();
  const graceEnd = useEngineState(({ entitlement, zone }) => rotaGraceEnd(entitlement, zone));

  return (
    <>
      <Notice
        kind="warning"
        title={lapsedTitle(rota, graceEnd, today)}
        text="Without Premium it is kept, but cannot be changed. Renew to have it ring as before."
      />
      <SectionLabel>Cycle</SectionLabel>
      <CycleGrid pattern={rota.pattern} shifts={rota.shifts} />
      <Group>
        <Row title="Start date" value={formatShortDate(rota.startDate, today)} />
        {rota.endDate && <Row title="End date" value={formatShortDate(rota.endDate, today)} />}
        <Row title="Rings on holidays" value={rota.ringsOnHolidays ? 'On' : 'Off'} />
      </Group>
      <SectionLabel>Alarms</SectionLabel>
      {rota.shifts.map((shift) => (
        <ShiftCard key={shift.code} shift={shift} />
      ))}
      <SectionLabel>What rings now</SectionLabel>
      <MonthPreview preview={{ ok: true, outlook }} from={today} />
    </>
  );
}
