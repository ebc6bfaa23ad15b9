import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Paw } from '@/components/art/Paw';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TINTS, type Tint } from '@/components/ui/tints';
import { RADIUS, SPACE } from '@/constants/scales';
import { useTheme } from '@/hooks/theme-provider';

interface BadgeProps {
  label: string;
  icon?: Glyph;
  tint?: Tint;
}

/** A small pill to read. For one to press, see `Chip`. */
export function Badge({ label, icon, tint = 'tertiary' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { ground, accent, text } = TINTS[tint];
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
        {icon && <Icon icon={icon} size={12} tone={accent} />}
        <Text variant="small" tone={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function SeriousBadge(): ReactElement {
  return <Badge label="Serious" icon={Paw} />;
}

export function PremiumBadge(): ReactElement {
  return <Badge label="Premium" icon={Lock} />;
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its words in a column, without setting its alignment in a row.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 3,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  label: { flexShrink: 1 },
});
