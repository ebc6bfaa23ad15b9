import type { ReactElement } from 'react';

import { LinkedRecord } from '@/components/editor/LinkedRecord';
import { TimeOffEditor } from '@/components/time-off/TimeOffEditor';

export function TimeOffScreen(): ReactElement {
  return <LinkedRecord noun="time off" among={({ timeOff }) => timeOff} Editor={TimeOffEditor} />;
}
