import { createPhone } from '@/dev/phone/phone';
import type { Setup } from '@/dev/phone/setup';
import { MINUTE } from '@/domain/time/dates';
import type { Device } from '@/services/device';
import type { Engine } from '@/services/engine';
import type { NotificationKind } from '@/types/notification';

export const SOUND = { soundId: 'sunrise', vibrate: true } as const;

export function minute(count: number) {
  return Date.parse('2027-03-01T12:00:00Z') + count * MINUTE;
}

/** A phone whose app only writes down what it is told, so that a test can drive the device itself. */
export async function probePhone(platform: Setup['platform'], setup?: Setup) {
  const heard: string[] = [];
  const published = { wakeAt: null as number | null };
  const createEngine = () =>
    ({
      start: async () => {},
      refresh: async () => void heard.push('refresh'),
      onNotification: async ({ id, action }) => void heard.push(`${action} ${id}`),
      idle: async () => {},
      store: { getState: () => published },
    }) as Engine;
  const phone = createPhone({ createEngine });
  await phone.install({ now: minute(0), zone: 'Europe/London', platform, ...setup });

  const device = (): Device => phone.launcher.app!.device;
  const schedule = (id: string, at: number, kind: NotificationKind = 'ring') =>
    device().notifier.schedule({ id, at, kind, serious: false, canSnooze: true, title: id, body: '' }, SOUND);
  return { phone, device, schedule, heard, published };
}

export function ids(rows: { id: string }[]) {
  return rows.map(({ id }) => id);
}
