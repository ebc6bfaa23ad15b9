import type { ReactElement } from 'react';

import { buttonTitles } from '@/dev/phone/notification-actions';

import { usePhone } from './browser-phone';
import { phoneTime } from './phone-time';

export function DeliveredList(): ReactElement {
  const phone = usePhone();
  const { displayed } = phone.system.state;
  if (displayed.length === 0) return <p className="quiet">No notifications</p>;
  return (
    <ul className="notifications">
      {[...displayed].reverse().map((delivery) => (
        <li key={delivery.id}>
          <button className="notification" onClick={() => phone.press(delivery.id)}>
            <small>
              Sunfetch · {phoneTime('t', delivery.at)}
              {!delivery.audible && ' · silent'}
            </small>
            <strong>{delivery.title}</strong>
            {delivery.body}
          </button>
          <div className="notification-actions">
            {[...buttonTitles(delivery), 'Dismiss'].map((title) => (
              <button key={title} onClick={() => phone.press(delivery.id, title)}>
                {title}
              </button>
            ))}
          </div>
        </li>
      ))}
    </ul>
  );
}
