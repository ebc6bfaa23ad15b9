import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import type { Benefit } from '@/domain/premium/benefits';

interface BenefitsProps {
  /** Comes first, and stands out. */
  wanted?: Benefit;
  others?: Benefit[];
}

export function Benefits({ wanted, others = [] }: BenefitsProps): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {wanted && (
        <View role="listitem" accessible style={[styles.item, styles.wanted]}>
          <Icon icon={Sparkles} size={18} tone="tertiary" />
          <View style={styles.words}>
            <Text weight="bold" tone="tertiary">
              {wanted.title}
            </Text>
            <Text variant="caption" tone="muted">
              {wanted.detail}
            </Text>
          </View>
        </View>
      )}
      {others.map(({ title }) => (
        <View key={title} role="listitem" style={styles.item}>
          <Icon icon={Check} size={18} tone="success" />
          <Text style={styles.words}>{title}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.xs, marginHorizontal: SPACE.xs, marginBottom: SPACE.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wanted: { marginBottom: SPACE.xs },
  words: { flex: 1 },
});
