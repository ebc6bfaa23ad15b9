import { together, tryEdit } from '@/domain/edits/edit';
import { saveRotaEndingPrevious, saveRule } from '@/domain/edits/rules';
import {
  anchorError,
  askedDay,
  cycleDayOn,
  paintDay,
  pickPattern,
  setCycleDay,
  setLength,
  setStartDate,
  shiftsInUse,
  typePattern,
  typingError,
} from '@/domain/rota/draft';
import { carrySwaps, rotaOf } from '@/domain/rota/save';
import { letterError, letterFor, putShift, removeShift } from '@/domain/rota/shifts';
import { lapsedTitle } from '@/domain/rota/wording';
import { datesFrom } from '@/domain/time/dates';

import { dayOf, inputFor, rotaRule, timesOn } from '../../support/schedule';
import { edited, newDraft, TODAY } from './support';

const DDNN = pickPattern('DDNNOOOO', TODAY);
const LATE = { code: 'L', name: 'Late', time: '11:00', serious: false };
const RUNNING = rotaRule('2027-01-04', 'DDNNOOOO');

function afterSaving(edit, records) {
  const result = tryEdit(edit, { ...inputFor(records), today: TODAY, locale: { firstWeekday: 0 } });
  if (!result.ok) throw new Error(result.message);
  return { ...records, ...result.changes };
}

const timesFrom = (first: string, days: number, records: object) =>
  datesFrom(first, days)
    .map((date) => timesOn(date, records)[0] ?? 'OFF')
    .join(' ');

describe('the day of the cycle and the start date', () => {
  test('reopening shows the pattern, the start date and the day that were entered', () => {
    const reopened = edited(rotaOf(newDraft(DDNN, setCycleDay(TODAY, 3))));
    expect(reopened).toMatchObject({ pattern: 'DDNNOOOO', startDate: TODAY });
    expect(askedDay(reopened, TODAY)).toBe(3);
  });

  test('a rota that is opened and saved is unchanged', () => {
    expect(rotaOf(edited(RUNNING))).toEqual(RUNNING);
  });

  test('joining on day 3 leaves the old rota every day up to yesterday', () => {
    const old = rotaRule('2027-03-02', 'NO');
    const rota = rotaOf(newDraft(DDNN, setCycleDay(TODAY, 3)));
    const saved = afterSaving(saveRotaEndingPrevious(rota), { rules: [old] });
    expect(timesFrom('2027-03-01', 9, saved)).toBe('OFF 17:30 17:00 17:00 OFF OFF OFF OFF 05:30');
  });

  test('joining on day 4 next week changes nothing before then', () => {
    const draft = newDraft(DDNN, setStartDate('2027-03-10'), setCycleDay('2027-03-10', 4));
    const saved = { rules: [rotaOf(draft)] };
    expect(timesFrom('2027-03-07', 9, saved)).toBe('OFF OFF OFF 17:00 OFF OFF OFF OFF 05:30');
    expect(saved.rules).toMatchObject([{ pattern: 'DDNNOOOO', startDate: '2027-03-10', startDay: 4 }]);
    expect(dayOf('2027-03-10', saved).winner.source).toMatchObject({ cycleDay: 4 });
  });

  test('a start date is day 1, unless the user has said which day today is', () => {
    expect(askedDay(newDraft(DDNN, setStartDate('2027-02-27')), TODAY)).toBe(5);
    expect(askedDay(newDraft(DDNN, setStartDate('2027-03-04')), TODAY)).toBe(1);
    expect(askedDay(newDraft(DDNN, setCycleDay(TODAY, 3), setStartDate('2027-03-04')), TODAY)).toBe(4);
  });

  test('a pattern that follows the week keeps its weekends, whenever it starts', () => {
    const picked = pickPattern('DDDDDOOEEEEEOO', TODAY);
    expect(cycleDayOn(newDraft(picked), '2027-03-01')).toBe(1);
    expect(cycleDayOn(newDraft(picked, setStartDate('2027-03-11')), '2027-03-08')).toBe(1);
  });

  test('today keeps its day when the cycle changes length, or is asked for again', () => {
    expect(askedDay(edited(RUNNING), TODAY)).toBe(3);
    expect(askedDay(edited(RUNNING, setLength(9)), TODAY)).toBe(3);
    expect(anchorError(edited(RUNNING, setLength(2)))).toMatch('no longer has a day 3');
    expect(anchorError(edited(RUNNING, setLength(2), setCycleDay(TODAY, 2)))).toBeNull();
  });
});

describe('the cycle', () => {
  test('a second tap with the same shift makes the day off', () => {
    expect(newDraft(paintDay(2, 'N'), paintDay(3, 'N'), paintDay(2, 'N')).pattern).toBe('OONOOOO');
  });

  test('days that were cut off come back', () => {
    expect(newDraft(DDNN, setLength(3), setLength(2), setLength(9)).pattern).toBe('DDNNOOOOO');
  });

  test('refused text is kept beside the last good cycle, and is taken once its shift exists', () => {
    const draft = newDraft(DDNN, typePattern('dd ll o'));
    expect(draft).toMatchObject({ pattern: 'DDNNOOOO', typed: 'dd ll o' });
    expect(typingError(draft)).toMatch('“L”');
    expect(putShift(LATE, '')(draft).pattern).toBe('DDLLO');
  });
});

describe('shifts', () => {
  test("those in the cycle and the user's own are saved", () => {
    expect(shiftsInUse(newDraft(putShift(LATE, ''), DDNN)).map(({ code }) => code)).toEqual(['D', 'N', 'L']);
  });

  test.each([
    ['late', 'L'],
    ['Été', 'E'],
    ['On call', 'C'],
    ['Double', 'U'],
    ['夜勤', 'A'],
    [' ', ''],
  ])('beside Day and Night, %j gets the letter %j', (name, letter) => {
    expect(letterFor(name, RUNNING.shifts)).toBe(letter);
  });

  test('a letter that cannot be had says why', () => {
    expect(['O', 'N', '7', 'L'].map((code) => letterError(code, RUNNING.shifts))).toEqual([
      'O stands for a day off. Pick another letter.',
      'Night already has the letter N.',
      'Give the shift one letter, from A to Z.',
      null,
    ]);
  });

  function swapTimeAfter(...changes) {
    const draft = edited(RUNNING, ...changes);
    const overrides = [{ date: '2027-03-06', time: '16:00', shiftCode: 'N' }];
    const edit = together(carrySwaps(RUNNING, draft), saveRule(rotaOf(draft)));
    return timesOn('2027-03-06', afterSaving(edit, { rules: [RUNNING], overrides }));
  }

  test('a swap follows its shift to a new letter, though another shift takes the old one', () => {
    const graveyard = { ...LATE, code: 'G', time: '20:00', savedAs: 'N' };
    expect(swapTimeAfter(putShift(graveyard, 'N'), putShift({ ...LATE, code: 'N' }, ''))).toEqual(['20:00']);
  });

  test('a swap keeps the last time of a shift that is removed', () => {
    expect(swapTimeAfter(typePattern('DDDDOOOO'), removeShift('N'))).toEqual(['17:30']);
  });
});

test.each([
  [{}, '2027-03-17', 'This rota rings through Wed, Mar 17'],
  [{ endDate: '2027-03-10' }, '2027-03-17', 'This rota rings through Wed, Mar 10'],
  [{}, '2027-03-02', 'This rota stopped ringing after Tue, Mar 2'],
  [{ startDate: '2027-04-01' }, '2027-03-17', 'This rota will not ring'],
  [{ enabled: false }, '2027-03-17', 'This rota will not ring'],
  [{}, null, 'This rota will not ring'],
])('without Premium, %j with grace to %s reads “%s”', (fields, graceEnd, title) => {
  expect(lapsedTitle({ ...RUNNING, ...fields }, graceEnd, TODAY)).toBe(title);
});
