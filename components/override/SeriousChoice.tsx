import type { ReactElement } from 'react';

import { SeriousOutcome } from '@/components/serious/SeriousOutcome';
import { useSeriousIntro } from '@/components/serious/use-serious-intro';
import { Group, GroupSection } from '@/components/ui/Group';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import type { Edit } from '@/domain/edits/edit';
import { idleNote } from '@/domain/serious/wording';
import { usePreview } from '@/hooks/use-preview';
import type { DateOverride } from '@/types/exceptions';

interface SeriousChoiceProps {
  draft: DateOverride;
  /** Saves the draft. */
  edit: Edit;
  onChange: (serious: boolean | null) => void;
}

/** An override's Serious setting, with what it comes to once saved. */
export function SeriousChoice({ draft, edit, onChange }: SeriousChoiceProps): ReactElement {
  const { date } = draft;
  const { turnOn, intro } = useSeriousIntro(() => onChange(true));
  const preview = usePreview(edit);

  function outcome(): ReactElement | null {
    if (!preview.ok) return null;
    const { outlook } = preview;
    const day = outlook.schedule.day(date);
    const status = day.serious && outlook.forecast(date);
    if (status) return <SeriousOutcome date={date} status={status} outlook={outlook} />;
    return (
      <Text variant="detail" tone="muted">
        {day.seriousFrom ? idleNote(day) : 'This date will not be Serious.'}
      </Text>
    );
  }

  return (
    <>
      <SectionLabel>Serious Alarm</SectionLabel>
      <Group>
        <GroupSection>
          <Segmented
            label="Serious Alarm"
            options={[
              { value: null, label: draft.shiftCode ? 'As the shift' : 'As the rule' },
              { value: true, label: 'Serious on' },
              { value: false, label: 'Serious off' },
            ]}
            value={draft.serious}
            onChange={(serious) => (serious ? turnOn() : onChange(serious))}
          />
          {outcome()}
        </GroupSection>
      </Group>
      {intro}
    </>
  );
}
