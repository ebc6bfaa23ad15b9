import { ExpoRoot } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { type AppParts, AppPartsProvider } from '@/hooks/engine-provider';

const routes = require.context('../app');

/** The root component of both entry points. */
export function SunfetchApp({ engine, AdBanner }: AppParts): ReactElement {
  useEffect(() => {
    void engine.start();
  }, [engine]);

  return (
    <AppPartsProvider engine={engine} AdBanner={AdBanner}>
      <ExpoRoot context={routes} />
    </AppPartsProvider>
  );
}
