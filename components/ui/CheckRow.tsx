import type { ReactElement } from 'react';

import { CheckMark } from '@/components/ui/CheckMark';
import { ROW, RowContent, type RowContentProps } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';

interface CheckRowProps extends RowContentProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ checked, onChange, ...content }: CheckRowProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={ROW}>
      <RowContent {...content} />
      <CheckMark square checked={checked} />
    </Touchable>
  );
}
