import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { ShiftCard } from '@/components/rota/ShiftCard';
import { ShiftSheet } from '@/components/rota/ShiftSheet';
import { Button } from '@/components/ui/Button';
import { type DraftShift, shiftsInUse, shiftsOnOffer } from '@/domain/rota/draft';
import { blankShift, putShift, removeShift, SHIFT_LETTERS } from '@/domain/rota/shifts';
import type { DraftProps } from '@/hooks/use-rota-draft';

export function ShiftFields({ draft, change }: DraftProps): ReactElement {
  const shifts = shiftsInUse(draft);
  const [open, setOpen] = useState<DraftShift | null>(null);
  const removable = open?.code && !draft.pattern.includes(open.code);

  return (
    <>
      {shifts.map((shift) => (
        <ShiftCard key={shift.code} shift={shift} onPress={() => setOpen(shift)} />
      ))}
      <Button
        label="Add a shift"
        icon={Plus}
        variant="neutral"
        size="small"
        disabled={shifts.length >= SHIFT_LETTERS.length}
        onPress={() => setOpen(blankShift(shiftsOnOffer(draft)))}
      />
      {open && (
        <ShiftSheet
          opened={open}
          others={shifts.filter((shift) => shift.code !== open.code)}
          onKeep={(shift) => change(putShift(shift, open.code))}
          onRemove={removable ? () => change(removeShift(open.code)) : undefined}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
