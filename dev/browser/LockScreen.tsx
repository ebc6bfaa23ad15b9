import type { ReactElement } from 'react';

import { usePhone } from './browser-phone';
import { DeliveredList } from './DeliveredList';
import { phoneTime } from './phone-time';

export function LockScreen(): ReactElement {
  const phone = usePhone();
  return (
    <section className="system lock-screen" aria-label="Lock screen">
      <header>
        <p>{phoneTime('cccc, LLLL d')}</p>
        <p className="lock-time">{phoneTime('t')}</p>
      </header>
      <div className="lock-list">
        <DeliveredList />
      </div>
      <button onClick={phone.open}>Open Sunfetch</button>
    </section>
  );
}
