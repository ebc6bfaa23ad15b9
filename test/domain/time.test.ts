import { addMonths, datesIn, isCalendarDate } from '@/domain/time/dates';
import { formatCellTime, formatRelativeDate, formatWait } from '@/domain/time/format';
import { parseTime } from '@/domain/time/parse-time';

describe('typed times', () => {
  test.each([
    [
      '06:30',
      [
        '630',
        '0630',
        '6:30',
        '6.30',
        '6,30',
        '06:30',
        ' 6 : 30 ',
        '6 30',
        '6h30',
        '６：３０',
        '６３０',
        '6:30am',
        '6:30 A.M.',
        '06:30:00',
      ],
    ],
    ['18:30', ['1830', '18:30', '6:30 pm', '630p', '6.30PM', '6:30\u202fPM', '18:30 pm']],
    ['18:00', ['6p', '6 pm', '18', '18h']],
    ['00:15', ['0:15', '015', '12:15a', '12:15 am']],
    ['12:00', ['12', '12p', 'Noon']],
    ['00:00', ['0', '12am', 'midnight']],
  ])('%s', (time, spellings) => {
    expect(spellings.map((text) => parseTime(text))).toEqual(spellings.map(() => ({ time })));
  });

  test.each([
    ['25:00', 'no hour 25'],
    ['24:00', 'no hour 24'],
    ['6:75', 'no minute 75'],
    ['6:3', 'two digits'],
    ['18:30 am', 'cannot be am'],
    ['', 'Type a time'],
    ['soon', 'Type a time'],
    ['constructor', 'Type a time'],
    ['63000', 'Type a time'],
  ])('"%s" is refused with its cause', (text, cause) => {
    expect(parseTime(text)).toEqual({ error: expect.stringContaining(cause) });
  });

  test('a pasted page of text is refused', () => {
    expect(parseTime(`6${' '.repeat(1e6)}x`)).toHaveProperty('error');
  });
});

test.each([
  ['06:30', '6:30', '6:30'],
  ['18:30', '18:30', '6:30p'],
  ['00:15', '0:15', '12:15a'],
  ['12:00', '12:00', '12:00p'],
])('a cell shows %s as %s, or %s on a 12-hour phone', (time, on24, on12) => {
  expect([formatCellTime(time, false), formatCellTime(time, true)]).toEqual([on24, on12]);
});

test('waits round up to the minute', () => {
  const minutes = [0.1, 60, 552, 1440, 3065];
  expect(minutes.map((count) => formatWait(count * 60_000))).toEqual([
    '1 min',
    '1 h',
    '9 h 12 min',
    '1 day',
    '2 days 3 h',
  ]);
});

test('a weekday alone names only a date within the coming week', () => {
  const dates = [
    '2027-01-05',
    '2027-01-06',
    '2027-01-07',
    '2027-01-08',
    '2027-01-13',
    '2027-01-14',
    '2028-01-14',
  ];
  expect(dates.map((date) => formatRelativeDate(date, '2027-01-07'))).toEqual([
    'Tue, Jan 5',
    'yesterday',
    'today',
    'tomorrow',
    'Wednesday',
    'Thu, Jan 14',
    'Fri, Jan 14, 2028',
  ]);
});

test('months cross years and know leap days', () => {
  expect([addMonths('2027-12', 1), addMonths('2027-01', -1)]).toEqual(['2028-01', '2026-12']);
  expect([datesIn('2027-02').at(-1), datesIn('2028-02').at(-1)]).toEqual(['2027-02-28', '2028-02-29']);
});

test('only real dates in range come through a link', () => {
  const texts = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1', '0001-01-01', '9999-01-01', 'today'];
  expect(texts.filter(isCalendarDate)).toEqual(['2028-02-29']);
});
