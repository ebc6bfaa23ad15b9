import type { ReactElement } from 'react';

import { usePhone } from '@/dev/browser/browser-phone';
import { phoneTime } from '@/dev/browser/phone-time';
import { triggersInOrder } from '@/dev/phone/inspect';

import { Section } from './Controls';

export function PendingSection(): ReactElement {
  const { system } = usePhone();
  const triggers = triggersInOrder(system);
  return (
    <Section title="Pending">
      <p className="quiet">
        {triggers.length} of {system.notifications.limit} slots
      </p>
      {triggers.length > 0 && (
        <ul className="pending" tabIndex={0} aria-label="Pending notifications">
          {triggers.map(({ id, at, kind, serious, armed }) => (
            <li key={id} title={id}>
              {phoneTime('ccc, LLL d, t', at)}
              <small data-serious={serious}>
                {[serious && 'Serious', kind === 'followUp' ? 'follow-up' : kind, !armed && '(not armed)']
                  .filter(Boolean)
                  .join(' ')}
              </small>
            </li>
          ))}
        </ul>
      )}
    </Section>
  );
}
