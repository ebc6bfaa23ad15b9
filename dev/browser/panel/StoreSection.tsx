import type { ReactElement } from 'react';

import { usePhone } from '@/dev/browser/browser-phone';
import { describeAccount } from '@/dev/store/describe-account';
import { PURCHASE_OUTCOMES } from '@/dev/store/stand-in-store';

import { Actions, Choice, Section, Toggle } from './Controls';

const ASK = 'ask me';

export function StoreSection(): ReactElement {
  const { store, system, setConditions } = usePhone();
  const { account, online, offersFail, nextResult } = system.store.state.getState();
  const { premium } = store.entitlement();
  return (
    <Section title="Store and ads">
      <p className="quiet">{describeAccount(account)}</p>
      <Actions
        of={{
          Approve: account.awaitingApproval !== null && store.approvePending,
          Decline: account.awaitingApproval !== null && store.declinePending,
          Lapse: premium && store.lapse,
          Refund: premium && store.refund,
        }}
      />
      <Actions
        of={{
          'End renewal': Boolean(account.subscription?.renewsAs) && store.cancelRenewal,
          ...(account.subscription?.payment === 'inGrace'
            ? { 'Fix payment': store.fixPayment }
            : { 'Enter grace': account.subscription !== null && store.enterGrace }),
        }}
      />
      <div>
        <Choice
          label="Next purchase"
          value={nextResult ?? ASK}
          options={[ASK, ...PURCHASE_OUTCOMES]}
          onChange={(outcome) => store.nextResult(outcome === ASK ? null : outcome)}
        />
        <Toggle label="Online" value={online} onChange={store.setOnline} />
        <Toggle label="Offers load" value={!offersFail} onChange={(load) => store.failOffers(!load)} />
        <Toggle
          label="Ads load"
          value={!system.state.conditions.adsFail}
          onChange={(load) => setConditions({ adsFail: !load })}
        />
      </div>
    </Section>
  );
}
