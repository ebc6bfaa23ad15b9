import { memo, useLayoutEffect, useState, type ReactElement } from 'react';

import { SunfetchApp } from '@/components/SunfetchApp';
import { StandInAdBanner } from '@/dev/components/StandInAdBanner';
import { StoreSheet } from '@/dev/components/StoreSheet';
import type { AdBannerProps } from '@/services/ad-banner';
import type { Engine } from '@/services/engine';

import { usePhone } from './browser-phone';
import { LockScreen } from './LockScreen';
import { PermissionPrompt } from './PermissionPrompt';
import { APP_ELEMENT_ID } from './screen-settled';

let hasLaunched = false;

function AdBanner(props: AdBannerProps): ReactElement {
  return <StandInAdBanner {...props} fails={usePhone().system.state.conditions.adsFail} />;
}

/** The page's first launch follows its address. A later one is a cold start, from the Calendar. */
const Launch = memo(function Launch({ engine }: { engine: Engine }): ReactElement {
  const [location] = useState(hasLaunched ? '/' : undefined);
  useLayoutEffect(() => {
    hasLaunched = true;
    if (location) history.replaceState(null, '', location);
  }, [location]);
  return <SunfetchApp engine={engine} AdBanner={AdBanner} location={location} />;
});

export function PhoneScreen(): ReactElement {
  const { launcher, system } = usePhone();
  const { app, isForeground } = launcher;
  const [prompt] = system.permissions.prompts;
  const isCovered = Boolean(prompt ?? system.store.state.getState().sheet);
  return (
    <div className="screen">
      {app?.hasScreens && (
        <div key={app.process.id} id={APP_ELEMENT_ID} inert={isCovered} data-locked={!isForeground}>
          <Launch engine={app.engine} />
        </div>
      )}
      {!isForeground && <LockScreen />}
      {isForeground && <StoreSheet store={system.store} />}
      {isForeground && prompt && <PermissionPrompt prompt={prompt} />}
    </div>
  );
}
