import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { DAILY, DAILY_SERIOUS, march } from '@/test/support/phone';

import { pressButtons, pressControl, renderApp, runAction, typeText } from './driver';

// These tests share one file, because each file loads React Native and every screen again.

const PREMIUM = { owns: 'annual' };
const FIRST_RUN = { firstRun: true, rules: [] };
const SERIOUS = { rules: [DAILY_SERIOUS], settings: { stepGoal: 100 } };
const FIRST_ALARM = march(2, '06:30');

/** Presses Android's back button. On iOS, dispatches the action that the back swipe does. */
function navigateBack() {
  if (Platform.OS === 'ios') return runAction(router.back);
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function renderRingingApp(setup) {
  const phone = await renderApp(setup);
  await runAction(() => phone.advanceTo(FIRST_ALARM));
  return phone;
}

/** Opens the daily 6:30 rule and changes its hour to 7, without saving. */
async function renderRuleDraft() {
  const phone = await renderApp({}, `/rule/${DAILY.id}`);
  await pressButtons("7 o'clock");
  return phone;
}

test.each([
  ['/', 'March 2027'],
  ['/alarm-check', 'Alarm check'],
  ['/day/2027-03-02', /March 2/],
  ['/extra/new?date=2027-03-02', /extra alarm/i],
  ['/override/2027-03-02', /override/i],
  ['/premium', /Premium/],
  ['/rota/new', /rota/i],
  ['/rule/new?kind=holiday', /rule/i],
  ['/rule/new?kind=nthWeek', /rule/i],
  ['/rules', 'Rules'],
  ['/rules/past', 'Past dates'],
  ['/settings', 'Settings'],
  ['/settings/licences', 'Licences'],
  ['/settings/privacy', /Privacy/],
  ['/settings/region', 'Holiday region'],
  ['/settings/sound', /sound/i],
  ['/settings/terms', /Terms/],
  ['/time-off/new', /time off/i],
  ['/unknown-route', /not found/i],
])('%s renders the heading %s', async (url, expectedHeading) => {
  await renderApp(PREMIUM, url);

  expect(screen.queryAllByRole('heading', { name: expectedHeading })).not.toHaveLength(0);
});

test('Onboarding ends on the Calendar', async () => {
  await renderApp(FIRST_RUN);

  await pressButtons('Continue', 'Continue', 'Allow notifications', /^Allow (critical alerts|exact alarms)/);
  await pressButtons('Continue', 'Get started');

  expect(screen).toHavePathname('/');
});

test('a purchase opens the editor that required Premium', async () => {
  const phone = await renderApp({}, '/day/2027-03-02');
  await pressButtons('Override this day');
  await runAction(() => phone.store.nextResult('purchased'));

  await runAction(() => fireEvent.press(screen.getByTestId('purchase')));

  expect(screen).toHavePathname('/override/2027-03-02');
});

test('a choice in a Settings sheet is saved', async () => {
  const phone = await renderApp({}, '/settings');

  await pressButtons('Theme');
  await pressControl('radio', 'Dark');

  expect(phone.state().data.settings.theme).toBe('dark');
});

describe('editors', () => {
  test('a time picked on the dial is scheduled', async () => {
    const phone = await renderRuleDraft();

    await pressButtons('15 minutes', 'Save');

    expect(phone.pendingAt('ring')[0]).toBe(march(2, '07:15'));
  });

  test('a typed time is scheduled', async () => {
    const phone = await renderApp(PREMIUM, '/extra/new?date=2027-03-02');

    await pressButtons('Type the time');
    await typeText('Time', '9:00');
    await pressButtons('Save');

    expect(phone.pendingAt('ring')).toContain(march(2, '09:00'));
  });

  test('a rota is scheduled', async () => {
    const phone = await renderApp(PREMIUM, '/rota/new');

    await pressButtons('2 days, 2 nights, 4 off');
    await pressControl('radio', 'Day 3, Night shift');
    await pressButtons('Save');

    expect(phone.pendingAt('ring')).toContain(march(2, '17:00'));
  });

  test('time off cancels the alarms in its date range', async () => {
    const phone = await renderApp(PREMIUM, '/time-off/new');

    await pressButtons(/March 2, 2027/, /March 3, 2027/, 'Save');

    expect(phone.pendingAt('ring')[0]).toBe(march(4, '06:30'));
  });

  test('a draft is preserved while an alarm rings', async () => {
    const phone = await renderRuleDraft();

    await runAction(() => phone.advanceTo(FIRST_ALARM));
    await pressButtons('Stop');

    expect(screen.getByRole('button', { name: 'Hour, 7' })).toBeOnTheScreen();
  });
});

describe('alarms', () => {
  test.each(['Snooze', 'Stop'])('%s silences the alarm', async (buttonName) => {
    const phone = await renderRingingApp();
    expect(phone.isPlaying()).toBe(true);

    await pressButtons(buttonName);

    expect(phone.isPlaying()).toBe(false);
  });

  test.each([
    [40, '40 of 100 steps'],
    [100, 'Mission complete'],
  ])('after %d steps the Mission shows "%s"', async (stepCount, expectedHeading) => {
    const phone = await renderRingingApp(SERIOUS);
    await pressButtons('Start walking');

    await runAction(() => phone.walk(stepCount));

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('back navigation', () => {
  test('returns to the Calendar from a deep link', async () => {
    await renderApp({}, '/settings');

    await navigateBack();

    expect(screen).toHavePathname('/');
  });

  test('asks for confirmation before it discards a draft', async () => {
    await renderRuleDraft();

    await navigateBack();

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('closes an open sheet instead of its screen', async () => {
      await renderApp({}, '/settings');
      await pressButtons('Theme');

      await navigateBack();

      expect(screen.queryByRole('radio', { name: /^Dark/ })).toBeNull();
      expect(screen).toHavePathname('/settings');
    });
  }

  test('does not leave Ringing', async () => {
    await renderRingingApp();

    await navigateBack();

    expect(screen).toHavePathname('/ringing');
  });
});

describe('screen readers', () => {
  test('the month heading is a native live region', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'March 2027' })).toHaveProp(
      'accessibilityLiveRegion',
      'polite',
    );
  });

  test("a text field's hint is its native accessibility hint", async () => {
    await renderApp({}, `/rule/${DAILY.id}`);

    await pressButtons('Type the time');

    expect(screen.getByLabelText('Time')).toHaveProp(
      'accessibilityHint',
      expect.stringContaining('Like 630'),
    );
  });
});
