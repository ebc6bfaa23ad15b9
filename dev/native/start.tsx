import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerDevMenuItems } from 'expo-dev-client';
import { getLocales } from 'expo-localization';
import type { ComponentType, ReactElement } from 'react';

import { SunfetchApp } from '@/components/SunfetchApp';
import { StandInAdBanner } from '@/dev/components/StandInAdBanner';
import { StoreSheet } from '@/dev/components/StoreSheet';
import { parseSaved } from '@/dev/saved-json';
import { standInPush } from '@/dev/stand-in-push';
import { relayBilling } from '@/dev/store/relay-billing';
import { SavedStoreSchema, StandInStore } from '@/dev/store/stand-in-store';
import { createStoreControls } from '@/dev/store/store-controls';
import { startNativeEngine } from '@/services/native/start';

const STORE_KEY = 'stand-in-store';

async function keepAcrossLaunches({ state }: StandInStore): Promise<void> {
  state.setState(parseSaved(SavedStoreSchema, await AsyncStorage.getItem(STORE_KEY)) ?? {});
  state.subscribe((saved) => void AsyncStorage.setItem(STORE_KEY, JSON.stringify(saved)));
}

function addToDevMenu(store: StandInStore): Promise<void> {
  const controls = createStoreControls(() => store);
  return registerDevMenuItems([
    { name: 'Store: leave the next purchase pending', callback: () => controls.nextResult('pending') },
    { name: 'Store: fail the next purchase', callback: () => controls.nextResult('failed') },
    { name: 'Store: approve the pending purchase', callback: controls.approvePending },
    { name: 'Store: enter grace', callback: controls.enterGrace },
    { name: 'Store: lapse', callback: controls.lapse },
    { name: 'Store: go offline', callback: () => controls.setOnline(false) },
    { name: 'Store: go online', callback: () => controls.setOnline(true) },
  ]);
}

/** The app on a real phone, with stand-ins for billing, ads and push only. */
export function start(): ComponentType {
  const store = new StandInStore({ now: Date.now, region: () => getLocales()[0].regionCode });
  const loaded = keepAcrossLaunches(store);
  // An answer from an account that has not loaded yet would end Premium.
  const billing = relayBilling(store, (_, call) => loaded.then(call));
  const engine = startNativeEngine({ billing, push: standInPush });
  void addToDevMenu(store);

  return function DevelopmentApp(): ReactElement {
    return (
      <>
        <SunfetchApp engine={engine} AdBanner={StandInAdBanner} />
        <StoreSheet store={store} />
      </>
    );
  };
}
