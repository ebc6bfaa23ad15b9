import { deleteRule } from '@/domain/edits/rules';
import { saveConfirmation } from '@/services/save-confirmation';

import { install } from '../support/phone';
import { holidayRule, rotaRule } from '../support/schedule';

test("names a lapsed rota's Serious shift that loses its use", async () => {
  const shifts = [{ code: 'D', name: 'Day', time: '05:30', serious: true }];
  const phone = await install({
    now: '2027-05-28T12:00:00-04:00',
    owns: 'monthly',
    rules: [rotaRule('2027-05-29', 'DD', { shifts, ringsOnHolidays: false }), holidayRule(null)],
  });
  await phone.store.lapse();
  const before = phone.state();

  // Memorial Day now takes the last trial, so June's use moves from the 2nd to the 1st.
  await phone.edit(deleteRule('holiday'));
  expect(saveConfirmation(before, phone.state())).toBe(
    'Next alarm tomorrow at 5:30, in 17 h 30 min. Wed, Jun 2 loses its Serious use.',
  );
});
