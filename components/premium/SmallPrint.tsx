import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import type { StoreRequests } from '@/hooks/use-store-requests';

/** Without `requests` there is no store to restore from. */
export function SmallPrint({ requests }: { requests?: StoreRequests }): ReactElement {
  const link = { variant: 'text', size: 'small', style: styles.link } as const;
  return (
    <View style={styles.print}>
      <Text variant="caption" tone="muted" align="center">
        Weekday and holiday alarms are always free.
      </Text>
      <View style={styles.links}>
        {requests && (
          <Button
            {...link}
            label="Restore purchases"
            busy={requests.inFlight === 'restore'}
            onPress={() => requests.send('restore')}
          />
        )}
        <Button {...link} label="Terms" onPress={() => router.navigate('/settings/terms')} />
        <Button {...link} label="Privacy" onPress={() => router.navigate('/settings/privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links bring their own margin, inside their touch targets.
  print: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { paddingHorizontal: SPACE.md },
});
