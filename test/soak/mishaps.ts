import type { DeviceCall } from '@/dev/phone/faults';
import { STORAGE_KEYS } from '@/services/storage';

import type { Dice } from './dice';
import { DAY, HOUR, MINUTE, SECOND } from './model/time';
import type { World } from './world';

/** Neighbours an hour apart, both sides of the date line, odd offsets, and clocks that change at or before midnight. */
export const ZONES = [
  'America/New_York',
  'America/Halifax',
  'America/Chicago',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Nuuk',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

const FALLIBLE: DeviceCall[] = [
  'storage.get',
  'storage.set',
  'storage.remove',
  'secureStorage.get',
  'secureStorage.set',
  'notifier.schedule',
  'notifier.cancel',
  'notifier.show',
  'notifier.dismiss',
  'notifier.pendingIds',
  'notifier.displayedIds',
  'access.read',
  'billing.getEntitlement',
  'speaker.ring',
  'speaker.silence',
];

/** What befalls a phone. */
export function mishaps(world: World, dice: Dice) {
  const { phone } = world;
  const { state } = phone.system;
  let clockError = 0;

  function armFault() {
    if (dice.percent(50))
      return phone.faults.killAt(dice.between(1, dice.pick([5, 30, 120])), dice.pick(['before', 'after']));
    const call = dice.pick(FALLIBLE);
    const key =
      call.startsWith('storage') && dice.percent(60) ? dice.pick(Object.values(STORAGE_KEYS)) : undefined;
    phone.faults.fail(call, { key, times: dice.pick([1, 3, Infinity]) });
  }

  function travel() {
    const zone = dice.pick(dice.percent(50) ? ZONES.slice(0, 3) : ZONES);
    return world.step(`travel to ${zone}`, () => phone.setZone(zone), { event: 'zone' });
  }

  /** Sets it wrong, or right again. */
  function setClock() {
    const reach = dice.pick([2 * MINUTE, 15 * MINUTE, 3 * HOUR, 8 * DAY]) / SECOND;
    const jump = -clockError || dice.between(-reach, reach) * SECOND;
    clockError += jump;
    return world.step(`move the clock ${jump / SECOND} s`, () => phone.setClock(world.now + jump), {
      event: 'clock',
    });
  }

  function reboot() {
    const minutes = dice.between(1, dice.pick([3, 15, 15, 600, 3000]));
    world.elapsed += minutes * MINUTE;
    return world.step(`switched off for ${minutes} min`, () => phone.reboot(minutes), { event: 'off' });
  }

  async function setPermission(name: 'notifications' | 'exactAlarms' | 'motion', granted: boolean) {
    // Android stops an app that loses exact alarms.
    if (name === 'exactAlarms' && !granted) await world.step('kill', phone.kill);
    await world.step(`${granted ? 'allow' : 'deny'} ${name}`, () => phone.setPermission(name, granted), {
      event: name,
    });
  }

  const PERMISSIONS = [
    'notifications',
    'motion',
    ...(state.platform === 'android' ? (['exactAlarms'] as const) : []),
  ] as const;
  const deny = () => setPermission(dice.pick(PERMISSIONS), false);

  async function allowAll() {
    for (const name of PERMISSIONS)
      if (state.permissions[name] !== 'granted') await setPermission(name, true);
  }

  function changePremium() {
    const { store } = phone;
    const [label, change] = dice.pick([
      ['buy a monthly plan', () => store.grant('monthly')],
      ['buy lifetime', () => store.grant('lifetime')],
      ['Premium lapses', store.lapse],
      ['Premium lapses', store.lapse],
      ['cancel the renewal', store.cancelRenewal],
      ['the next renewal will fail', store.failRenewal],
      ['store offline', () => store.setOnline(false)],
      ['store online', () => store.setOnline(true)],
      ['store online', () => store.setOnline(true)],
    ]);
    return world.step(label, change);
  }

  return { armFault, travel, setClock, reboot, deny, allowAll, changePremium };
}
