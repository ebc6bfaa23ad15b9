import type { ReactElement } from 'react';

import { CheckMark } from '@/components/ui/CheckMark';
import { ROW, RowContent, type RowContentProps } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';

interface RadioRowProps extends RowContentProps {
  selected: boolean;
  onPress: () => void;
}

/** One of several choices. Put them in a `Group` with a `radioLabel`. */
export function RadioRow({ selected, onPress, ...content }: RadioRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={selected} onPress={onPress} style={ROW}>
      <RowContent {...content} />
      <CheckMark checked={selected} />
    </Touchable>
  );
}
