import type { ReactElement } from 'react';

import { PolicyScreen } from '@/components/settings/PolicyScreen';
import { TERMS } from '@/constants/policies';

export default function TermsRoute(): ReactElement {
  return <PolicyScreen {...TERMS} />;
}
