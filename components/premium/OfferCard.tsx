import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { CheckMark } from '@/components/ui/CheckMark';
import { circle } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/scales';
import { type Offer, PRODUCT_WORDS } from '@/domain/premium/offers';
import { makeStyles } from '@/hooks/theme-provider';

interface OfferCardProps {
  offer: Offer;
  /** In percent. */
  saving: number | null;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function OfferCard({ offer, saving, selected, disabled, onPress }: OfferCardProps): ReactElement {
  const styles = useStyles();
  const { name, rhythm, unit } = PRODUCT_WORDS[offer.product];
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      testID={`offer-${offer.product}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      <CheckMark checked={selected} />
      <View style={styles.columns}>
        <View style={styles.plan}>
          <View style={styles.name}>
            <Text variant="button">{name}</Text>
            {saving !== null && <Badge label={`Save ${saving}%`} />}
          </View>
          <Text variant="caption" tone="muted">
            {rhythm}
          </Text>
        </View>
        <View style={styles.price}>
          <Text variant="button" weight="bold">
            {offer.priceText}
          </Text>
          <Text variant="caption" tone="muted">
            {unit}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

/** Holds an offer's place while its price loads, so that nothing jumps. */
export function OfferOutline(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={[styles.blank, circle(24)]} />
      <View style={[styles.blank, styles.blankName]} />
      <View style={[styles.blank, styles.blankPrice]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 62,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.inset,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLow,
  },
  selected: {
    paddingVertical: SPACE.sm - 1,
    paddingHorizontal: SPACE.inset - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  // A price too long to share the line drops under the name.
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  plan: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  price: { flexShrink: 1, alignItems: 'flex-end', marginLeft: 'auto' },
  blank: { height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceContainerHigh },
  blankName: { width: '36%' },
  blankPrice: { width: '18%', marginLeft: 'auto' },
}));
