import { type ReactElement, useState } from 'react';

import { Benefits } from '@/components/premium/Benefits';
import { OfferList } from '@/components/premium/OfferList';
import { Pitch } from '@/components/premium/Pitch';
import { PlanSummary } from '@/components/premium/PlanSummary';
import { PremiumFrame } from '@/components/premium/PremiumFrame';
import { useRoom } from '@/components/premium/RoomProvider';
import { SmallPrint } from '@/components/premium/SmallPrint';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/go-back';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { benefitsFor } from '@/domain/premium/benefits';
import { chosenOffer, productsFor, purchaseLabel, purchaseTerms } from '@/domain/premium/offers';
import { useEngineState } from '@/hooks/engine-provider';
import { useLeaveWhenUnlocked } from '@/hooks/use-leave-when-unlocked';
import { useOffers } from '@/hooks/use-offers';
import { useScrollCues } from '@/hooks/use-scroll-cues';
import { useStanding } from '@/hooks/use-standing';
import { useStoreRequests } from '@/hooks/use-store-requests';
import type { Purchases } from '@/services/purchases';

/** The offers for a free user; the plan and its changes for an owner. */
export function Storefront({ purchases }: { purchases: Purchases }): ReactElement {
  const requests = useStoreRequests(purchases);
  const offers = useOffers(purchases);
  const { roomy } = useRoom();
  const current = useEngineState((state) => state.entitlement);
  // A buyer's screen slides away as it was, without a flash of the owner's.
  const leaving = useLeaveWhenUnlocked(requests, goBack);
  const entitlement = leaving ?? current;
  const standing = useStanding(entitlement);
  const [choice, setChoice] = useState(requests.buying);

  const products = productsFor(entitlement);
  const offer = offers.status === 'ready' ? chosenOffer(offers.offers, choice, entitlement) : undefined;
  const busy = leaving !== null || requests.inFlight !== undefined;
  const message = leaving ? null : requests.message;
  const endsWithOffers = roomy && !entitlement.premium && !standing.notice;
  const scrollRef = useScrollCues({ toTop: standing.notice?.title, toEnd: endsWithOffers && message?.title });

  const offerList = (
    <OfferList
      state={offers}
      products={products}
      selected={offer?.product}
      disabled={busy}
      onSelect={(product) => {
        setChoice(product);
        requests.clearMessage();
      }}
    />
  );

  const footer = (message ?? offer) && (
    <>
      {message && <Notice {...message} />}
      {offer && (
        <>
          <Button
            testID="purchase"
            label={purchaseLabel(offer, entitlement)}
            busy={busy}
            onPress={() => requests.send(offer.product)}
          />
          <Text variant="caption" tone="muted" align="center">
            {purchaseTerms(offer, entitlement)}
          </Text>
        </>
      )}
    </>
  );

  return (
    <PremiumFrame scrollRef={scrollRef} footer={footer} closing={<SmallPrint requests={requests} />}>
      {standing.notice && <Notice {...standing.notice} />}
      {entitlement.premium ? (
        <>
          <PlanSummary standing={standing} onManage={() => requests.send('manage')} />
          {products.length > 0 && <SectionLabel>Change plan</SectionLabel>}
          {products.length > 0 && offerList}
          <SectionLabel>Yours with Premium</SectionLabel>
          <Benefits {...benefitsFor(null)} />
        </>
      ) : (
        <Pitch offersFirst={!endsWithOffers}>{offerList}</Pitch>
      )}
    </PremiumFrame>
  );
}
