import type { ReactElement } from 'react';

import { MissingScreen } from '@/components/navigation/MissingScreen';

export default function NotFoundRoute(): ReactElement {
  return (
    <MissingScreen
      title="Nothing to fetch here"
      text="That link doesn't lead anywhere in Sunfetch. Your alarms haven't changed."
    />
  );
}
