import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import { useAnnouncement } from '@/hooks/use-announcement';

/** What is wrong with the input beside it. Draws nothing without a message. */
export function FieldError({ message, id }: { message?: string | null; id?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View id={id} role="alert" accessible aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} size={18} tone="error" />
      <Text variant="detail" weight="medium" tone="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.xs },
  message: { flex: 1 },
});
