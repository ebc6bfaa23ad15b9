import { type ReactElement, useState } from 'react';

import { Group } from '@/components/ui/Group';
import type { Glyph } from '@/components/ui/Icon';
import { RadioRow } from '@/components/ui/RadioRow';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  example?: string;
}

interface ChoiceRowProps<Value> {
  icon: Glyph;
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that names the present choice, and opens a sheet of the others. */
export function ChoiceRow<Value>({
  icon,
  title,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  return (
    <>
      <Row icon={icon} title={title} subtitle={chosen?.label} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <Group radioLabel={title}>
          {choices.map((choice) => (
            <RadioRow
              key={choice.label}
              title={choice.label}
              value={choice.example}
              selected={choice === chosen}
              onPress={() => {
                setOpen(false);
                onChange(choice.value);
              }}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
