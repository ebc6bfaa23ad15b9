import type { default as Holidays, HolidaysTypes } from 'date-holidays';
import { DateTime } from 'luxon';

import type { HolidayFile } from '@/assets/holidays';

import { ANNOUNCED, CORRECTIONS } from './corrections';
import { plainName } from './holiday-names';

type Entry = HolidaysTypes.Holiday;

const FIRST_YEAR = 2026;
const LAST_YEAR = 2030;
const YEARS = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) => FIRST_YEAR + index);

const ISLAMIC_MONTH = /Muharram|Safar|Rabi al-|Jumada al-|Rajab|Shaban|Ramadan|Shawwal|Dhu al-/;
/** A rule that adds a day in lieu of a fixed date, such as "01-01 and if sunday then next monday". */
const IN_LIEU_OF = /^substitutes (\d\d-\d\d)|^(\d\d-\d\d) and if/;

/** `start` is in UTC and may fall on the evening before; the text of `date` is the local day. */
const dateOf = (entry: Entry): string => entry.date.slice(0, 10);

const isHalfDay = (entry: Entry): boolean => entry.date.slice(11, 19) !== '00:00:00';

/** These wait on a sighting of the moon, except in Türkiye, which calculates its calendar. */
const isEstimate = (region: string, entry: Entry): boolean =>
  region !== 'TR' && ISLAMIC_MONTH.test(entry.rule);

function wholeDays(entry: Entry): DateTime[] {
  const hours = (entry.end.getTime() - entry.start.getTime()) / 3_600_000;
  const first = DateTime.fromISO(dateOf(entry), { zone: 'utc' });
  // The spare hour keeps a day that daylight saving cuts to 23.
  return Array.from({ length: Math.floor((hours + 1) / 24) }, (_, days) => first.plus({ days }));
}

function daysOff(region: string, entries: Entry[]): Entry[] {
  const corrections = CORRECTIONS.filter((correction) => correction.region === region);
  const stale = corrections.find(({ name }) => !entries.some((entry) => entry.name === name));
  if (stale) throw new Error(`The correction for ${stale.name} in ${region} matches nothing.`);

  return entries.filter(
    (entry) =>
      !isHalfDay(entry) &&
      (corrections.find(({ name }) => name === entry.name)?.dayOff ?? entry.type === 'public'),
  );
}

/** Some substitutes lack the flag, and some are called only "Public Holiday", so the rule decides. */
function identify(region: string, entry: Entry, entries: Entry[]): { key: string; observed: boolean } {
  const match = IN_LIEU_OF.exec(entry.rule);
  const realDay = match?.[1] ?? match?.[2];
  if (!realDay) return { key: plainName(region, entry), observed: entry.substitute === true };

  const isRealDay = (other: Entry): boolean => dateOf(other).endsWith(realDay);
  const named = entry.name === 'Public Holiday' ? entries.find(isRealDay) : entry;
  return { key: plainName(region, named ?? entry), observed: !isRealDay(entry) };
}

export function buildTable(
  Library: typeof Holidays,
  region: string,
): { file: HolidayFile; lacksEstimates: boolean } {
  const announced = ANNOUNCED[region];
  if (announced) return { file: announced, lacksEstimates: false };

  const [country = '', state] = region.split('-');
  const library = new Library({ country, state });
  // A substitute day can fall in the year before or after its holiday.
  const entries = daysOff(
    region,
    [FIRST_YEAR - 1, ...YEARS, LAST_YEAR + 1].flatMap((year) => library.getHolidays(year, 'en')),
  );
  const certain = entries.filter((entry) => !isEstimate(region, entry));

  const holidays: HolidayFile['holidays'] = {};
  for (const entry of certain) {
    const { key, observed } = identify(region, entry, certain);
    for (const day of wholeDays(entry).filter(({ year }) => YEARS.includes(year))) {
      const row = (holidays[key] ??= YEARS.map(() => ''));
      const [column, monthDay] = [day.year - FIRST_YEAR, day.toFormat('MM-dd')];
      if (row[column]?.includes(monthDay)) continue;
      row[column] = `${row[column]} ${monthDay}${observed ? '*' : ''}`.trim();
    }
  }
  return { file: { years: YEARS, holidays }, lacksEstimates: certain.length < entries.length };
}
