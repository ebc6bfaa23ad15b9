import { createPhone, type SimulatedPhone } from '@/dev/phone/phone';
import type { Setup } from '@/dev/phone/setup';
import type { Edit } from '@/domain/edits/edit';
import type { RingAction } from '@/domain/rings/actions';
import type { Device } from '@/services/device';
import { createEngine } from '@/services/engine';

import { EVERY_DAY, MONDAY_NOON, weekdayRule } from './schedule';

export const PLATFORMS = ['ios', 'android'] as const;
export const DAILY = weekdayRule(EVERY_DAY, '06:30');
export const DAILY_SERIOUS = { ...DAILY, serious: true };

/** An instant in March 2027, in New York before the clocks go forward. */
export const march = (day: number, time: string) =>
  new Date(`2027-03-${String(day).padStart(2, '0')}T${time}-05:00`).toISOString();

function shortcuts(phone: SimulatedPhone) {
  const state = () => phone.engine.store.getState();
  const timesOf = (rows: { kind: string; at: string }[], kind: string) =>
    rows.filter((row) => row.kind === kind).map((row) => row.at);
  return {
    state,
    rings: () => state().data.alarms.rings,
    history: () => state().data.history,
    edit: (edit: Edit) => phone.act((engine) => engine.edit(edit)),
    answer: (action: RingAction) => phone.act((engine) => engine.act(action)),
    startWalking: () => phone.act((engine) => engine.startWalking()),
    pendingAt: (kind: string) => timesOf(phone.pending(), kind),
    deliveredAt: (kind: string) => timesOf(phone.delivered(), kind),
    isPlaying: () => phone.status().playing !== null,
    restart: () => phone.kill().then(phone.open),
  };
}

/** The real engine on a simulated phone, at noon on Monday 1 March 2027, with a daily 6:30 alarm. */
export async function install(setup: Setup = {}, adapt = (device: Device) => device) {
  const phone = createPhone({ createEngine: (device) => createEngine(adapt(device)) });
  await phone.install({ ...MONDAY_NOON, rules: [DAILY], ...setup });
  return Object.assign(phone, shortcuts(phone));
}

export type TestPhone = Awaited<ReturnType<typeof install>>;
