import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { describeAccount } from '@/dev/store/describe-account';
import type { StandInStore } from '@/dev/store/stand-in-store';
import { createStoreControls } from '@/dev/store/store-controls';

import { SystemSheet, type SheetButton } from './SystemSheet';

const SOURCE = 'Stand-in store';
const TERMS = { monthly: 'a month until you cancel', annual: 'a year until you cancel', lifetime: 'once' };

export function StoreSheet({ store }: { store: StandInStore }): ReactElement | null {
  const { sheet, account } = useStore(store.state);
  if (!sheet) return null;
  const controls = createStoreControls(() => store);

  if (sheet.kind === 'confirm') {
    return (
      <SystemSheet
        source={SOURCE}
        title="Confirm your purchase"
        message={`Pay ${sheet.offer.priceText} ${TERMS[sheet.offer.product]}. This is a test, and nobody is charged.`}
        buttons={[
          { title: 'Confirm', onPress: () => controls.closeSheet('purchased') },
          { title: 'Cancel', onPress: controls.closeSheet },
        ]}
      />
    );
  }

  const { subscription } = account;
  const buttons: SheetButton[] = [{ title: 'Done', onPress: controls.closeSheet }];
  if (subscription?.renewsAs) buttons.push({ title: 'Cancel subscription', onPress: controls.cancelRenewal });
  else if (subscription)
    buttons.push({ title: 'Resubscribe', onPress: () => controls.grant(subscription.plan) });
  return (
    <SystemSheet source={SOURCE} title="Subscriptions" message={describeAccount(account)} buttons={buttons} />
  );
}
