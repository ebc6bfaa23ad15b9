import { HOLIDAY_FILES, type HolidayFile } from '@/assets/holidays';
import type { LocalDate } from '@/types/fields';
import type { Holiday, HolidayTable } from '@/types/holiday';

type HolidaysByDate = Map<LocalDate, Holiday>;

const NO_TABLE: HolidayTable = { on: () => null, inYear: () => null };
const tables = new Map<string, HolidayTable>();

function unpackYear(region: string, file: HolidayFile, year: string): HolidaysByDate | null {
  const column = file.years.indexOf(Number(year));
  if (column < 0) return null;

  // A star sorts last, so where two share a date the holiday is named before the substitute.
  const days = Object.entries(file.holidays)
    .flatMap(([key, row]) => (row[column]?.match(/\S+/g) ?? []).map((day) => ({ key, day })))
    .sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day));

  const holidays: HolidaysByDate = new Map();
  for (const { key, day } of days) {
    const date = `${year}-${day.slice(0, 5)}`;
    const name = day.endsWith('*') ? `${key} (observed)` : key;
    const sharing = holidays.get(date);
    if (sharing) {
      sharing.name += ` / ${name}`;
      sharing.keys.push(key);
    } else {
      holidays.set(date, { date, name, region, keys: [key] });
    }
  }
  return holidays;
}

function createTable(region: string, load: () => HolidayFile): HolidayTable {
  const years = new Map<string, HolidaysByDate | null>();

  function holidaysIn(year: string): HolidaysByDate | null {
    let holidays = years.get(year);
    if (holidays === undefined) {
      holidays = unpackYear(region, load(), year);
      years.set(year, holidays);
    }
    return holidays;
  }

  return {
    on: (date) => holidaysIn(date.slice(0, 4))?.get(date) ?? null,
    inYear: (year) => {
      const holidays = holidaysIn(String(year));
      return holidays && [...holidays.values()];
    },
  };
}

/** Always the same object for a region. Nothing is read until a date or a year is asked for. */
export function holidayTable(region: string | null): HolidayTable {
  const load = region !== null && Object.hasOwn(HOLIDAY_FILES, region) && HOLIDAY_FILES[region];
  if (!load) return NO_TABLE;

  const table = tables.get(region) ?? createTable(region, load);
  tables.set(region, table);
  return table;
}
