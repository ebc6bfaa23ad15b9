import type { ComponentProps, ReactElement } from 'react';

import { Paw } from '@/components/art/Paw';

/** As an icon: set as Serious, but ringing as a regular alarm. */
export function HollowPaw(props: ComponentProps<typeof Paw>): ReactElement {
  return <Paw {...props} hollow />;
}
