import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import { useIsNarrow } from '@/hooks/use-is-narrow';

export function CalendarHeader(): ReactElement {
  const narrow = useIsNarrow();
  return (
    <View style={[styles.header, narrow && styles.narrow]}>
      <Text heading={1} variant="title" style={styles.title}>
        Sunfetch
      </Text>
      <IconButton icon={ListChecks} label="Rules" variant="tonal" onPress={() => router.navigate('/rules')} />
      <IconButton
        icon={Settings}
        label="Settings"
        variant="tonal"
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  narrow: { paddingVertical: SPACE.xs },
  title: { flex: 1, paddingLeft: SPACE.xs },
});
