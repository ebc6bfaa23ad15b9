import { STORAGE_KEYS } from '@/services/storage';

import fixture from '../fixtures/format-1.json';
import { install } from '../support/phone';

const COLLECTION_KEYS = Object.entries(STORAGE_KEYS).filter(([, key]) => key in fixture.storage);

/** Starts the app on the fixture's storage. The store is offline, so the saved entitlement applies. */
async function openFixture() {
  const phone = await install({ now: fixture.savedAt, platform: 'android', rules: [] });
  await phone.kill();
  await phone.store.setOnline(false);
  for (const storeName of ['storage', 'secureStorage'] as const) {
    for (const [key, envelope] of Object.entries(fixture[storeName])) {
      phone.system[storeName].set(key, JSON.stringify(envelope));
    }
  }
  await phone.open();
  return phone;
}

describe('data stored in format 1', () => {
  test.each(COLLECTION_KEYS)('keeps every field of %s', async (collectionName, key) => {
    const phone = await openFixture();
    expect(phone.state().data[collectionName]).toMatchObject(fixture.storage[key].data);
  });

  test('keeps the entitlement', async () => {
    const phone = await openFixture();
    expect(phone.state().entitlement).toMatchObject(fixture.secureStorage['sunfetch.entitlement'].data);
  });

  test.each([
    ['weekday rule', '2027-03-08', ['06:30']],
    ['override', '2027-03-12', ['05:00']],
    ['weekly extra on a disabled rule', '2027-03-14', ['10:00']],
    ['dated extra', '2027-03-20', ['08:00', '14:00']],
    ['time off', '2027-03-23', []],
    ['last-week rule', '2027-03-27', ['05:45']],
    ['rota that starts on cycle day 2', '2027-04-02', ['17:30']],
    ['worked holiday', '2027-05-31', ['06:30']],
    ['holiday rule', '2027-09-06', []],
  ])('resolves its %s', async (_, date, expectedTimes) => {
    const phone = await openFixture();
    const { alarms } = phone.state().outlook.schedule.day(date);
    expect(alarms.map((alarm) => alarm.time)).toEqual(expectedTimes);
  });

  test('resumes its Mission at 40 of 100 steps', async () => {
    const phone = await openFixture();
    await phone.walk(60);
    expect(phone.history().at(-1)).toMatchObject({ date: '2027-03-06', end: { outcome: 'walked' } });
  });
});
