import Holidays from 'date-holidays';

import { namesOf } from '@/scripts/holidays/region-names';
import { holidayTable } from '@/services/holidays';
import { findRegion, offeredRegions } from '@/services/regions';

import reference from '../fixtures/holiday-reference.json';

const on = (region, date) => holidayTable(region).on(date);
const isWeekday = (date) => new Date(date).getUTCDay() % 6 !== 0;

/** Real holidays that the tables leave out. The alarm rings on them, which is the safe mistake. */
const KNOWN_GAPS = {
  'AU-QLD': ['2026-08-12', '2027-08-11'],
  'CA-AB': ['2027-12-27'],
  'CA-BC': ['2027-12-27'],
  'CA-ON': ['2026-12-28', '2027-12-27', '2027-12-28'],
  'CA-QC': ['2027-12-27'],
  'GB-SCT': ['2026-06-15'],
  NL: ['2026-04-03', '2027-03-26'],
  ZA: ['2026-11-04'],
};

describe.each(Object.entries(reference))('%s against independent dates', (region, { dates }) => {
  const real = Object.entries(dates).flatMap(([year, days]) =>
    days.split(' ').map((day) => `${year}-${day}`),
  );
  const marked = Object.keys(dates)
    .flatMap((year) => holidayTable(region).inYear(Number(year)))
    .map(({ date }) => date);

  it('marks no working weekday', () => {
    expect(marked.filter((date) => isWeekday(date) && !real.includes(date))).toEqual([]);
  });

  it('misses only the known gaps', () => {
    expect(real.filter((date) => isWeekday(date) && !marked.includes(date))).toEqual(
      KNOWN_GAPS[region] ?? [],
    );
  });
});

describe('what counts as a holiday', () => {
  it.each([
    ['an observance', 'US', '2027-02-14'],
    ['an optional day', 'US', '2026-12-24'],
    ['a bank day', 'DE', '2026-12-31'],
    ['a school day', 'DE-BY', '2026-11-18'],
    ['a substitute that is not public', 'IE', '2026-12-28'],
    ['a half day typed as public', 'AU-QLD', '2026-12-24'],
    ['the day before, east of Greenwich', 'NZ', '2026-02-05'],
    ['the eve of a day that starts at sunset', 'IL', '2026-09-20'],
    ['the part day after a long holiday', 'TR', '2026-03-23'],
    ['an estimated Islamic date', 'PK', '2026-05-27'],
    ['Easter Monday in Ontario', 'CA-ON', '2030-04-22'],
    ['a day that is no longer a holiday', 'GH', '2027-08-04'],
    ['a disputed substitute', 'MC', '2030-01-28'],
    ['the date that a holiday is moved from', 'TO', '2030-06-04'],
    ['an estimate that the government did not follow', 'SG', '2027-03-09'],
  ])('leaves out %s', (_, region, date) => {
    expect(holidayTable(region).inYear(Number(date.slice(0, 4)))).not.toBeNull();
    expect(on(region, date)).toBeNull();
  });

  it.each([
    ['NZ', '2026-02-06', 'Waitangi Day'],
    ['IL', '2026-09-21', 'Day of Atonement (Yom Kippur)'],
    ['TR', '2026-03-22', 'End of Ramadan (Eid al-Fitr)'],
    ['RO', '2029-01-02', 'New Year’s Day'],
    // The clocks go forward, so this day has 23 hours.
    ['SE', '2027-03-28', 'Easter Sunday'],
    ['US', '2028-11-10', 'Veterans Day (observed)'],
    ['US', '2027-09-06', 'Labor Day'],
    ['SE', '2030-06-21', 'Midsummer Eve'],
    ['SE', '2030-12-24', 'Christmas Eve'],
    ['SE', '2030-12-31', 'New Year’s Eve'],
    ['FI', '2030-06-21', 'Midsummer Eve'],
    ['FI', '2030-12-24', 'Christmas Eve'],
    ['CA-BC', '2030-09-30', 'National Day for Truth and Reconciliation'],
    ['CH-ZH', '2028-08-01', 'Swiss National Day'],
  ])('%s %s is %s', (region, date, name) => {
    expect(on(region, date)).toMatchObject({ region, date, name });
  });

  it.each([
    ['in another year', 'US', '2027-12-31', '2028-01-01', 'New Year’s Day'],
    ['with no flag', 'AU-NSW', '2028-01-03', '2028-01-01', 'New Year’s Day'],
    ['with no name of its own', 'ZA', '2027-03-22', '2027-03-21', 'Human Rights Day'],
  ])('ties a substitute %s to its holiday', (_, region, substitute, holiday, key) => {
    expect(on(region, substitute)).toMatchObject({ name: `${key} (observed)`, keys: [key] });
    expect(on(region, holiday)).toMatchObject({ name: key, keys: [key] });
  });

  it('merges two holidays on one date', () => {
    const { name, keys } = on('NO', '2027-05-17');
    expect([...keys].sort()).toEqual(['Constitution Day', 'Whit Monday']);
    expect(name).toBe(keys.join(' / '));
  });

  it('keeps apart two holidays that the source gives one name', () => {
    expect(on('HU', '2027-03-15').keys).not.toEqual(on('HU', '2027-10-23').keys);
  });

  it('calls a region incomplete when its Islamic dates are left out', () => {
    expect(findRegion('PK').incomplete).toBe(true);
    expect(findRegion('TR').incomplete).toBe(false);
  });

  it.each(['DE-XX', 'XX'])('refuses to build the unknown region %s', (code) => {
    expect(() => namesOf(new Holidays(), code)).toThrow(code);
  });
});

describe('holidayTable', () => {
  it('has well-formed tables for exactly the years of each region', () => {
    for (const { code } of offeredRegions()) {
      const table = holidayTable(code);
      const lastYear = ['KR', 'SG', 'TW'].includes(code) ? 2027 : 2030;
      expect([code, table.inYear(2025), table.inYear(lastYear + 1)]).toEqual([code, null, null]);
      expect(table.on(`${lastYear + 1}-01-01`)).toBeNull();

      for (let year = 2026; year <= lastYear; year++) {
        const holidays = table.inYear(year);
        const dates = holidays.map(({ date }) => date);
        expect(dates.length).toBeGreaterThan(0);
        expect(dates).toEqual([...new Set(dates)].sort());
        expect(dates.map(table.on)).toEqual(holidays);
        expect(holidays.flatMap(({ keys }) => keys).join()).not.toMatch(
          /substitute|observed|Public Holiday|[\u0400-\u06ff]/,
        );
      }
    }
  });

  it.each([null, '', 'CN', 'US-CA', 'GB', 'AU', 'CA', 'CH', 'constructor'])(
    'has nothing for %p',
    (region) => {
      expect(holidayTable(region).inYear(2027)).toBeNull();
      expect(on(region, '2027-01-01')).toBeNull();
    },
  );

  it('gives the same objects each time', () => {
    expect(holidayTable('US')).toBe(holidayTable('US'));
    expect(holidayTable(null)).toBe(holidayTable(null));
    expect(on('US', '2027-01-18')).toBe(on('US', '2027-01-18'));
  });
});
