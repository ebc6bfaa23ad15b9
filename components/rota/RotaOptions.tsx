import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';

import { SnoozeRow } from '@/components/editor/SnoozeRow';
import { Group } from '@/components/ui/Group';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { holidayRuleIsOn } from '@/domain/rules/draft';
import { useEngineState } from '@/hooks/engine-provider';
import type { DraftProps } from '@/hooks/use-rota-draft';

export function RotaOptions({ draft, change }: DraftProps): ReactElement {
  const hasHolidayRule = useEngineState(({ data }) => holidayRuleIsOn(data.rules));
  const otherwise = hasHolidayRule
    ? 'Your holiday rule decides them'
    : 'They still ring until you have a holiday rule switched on';

  return (
    <Group>
      <SwitchRow
        icon={PartyPopper}
        tint="holiday"
        title="Rings on holidays"
        subtitle={draft.ringsOnHolidays ? 'A holiday is a day like any other' : otherwise}
        value={draft.ringsOnHolidays}
        onChange={(ringsOnHolidays) => change({ ringsOnHolidays })}
      />
      <SnoozeRow value={draft} onChange={change} />
    </Group>
  );
}
