import { install, PLATFORMS, type TestPhone } from '../support/phone';
import { rotaRule } from '../support/schedule';

const AFTER_GRACE_PERIOD = '2027-03-17T12:00:00-04:00';

describe.each(PLATFORMS)('the notification before a lapsed rota stops, on %s', (platform) => {
  async function installLapsedRota(endDate: string | null = null) {
    const rules = [rotaRule('2027-03-01', 'DDNNOOOO', { endDate })];
    const phone = await install({ platform, owns: 'monthly', rules });
    await phone.store.lapse();
    return phone;
  }

  async function collectCutoffNotices(phone: TestPhone) {
    await phone.kill();
    await phone.advanceTo(AFTER_GRACE_PERIOD);
    return phone.log().deliveries.filter(({ id }) => id === 'notice|rota-cutoff');
  }

  test('arrives once, on the evening before the last date, with the app closed', async () => {
    const phone = await installLapsedRota();
    expect(await collectCutoffNotices(phone)).toMatchObject([
      {
        at: Date.parse('2027-03-14T21:00:00-04:00'),
        title: 'Your rota stops ringing after Monday, March 15',
      },
    ]);
  });

  test('is cancelled by a renewal', async () => {
    const phone = await installLapsedRota();
    await phone.store.grant('annual');
    expect(await collectCutoffNotices(phone)).toEqual([]);
  });

  test('is not sent for a rota that ends within the grace period', async () => {
    const phone = await installLapsedRota('2027-03-10');
    expect(await collectCutoffNotices(phone)).toEqual([]);
  });
});
