import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { describeWeekdays } from '@/domain/describe';
import { saveRule } from '@/domain/edits/rules';
import { type Starter, startersOnOffer } from '@/domain/rules/starters';
import { formatTime } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { useLocale, useToday } from '@/hooks/use-app-state';
import { useBlankRule } from '@/hooks/use-blank-rule';
import { useSave } from '@/hooks/use-save';

function StarterRow({ starter: { purpose, ...fields } }: { starter: Starter }): ReactElement {
  const { hour12 } = useLocale();
  const blank = useBlankRule();
  const save = useSave();
  const { weekdays, time } = fields;
  return (
    <Row
      icon={Plus}
      tint={time ? 'primary' : 'holiday'}
      title={time ? `${describeWeekdays(weekdays)} at ${formatTime(time, hour12)}` : 'Holidays off'}
      subtitle={purpose}
      chevron={false}
      onPress={() => void save(saveRule({ ...blank, ...fields }), { confirm: 'Added' })}
    />
  );
}

/** Ready-made rules, each added with one tap. */
export function Starters(): ReactElement | null {
  const rules = useEngineState((state) => state.data.rules);
  const holidays = useEngineState((state) => state.holidays);
  const starters = startersOnOffer(rules, holidays, useToday());
  if (starters.length === 0) return null;

  return (
    <>
      <SectionLabel>Add in one tap</SectionLabel>
      <Group>
        {starters.map((starter) => (
          <StarterRow key={starter.purpose} starter={starter} />
        ))}
      </Group>
    </>
  );
}
