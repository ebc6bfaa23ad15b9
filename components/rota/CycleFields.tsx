import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';

import { Brushes } from '@/components/rota/Brushes';
import { CycleGrid } from '@/components/rota/CycleGrid';
import { PatternGallery } from '@/components/rota/PatternGallery';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Group, GroupSection } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { ROTA_DAYS } from '@/constants/limits';
import {
  askedDate,
  askedDay,
  paintDay,
  setLength,
  shiftsOnOffer,
  typePattern,
  typingError,
} from '@/domain/rota/draft';
import { plainLetters } from '@/domain/rota/parse-pattern';
import { commonPattern, letterKey, workload } from '@/domain/rota/wording';
import { useToday } from '@/hooks/use-app-state';
import type { DraftProps } from '@/hooks/use-rota-draft';
import { OFF_CODE } from '@/types/rule';

/** How the user chose to begin. */
export type Way = 'ready' | 'paint' | 'type';

interface CycleFieldsProps extends DraftProps {
  way: Way;
  onPick: (pattern: string) => void;
}

/** The three ways to a cycle: a common pattern, painting and typing. Each shows what the others did. */
export function CycleFields({ draft, change, way, onPick }: CycleFieldsProps): ReactElement {
  const today = useToday();
  const { pattern } = draft;
  const shifts = shiftsOnOffer(draft);
  const firstWorked = shifts.find((shift) => pattern.includes(shift.code));
  const [browsing, setBrowsing] = useState(false);
  // Put away over a finished cycle, where a stray tap would change a shift.
  const [tools, setTools] = useState(way !== 'ready');
  const [inField, setInField] = useState(false);
  const [chosen, setChosen] = useState('');
  const codes = [...shifts.map((shift) => shift.code), OFF_CODE];
  const brush = codes.includes(chosen) ? chosen : (firstWorked?.code ?? 'D');
  // Every pattern is too short after its first key, which is no mistake yet.
  const justBegun = inField && ['', ...codes].includes(plainLetters(draft.typed ?? ''));

  function paint(day: number): void {
    setChosen(brush);
    change(paintDay(day, brush));
  }

  const letters = (
    <GroupSection>
      <TextField
        label="Pattern as letters"
        value={draft.typed ?? (firstWorked ? pattern : '')}
        onChangeText={(text) => change(typePattern(text))}
        onFocus={() => setInField(true)}
        onBlur={() => setInField(false)}
        error={justBegun ? null : typingError(draft)}
        hint={letterKey(shifts)}
        placeholder="Like DDNNOOOO"
        autoFocus={way === 'type'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
      />
    </GroupSection>
  );

  return (
    <>
      {/* Above the days, so that nothing moves under the finger as the cycle grows. */}
      <Group>
        <Row
          icon={Repeat}
          title={commonPattern(pattern)?.name ?? 'Your own pattern'}
          subtitle={workload(pattern)}
          onPress={() => setBrowsing(true)}
        />
        {way === 'type' && letters}
        {tools && (
          <Stepper
            title="Cycle length"
            {...ROTA_DAYS}
            value={pattern.length}
            format={(days) => `${days} days`}
            onChange={(days) => change(setLength(days))}
            slider
          />
        )}
      </Group>
      {tools && (
        <>
          <Footnote>Pick a shift, then tap its days.</Footnote>
          <Brushes shifts={shifts} value={brush} onChange={setChosen} />
        </>
      )}
      <CycleGrid
        pattern={pattern}
        shifts={shifts}
        marked={askedDay(draft, today)}
        markedAs={askedDate(draft, today) === today ? 'Today' : 'Start'}
        onPress={tools ? paint : undefined}
      />
      {tools && way !== 'type' && <Group>{letters}</Group>}
      {!tools && (
        <Button
          label="Paint or type days"
          icon={Paintbrush}
          variant="neutral"
          size="small"
          onPress={() => setTools(true)}
        />
      )}
      <Sheet visible={browsing} title="Common patterns" onClose={() => setBrowsing(false)}>
        <PatternGallery
          onPick={(picked) => {
            setBrowsing(false);
            onPick(picked);
          }}
        />
      </Sheet>
    </>
  );
}
