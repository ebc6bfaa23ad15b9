import { getLegendMarks, summarizeDay } from '@/domain/calendar/day-summary';
import { LAST_PAGE, monthOnPage, pageOf, weeksOf } from '@/domain/calendar/month-layout';
import { swipeTurn } from '@/domain/calendar/swipe-turn';
import { shiftColorName } from '@/domain/rota/shift-color';
import { datesIn } from '@/domain/time/dates';

import {
  EVERY_DAY,
  holidayRule,
  MON_TO_FRI,
  outlookFor,
  rotaRule,
  weekdayRule,
} from '../../support/schedule';

const WORK = weekdayRule(MON_TO_FRI, '06:30');
const summaryOf = (date: string, setup: object, hour12 = false) =>
  summarizeDay(outlookFor(setup), date, '2027-01-01', hour12);

describe('the layout of a month', () => {
  test.each(EVERY_DAY)('puts each date once, under its weekday, when weeks start on day %i', (first) => {
    for (let page = pageOf('2027-01'); page <= pageOf('2028-12'); page++) {
      const weeks = weeksOf(monthOnPage(page), first);
      expect(weeks.flat().filter(Boolean)).toEqual(datesIn(monthOnPage(page)));
      expect(weeks.every((week) => week.length === 7 && week.some(Boolean))).toBe(true);
      const misplaced = weeks
        .flat()
        .filter((date, at) => date && new Date(date).getUTCDay() !== (first + at) % 7);
      expect(misplaced).toEqual([]);
    }
  });

  test('has a page for each month that a link can name', () => {
    expect([monthOnPage(0), monthOnPage(LAST_PAGE)]).toEqual(['2000-01', '2099-12']);
    expect(monthOnPage(pageOf('2027-12-31') + 1)).toBe('2028-01');
  });
});

test.each([
  ['a slow drag to the left', -120, 0, 1],
  ['a flick to the right', 30, 800, -1],
  ['a long drag that recoils', -200, 900, 1],
  ['a short, slow drag', -60, -50, 0],
  ['a drag that is thrown back', -120, 2000, 0],
])('%s (%i pt at %i pt/s) turns %i pages', (_, dragged, velocity, pages) => {
  expect(swipeTurn(dragged, velocity, 390)).toBe(pages);
});

describe('a cell', () => {
  test('reads as a sentence', () => {
    expect(summaryOf('2027-01-18', { rules: [WORK, holidayRule(null)] })).toMatchObject({
      time: null,
      holiday: true,
      label: 'Monday 18 January, holiday, alarm off',
    });
  });

  test('shows the time that really rings in a daylight-saving gap', () => {
    expect(summaryOf('2027-03-14', { rules: [weekdayRule([0], '02:30')] }).time).toBe('3:00');
  });

  test('counts extras on an OFF day, and not one on the same minute as the alarm', () => {
    const setup = { rules: [WORK], extras: [{ id: 'a', weekdays: [5, 6], time: '06:30', label: '' }] };
    expect(summaryOf('2027-01-08', setup)).toMatchObject({ time: '6:30', extras: 0 });
    expect(summaryOf('2027-01-09', setup).label).toBe('Saturday 9 January, alarm off, 1 extra alarm');
  });

  test('has a solid paw while uses last, a hollow one after, and none without an alarm', () => {
    const seriousDates = [{ date: '2027-01-09', enabled: true }];
    const setup = { premium: false, rules: [{ ...WORK, serious: true }], seriousDates };
    const paws = ['06', '07', '09'].map((day) => summaryOf(`2027-01-${day}`, setup).paw);
    expect(paws).toEqual(['solid', 'hollow', null]);
    expect(getLegendMarks(outlookFor(setup), '2027-01').hasHollowPaw).toBe(true);
    expect(getLegendMarks(outlookFor({ ...setup, premium: true }), '2027-01').hasHollowPaw).toBe(false);
  });

  test('names its shift, unless time off outranks it', () => {
    const timeOff = [{ id: 'away', startDate: '2027-01-05', endDate: '2027-01-05' }];
    const setup = { rules: [rotaRule('2027-01-01', 'DNO')], timeOff };
    expect(summaryOf('2027-01-02', setup, true)).toMatchObject({
      time: '5:30p',
      shiftCode: 'N',
      shiftColor: 'indigo',
      label: 'Saturday 2 January, Night shift, alarm 5:30 PM',
    });
    expect(summaryOf('2027-01-05', setup).label).toBe('Tuesday 5 January, alarm off, time off');
    expect(getLegendMarks(outlookFor(setup), '2027-01').shifts.map(({ name }) => name)).toEqual([
      'Day',
      'Night',
    ]);
  });

  test('takes the usual colour for a shift whose own is unknown', () => {
    const colors = ['rose', '#123456', 'constructor'].map((color) => shiftColorName({ code: 'D', color }));
    expect(colors).toEqual(['rose', 'amber', 'amber']);
  });
});
