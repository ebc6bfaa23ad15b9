import { handAt, valueAt } from '@/components/ui/dial-geometry';

const SIZE = 256;

test.each([
  ['hours12', 12],
  ['hours24', 24],
  ['minutes', 60],
])('every value of the %s dial is picked where its hand points', (face, count) => {
  const values = Array.from({ length: count }, (_, value) => value);
  expect(values.map((value) => valueAt(face, handAt(face, value, SIZE), SIZE, 1))).toEqual(values);
});

test('hours run clockwise from the top, with the afternoon on the inner ring', () => {
  expect(valueAt('hours24', { x: 240, y: 128 }, SIZE, 1)).toBe(3);
  expect(valueAt('hours24', { x: 128, y: 190 }, SIZE, 1)).toBe(18);
});

test('a tap just before the top is minute 0, not 60', () => {
  expect(valueAt('minutes', handAt('minutes', 59, SIZE), SIZE, 5)).toBe(0);
});

test('the hub picks nothing', () => {
  expect(valueAt('hours12', { x: 130, y: 126 }, SIZE, 1)).toBeNull();
});
