import path from 'node:path';

import { readLicences } from '@/scripts/licences/read-licences';
import { ROOT } from '@/scripts/write-asset';
import { licences } from '@/services/licences';

const named = (name) => licences().find((entry) => entry.name === name);

it('lists bundled code and native modules, and no build tools', () => {
  expect(['react', 'zustand', 'scheduler', 'unimodules-app-loader'].filter((name) => !named(name))).toEqual(
    [],
  );
  expect(['jest', 'typescript', 'metro', 'react-native-web', 'alarm-stream'].filter(named)).toEqual([]);
});

it('gives every entry a version, a licence and a text', () => {
  expect(
    licences().filter(({ version, licence, text }) => !version || !licence || text.length < 200),
  ).toEqual([]);
});

it('credits the font under its own licence', () => {
  expect(named('Figtree font')).toMatchObject({
    licence: 'OFL-1.1',
    copyright: expect.stringContaining('The Figtree Project Authors'),
    text: expect.stringContaining('SIL OPEN FONT LICENSE'),
  });
});

it('credits the holiday data, links its licence and says that it was changed', () => {
  expect(named('Holiday data from date-holidays')).toMatchObject({
    licence: 'CC-BY-SA-4.0',
    url: 'https://creativecommons.org/licenses/by-sa/4.0/',
    text: expect.stringContaining('was changed'),
  });
});

describe('reading installed packages', () => {
  const read = (...names) =>
    readLicences(names.map((name) => path.join(ROOT, 'node_modules', name))).slice(1);

  it('gives one text to packages that differ only in holder, title and wrapping', () => {
    const found = read('react', 'zustand', 'expo', 'react');
    expect(found.map(({ copyright }) => copyright)).toEqual(
      ['650 Industries', 'Meta Platforms', 'Paul Henschel'].map((holder) => expect.stringContaining(holder)),
    );
    expect(new Set(found.map(({ text }) => text)).size).toBe(1);
    expect(found[0].text).toMatch(/^Permission is hereby granted[^]*DEALINGS IN THE SOFTWARE\.$/);
  });

  it('keeps a second holder beside its own terms', () => {
    expect(read('lucide-react-native')[0].text).toMatch(/Feather[^]*Cole Bemis\n\nPermission/);
  });
});
