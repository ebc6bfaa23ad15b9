import { getPickerHint, parsePickerTime } from '@/domain/rules/picker-time';

describe('on a 12-hour clock', () => {
  test.each([
    ['930', '18:30', '21:30'],
    ['９：３０', '12:00', '21:30'],
    ['930', '06:30', '09:30'],
    ['12:15', '00:30', '00:15'],
  ])('"%s" keeps the period of %s', (text, previousTime, expected) => {
    expect(parsePickerTime(text, previousTime, true)).toEqual({ time: expected });
  });

  test.each([
    ['9:30 am', '18:30', '09:30'],
    ['0930', '18:30', '09:30'],
    ['9h30', '18:30', '09:30'],
    ['2130', '00:30', '21:30'],
  ])('"%s" overrides the period of %s', (text, previousTime, expected) => {
    expect(parsePickerTime(text, previousTime, true)).toEqual({ time: expected });
  });

  test('hour 12 typed over a morning time is noon', () => {
    expect(parsePickerTime('12:15', '06:30', true)).toEqual({ time: '12:15' });
  });
});

test('on a 24-hour clock the previous time has no effect', () => {
  expect(parsePickerTime('930', '18:30', false)).toEqual({ time: '09:30' });
});

test.each([
  ['06:30', true, 'Like 630 or 6:30 pm'],
  ['17:00', true, '630 means 6:30 PM. Add am for the morning.'],
  ['17:00', false, 'Like 630 or 18:30'],
])('the hint over %s with hour12 %s is "%s"', (previousTime, hour12, expectedHint) => {
  expect(getPickerHint(previousTime, hour12)).toBe(expectedHint);
});
