import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { CONTENT_COLUMN } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { ThemedStatusBar } from '@/components/ui/ThemedStatusBar';
import { SPACE } from '@/constants/scales';
import { stopRing } from '@/domain/rings/actions';
import { frontRing } from '@/domain/rings/ring';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { makeStyles, ThemeProvider } from '@/hooks/theme-provider';
import type { Ring } from '@/types/ring';

/** It stands in for the root layout, so it needs no navigator and nothing that UiRoot provides. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const theme = useEngineState((state) => state.data.settings.theme);
  const ring = useEngineState((state) => frontRing(state.data.alarms.rings));
  useEffect(hideSplash, []);

  return (
    <ThemeProvider mode={ring ? 'dark' : theme}>
      <ThemedStatusBar />
      <Apology error={error} retry={retry} ring={ring} />
    </ThemeProvider>
  );
}

function Apology({ error, retry, ring }: ErrorBoundaryProps & { ring: Ring | null }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
        <EmptyState
          title="Something went wrong"
          text="Sunfetch couldn't show this screen. Your saved alarms haven't changed."
        >
          <Text selectable variant="caption" tone="muted" align="center" numberOfLines={4}>
            {`Details: ${error.message}`}
          </Text>
        </EmptyState>
      </ScrollView>
      <View style={styles.actions}>
        {ring && <RingAnswer ring={ring} />}
        <Button label="Try again" variant={ring ? 'outlined' : 'filled'} onPress={() => void retry()} />
      </View>
    </SafeAreaView>
  );
}

/** The engine rings and counts steps without any screen, so an alarm can still be answered from here. */
function RingAnswer({ ring: { id, mission } }: { ring: Ring }): ReactElement {
  const engine = useEngine();
  useEffect(() => engine.device.display.holdAwake(), [engine]);

  if (!mission) return <Button label="Stop" size="large" onPress={() => void engine.act(stopRing(id))} />;
  if (mission.startedAt === null)
    return <Button label="Start walking" size="large" onPress={() => void engine.startWalking()} />;
  return (
    <Text variant="subhead" align="center">
      {`Keep walking: ${mission.steps} of ${mission.goal} steps`}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { ...CONTENT_COLUMN, flexGrow: 1 },
  actions: { ...CONTENT_COLUMN, gap: SPACE.md, padding: SPACE.lg },
}));
