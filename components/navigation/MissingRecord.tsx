import type { ReactElement } from 'react';

import { MissingScreen } from '@/components/navigation/MissingScreen';

export function MissingRecord({ noun }: { noun: string }): ReactElement {
  return (
    <MissingScreen
      title={`That ${noun} isn't here`}
      text="It may have been deleted, or the link is wrong. Your alarms have not changed."
    />
  );
}
