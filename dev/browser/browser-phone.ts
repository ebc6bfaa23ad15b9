import { Info } from 'luxon';
import { create } from 'zustand';

import { createPhone, type SimulatedPhone } from '@/dev/phone/phone';
import type { Locale } from '@/types/settings';

import { loadPhone, localDisk, savePhone } from './local-storage';
import { createLoudspeaker } from './loudspeaker';
import { screenSettled } from './screen-settled';

const TICK_MS = 250;

const useRevision = create(() => 0);
const playSound = createLoudspeaker();
let isFlushDue = false;

function browserLocale(): Locale {
  const { locale, hour12 = false } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
  return {
    region: new Intl.Locale(locale).maximize().region ?? null,
    hour12,
    firstWeekday: Info.getStartOfWeek({ locale }) % 7,
  };
}

function redraw(): void {
  playSound(phone);
  useRevision.setState((revision) => revision + 1);
}

function flush(): void {
  if (!isFlushDue) return;
  isFlushDue = false;
  savePhone(phone.system);
  redraw();
}

export const phone = createPhone({
  host: { storage: localDisk('app/'), secureStorage: localDisk('keychain/'), locale: browserLocale },
  saved: loadPhone(),
  onChange() {
    if (!isFlushDue) setTimeout(flush);
    isFlushDue = true;
  },
  async afterCommand() {
    flush();
    await screenSettled();
    // A screen that has just opened may have asked the engine for something.
    await phone.launcher.settle();
    flush();
  },
});

/** Renders again whenever the phone changes. */
export function usePhone(): SimulatedPhone {
  useRevision();
  return phone;
}

export function switchOn(): void {
  Object.assign(window, { phone });
  window.addEventListener('pagehide', flush);
  setInterval(() => {
    playSound(phone);
    if (!phone.system.clock.isHeld) void phone.tick();
  }, TICK_MS);
  setInterval(() => phone.system.clock.isHeld || redraw(), 1000);
  // What fell due while the page was closed arrives first, as it would have for a closed app.
  void phone.tick();
  void phone.open();
}
