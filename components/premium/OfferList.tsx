import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfferCard, OfferOutline } from '@/components/premium/OfferCard';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/scales';
import { annualSaving, offersOf } from '@/domain/premium/offers';
import type { OffersState } from '@/hooks/use-offers';
import type { Product } from '@/types/entitlement';

const FAILURES = {
  offline: {
    kind: 'warning',
    icon: WifiOff,
    title: "You're offline",
    text: 'Connect to see the prices. Your alarms ring without a connection.',
  },
  failed: {
    kind: 'error',
    title: "Couldn't load the prices",
    text: 'The store did not send them. Try again in a moment.',
  },
} as const;

interface OfferListProps {
  state: OffersState;
  products: Product[];
  selected: Product | undefined;
  disabled: boolean;
  onSelect: (product: Product) => void;
}

export function OfferList({ state, products, selected, disabled, onSelect }: OfferListProps): ReactElement {
  if (state.status === 'loading') {
    return (
      <View role="progressbar" accessible aria-label="Loading prices" style={styles.list}>
        {products.map((product) => (
          <OfferOutline key={product} />
        ))}
      </View>
    );
  }
  if (state.status !== 'ready')
    return <Notice {...FAILURES[state.status]} action={{ label: 'Retry', onPress: state.retry }} />;

  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {offersOf(products, state.offers).map((offer) => (
        <OfferCard
          key={offer.product}
          offer={offer}
          saving={offer.product === 'annual' ? annualSaving(state.offers) : null}
          selected={offer.product === selected}
          disabled={disabled}
          onPress={() => onSelect(offer.product)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
