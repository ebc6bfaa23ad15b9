import { ExpoRoot } from 'expo-router';
import { type ReactElement, useEffect, useMemo } from 'react';

import { type AppParts, AppPartsContext } from '@/hooks/engine-provider';

const routes = require.context('../app');

interface SunfetchAppProps extends AppParts {
  /** The route to open, in place of the link that launched the app. */
  location?: string;
}

/** The root component of both entry points. */
export function SunfetchApp({ engine, AdBanner, location }: SunfetchAppProps): ReactElement {
  const parts = useMemo(() => ({ engine, AdBanner }), [engine, AdBanner]);
  useEffect(() => {
    void engine.start();
  }, [engine]);

  return (
    <AppPartsContext value={parts}>
      <ExpoRoot context={routes} location={location} />
    </AppPartsContext>
  );
}
