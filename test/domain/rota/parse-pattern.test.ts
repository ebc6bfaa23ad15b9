import fc from 'fast-check';

import { parsePattern } from '@/domain/rota/parse-pattern';

const parse = (text: string) => parsePattern(text, ['D', 'N']);

test.each([
  'DDNNOOOO',
  'ddNnoooO',
  ' d d n n  o o o o\n',
  'D,D,N,N,O,O,O,O',
  'DD-NN–OO—OO',
  'dd/nn/oooo',
  'DDNN0000',
  'ＤＤ，ｎｎ\u3000００－ＯＯ',
  'dd、nn・ooーoo',
  'D\tD\tN\tN\r\nO\tO\tO\tO',
  '\uFEFF“DDNN\u200BOOOO”',
])('%j is two days, two nights and four off', (text) => {
  expect(parse(text)).toEqual({ pattern: 'DDNNOOOO' });
});

test.each([
  ['ddxo', 'X'],
  ['4D4O', '4'],
  ['DD夜O', '夜'],
  ['D😴O', '😴'],
  ['on on off', 'F'],
  ['<b>', '<'],
])('%j is refused for its %s', (text, letter) => {
  expect(parse(text)).toEqual({
    error: `“${letter}” is not a shift. Type one letter a day: D, N, or O for off.`,
  });
});

test('a cycle is 2 to 84 days, separators aside', () => {
  expect(parse('do')).toEqual({ pattern: 'DO' });
  expect(parse('d, '.repeat(84))).toEqual({ pattern: 'D'.repeat(84) });
  for (const text of ['', ' - ', 'D'])
    expect(parse(text)).toEqual({ error: 'A cycle needs at least 2 days.' });
  for (const days of [85, 1_000_000]) {
    expect(parse('D'.repeat(days))).toEqual({ error: `That is ${days} days. A cycle can be at most 84.` });
  }
});

test('any text gives a cycle that can be saved, or a message', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'dnoDNO0 ,-') }));
  fc.assert(
    fc.property(text, (typed) => {
      const result = parse(typed);
      if ('pattern' in result) expect(result.pattern).toMatch(/^[DNO]{2,84}$/);
      else expect(result.error).toMatch(/is not a shift|at least 2/);
    }),
    { seed: 20270303, numRuns: 500 },
  );
});
