import { ids, minute, probePhone } from './probe';

describe.each(['ios', 'android'] as const)('notifications on %s', (platform) => {
  test('arrive in order at their own instants, and an id replaces its trigger', async () => {
    const { phone, schedule, heard } = await probePhone(platform);
    await schedule('b', minute(5));
    await schedule('a', minute(10));
    await schedule('b', minute(20));
    await schedule('c', minute(21));
    await phone.advanceTo('2027-03-01T12:20:00Z');
    expect(phone.delivered()).toEqual([
      { id: 'a', at: '2027-03-01T12:10:00.000Z', kind: 'ring', serious: false },
      { id: 'b', at: '2027-03-01T12:20:00.000Z', kind: 'ring', serious: false },
    ]);
    expect(heard).toEqual(['delivered a', 'delivered b']);
    expect(ids(phone.pending())).toEqual(['c']);
  });

  test('cannot be scheduled for now or earlier', async () => {
    const { schedule } = await probePhone(platform);
    await expect(schedule('a', minute(0))).rejects.toThrow('future');
  });

  test('deliver nothing when denied', async () => {
    const { phone, schedule, heard } = await probePhone(platform);
    await schedule('a', minute(1));
    await phone.setPermission('notifications', false);
    await phone.advanceMinutes(2);
    expect([phone.delivered(), heard]).toEqual([[], []]);
    expect(ids(phone.pending())).toEqual(platform === 'android' ? ['a'] : []);
  });

  test.each([
    [undefined, 'press'],
    ['default', 'press'],
    ['SNOOZE', 'snooze'],
    ['Stop', 'stop'],
    ['Start walking', 'walk'],
    ['dismiss', 'dismissed'],
  ])('pressing %s reaches a killed app as %s', async (title, action) => {
    const { phone, schedule, heard } = await probePhone(platform);
    await schedule('a', minute(1));
    await phone.advanceMinutes(1);
    await phone.kill();
    await phone.press('a', title);
    const headless = platform === 'ios' ? ['dismissed'] : ['dismissed', 'snooze', 'stop'];
    expect(heard.at(-1)).toBe(`${action} a`);
    expect(phone.status().app).toBe(headless.includes(action) ? 'background' : 'foreground');
  });
});

describe('iOS', () => {
  test('drops the first one added, with no error, past 64', async () => {
    const { phone, schedule } = await probePhone('ios');
    for (let n = 1; n <= 65; n += 1) await schedule(`n${n}`, minute(n));
    expect(phone.pending()).toHaveLength(64);
    expect(phone.pending()[0].id).toBe('n2');
    expect(phone.log().overflows).toBe(1);
  });

  test.each(['kill', 'background'] as const)('tells the app nothing after %s', async (leave) => {
    const { phone, schedule, heard } = await probePhone('ios');
    await schedule('a', minute(1));
    await phone[leave]();
    await phone.advanceMinutes(5);
    await phone.setZone('Asia/Tokyo');
    expect(ids(phone.delivered())).toEqual(['a']);
    expect(heard).toEqual([]);
    expect(phone.status().app).not.toBe('foreground');
  });

  test('floats triggers with the zone, and drops one that is jumped over', async () => {
    const { phone, schedule, heard } = await probePhone('ios');
    await schedule('12:30', minute(30));
    await schedule('14:00', minute(120));
    await phone.setZone('Europe/Berlin');
    expect(phone.pending()).toMatchObject([{ id: '14:00', at: '2027-03-01T13:00:00.000Z' }]);
    expect(heard).toEqual(['refresh']);
  });

  test('replays nothing after a reboot or a clock change', async () => {
    const { phone, schedule } = await probePhone('ios');
    await schedule('a', minute(5));
    await schedule('b', minute(15));
    await phone.reboot(10);
    await phone.setClock(minute(20));
    expect([phone.delivered(), phone.pending()]).toEqual([[], []]);
  });

  test('is heard when muted only with critical alerts', async () => {
    const { phone, schedule } = await probePhone('ios');
    await schedule('critical', minute(1));
    await schedule('reminder', minute(2), 'reminder');
    await schedule('plain', minute(3));
    await phone.setMuted(true);
    await phone.advanceMinutes(2);
    await phone.setPermission('criticalAlerts', false);
    await phone.advanceMinutes(1);
    expect(phone.log().deliveries.map(({ audible }) => audible)).toEqual([true, false, false]);
  });
});

describe('Android', () => {
  test('refuses a 51st trigger', async () => {
    const { phone, schedule } = await probePhone('android');
    for (let n = 1; n <= 50; n += 1) await schedule(`n${n}`, minute(n));
    await schedule('n50', minute(60));
    await expect(schedule('n51', minute(51))).rejects.toThrow('50');
    expect(phone.log().overflows).toBe(1);
  });

  test('wakes a killed app for any delivery, and opens it for an alarm', async () => {
    const { phone, schedule, heard } = await probePhone('android');
    await schedule('reminder', minute(1), 'reminder');
    await schedule('ring', minute(2));
    await phone.kill();
    await phone.advanceMinutes(1);
    expect(phone.status().app).toBe('background');
    await phone.advanceMinutes(1);
    expect(phone.status().app).toBe('foreground');
    expect(heard).toEqual(['delivered reminder', 'delivered ring']);
  });

  test.each([false, true])('keeps instants across zones (receiver: %s)', async (timeChangeReceiver) => {
    const { phone, schedule, heard } = await probePhone('android', { conditions: { timeChangeReceiver } });
    await schedule('a', minute(30));
    await phone.kill();
    await phone.setZone('Europe/Berlin');
    expect(phone.pending()).toMatchObject([{ at: '2027-03-01T12:30:00.000Z' }]);
    expect(heard).toEqual(timeChangeReceiver ? ['refresh'] : []);
  });

  test('replays overdue triggers after a reboot or a clock change', async () => {
    const { phone, schedule } = await probePhone('android');
    await schedule('a', minute(5));
    await schedule('b', minute(400));
    await phone.reboot(360);
    await phone.setClock(minute(420));
    expect(phone.log().deliveries).toMatchObject([
      { id: 'a', dueAt: minute(5), at: minute(360) },
      { id: 'b', dueAt: minute(400), at: minute(420) },
    ]);
  });

  test('lists triggers but arms none without exact-alarm access', async () => {
    const { phone, schedule } = await probePhone('android');
    await schedule('before', minute(1));
    await phone.setPermission('exactAlarms', false);
    await schedule('during', minute(2));
    await phone.setPermission('exactAlarms', true);
    await schedule('after', minute(3));
    await phone.advanceMinutes(5);
    expect(ids(phone.delivered())).toEqual(['after']);
    expect(ids(phone.pending())).toEqual(['before', 'during']);
  });
});
