import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppNavigator } from '@/components/navigation/AppNavigator';
import { UiRoot } from '@/components/ui/UiRoot';
import { useEngineState } from '@/hooks/engine-provider';

export { ErrorScreen as ErrorBoundary } from '@/components/ErrorScreen';

void preventAutoHideAsync();

/** A screen opened by a link still has the Calendar beneath it. */
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
  const ready = useEngineState((state) => state.ready);
  const theme = useEngineState((state) => state.data.settings.theme);
  return <UiRoot mode={theme}>{ready && <AppNavigator />}</UiRoot>;
}
