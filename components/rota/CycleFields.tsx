import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';

import { Footnote } from '@/components/day/Footnote';
import { Brushes } from '@/components/rota/Brushes';
import { CycleGrid } from '@/components/rota/CycleGrid';
import { PatternGallery } from '@/components/rota/PatternGallery';
import { Group, GroupSection } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { ROTA_DAYS } from '@/constants/limits';
import { askedDay, paintDay, setLength, shiftsOnOffer, typePattern, typingError } from '@/domain/rota/draft';
import { commonPattern, workload } from '@/domain/rota/wording';
import { useToday } from '@/hooks/use-app-state';
import type { DraftProps } from '@/hooks/use-rota-draft';
import { OFF_CODE } from '@/types/rule';

interface CycleFieldsProps extends DraftProps {
  /** Opens with the keyboard up. */
  typing: boolean;
  onPick: (pattern: string) => void;
}

/** The three ways to a cycle: a common pattern, painting and typing. Each shows what the others did. */
export function CycleFields({ draft, change, typing, onPick }: CycleFieldsProps): ReactElement {
  const today = useToday();
  const { pattern } = draft;
  const shifts = shiftsOnOffer(draft);
  const firstWorked = shifts.find((shift) => pattern.includes(shift.code));
  const [browsing, setBrowsing] = useState(false);
  const [chosen, setChosen] = useState('');
  const isOnOffer = chosen === OFF_CODE || shifts.some((shift) => shift.code === chosen);
  const brush = isOnOffer ? chosen : (firstWorked?.code ?? 'D');

  return (
    <>
      <Group>
        <Row
          icon={Repeat}
          title={commonPattern(pattern)?.name ?? 'Your own pattern'}
          subtitle={workload(pattern)}
          onPress={() => setBrowsing(true)}
        />
      </Group>
      <Sheet visible={browsing} title="Common patterns" onClose={() => setBrowsing(false)}>
        <PatternGallery
          onPick={(common) => {
            setBrowsing(false);
            onPick(common);
          }}
        />
      </Sheet>
      <Footnote>Pick a shift, then tap its days.</Footnote>
      <Brushes shifts={shifts} value={brush} onChange={setChosen} />
      <CycleGrid
        pattern={pattern}
        shifts={shifts}
        marked={askedDay(draft, today)}
        onPress={(day) => {
          setChosen(brush);
          change(paintDay(day, brush));
        }}
      />
      <Group>
        <GroupSection>
          <TextField
            label="Pattern as letters"
            value={draft.typed ?? (firstWorked ? pattern : '')}
            onChangeText={(text) => change(typePattern(text))}
            error={typingError(draft)}
            placeholder="Like DDNNOOOO, with O for off"
            autoFocus={typing}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            enterKeyHint="done"
          />
        </GroupSection>
        <Stepper
          title="Cycle length"
          {...ROTA_DAYS}
          value={pattern.length}
          format={(days) => `${days} days`}
          onChange={(days) => change(setLength(days))}
        />
      </Group>
    </>
  );
}
