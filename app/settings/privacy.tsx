import type { ReactElement } from 'react';

import { PolicyScreen } from '@/components/settings/PolicyScreen';
import { PRIVACY } from '@/constants/policies';

export default function PrivacyRoute(): ReactElement {
  return <PolicyScreen {...PRIVACY} />;
}
