import { HOLIDAY_FILES } from '@/assets/holidays';

/** A region that has holiday tables. */
export interface Region {
  /** "US" or "DE-BY". */
  code: string;
  /** "United States" or "Bavaria, Germany". */
  name: string;
  /** Without the country: "Bavaria". */
  shortName: string;
  /** "US" or "DE". */
  country: string;
  /** Some of its holidays are missing from the tables. */
  incomplete: boolean;
}

interface RegionFile {
  incomplete: string[];
  /** The name to show, then other names to search by. */
  names: Record<string, string[]>;
  /** By country code: states that have no table of their own and use the national one. */
  stateNames: Record<string, string[]>;
}

interface Listing {
  region: Region;
  /** Its codes and names and those of its country, folded. */
  terms: string[];
  order: string;
}

const regionFile = (): RegionFile => require('@/assets/holidays/regions.json');

let listings: Listing[] | undefined;

function namesOf(code: string): string[] {
  const { names } = regionFile();
  return (Object.hasOwn(names, code) && names[code]) || [];
}

/** Lower-case words without accents or punctuation, so that "U.S.A." is "usa" and "Zürich" is "zurich". */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0591-\u05c7]|[.'‘’ʻ]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[\s,()/_–-]+/g, ' ')
    .trim();
}

function toListing(code: string): Listing {
  const [country = code, subdivision] = code.split('-');
  const shortName = namesOf(code)[0] ?? code;
  const incomplete = regionFile().incomplete.includes(code);
  return {
    region: { code, name: regionName(code), shortName, country, incomplete },
    terms: [code, ...code.split('-'), ...namesOf(code), ...namesOf(country)].map(fold),
    order: `${fold(regionName(country))}\n${subdivision ? fold(shortName) : ''}`,
  };
}

function allListings(): Listing[] {
  listings ??= Object.keys(HOLIDAY_FILES)
    .map(toListing)
    .sort((a, b) => (a.order < b.order ? -1 : 1));
  return listings;
}

/** In English. Countries without tables have names too; an unknown code is shown as it is. */
export function regionName(code: string): string {
  const [name] = namesOf(code);
  if (!name) return code;
  return code.includes('-') ? `${name}, ${regionName(code.slice(0, 2))}` : name;
}

/** By country name, with each country's subdivisions together. */
export function offeredRegions(): Region[] {
  return allListings().map(({ region }) => region);
}

/** Null where the code has no tables. */
export function findRegion(code: string | null): Region | null {
  return code !== null && Object.hasOwn(HOLIDAY_FILES, code) ? toListing(code).region : null;
}

export function subdivisionsOf(country: string): Region[] {
  return offeredRegions().filter(({ code }) => code.startsWith(`${country}-`));
}

/** True for a country that has tables only for its parts. Germany has both, so there it is optional. */
export function needsSubdivision(code: string | null): boolean {
  const codes = Object.keys(HOLIDAY_FILES);
  return code !== null && !codes.includes(code) && codes.some((other) => other.startsWith(`${code}-`));
}

/** True if each word of `foldedQuery` is a prefix of a word in `terms`. */
function matchesQuery(terms: string[], foldedQuery: string): boolean {
  return foldedQuery.split(' ').every((word) => terms.some((term) => ` ${term}`.includes(` ${word}`)));
}

function findCountriesByState(foldedQuery: string): Region[] {
  const { stateNames } = regionFile();
  return offeredRegions().filter(({ code }) =>
    stateNames[code]?.some((stateName) => matchesQuery([fold(stateName)], foldedQuery)),
  );
}

/**
 * Searches names and codes, with exact matches first. A blank `query` returns every region.
 * If no region matches, a state's name returns its country: "Texas" returns the United States.
 */
export function searchRegions(query: string): Region[] {
  const foldedQuery = fold(query);
  const matches = allListings().filter(({ terms }) => matchesQuery(terms, foldedQuery));
  if (matches.length === 0) return findCountriesByState(foldedQuery);
  const getRank = ({ terms }: Listing): number => (terms.includes(foldedQuery) ? 0 : 1);
  return matches.sort((a, b) => getRank(a) - getRank(b)).map(({ region }) => region);
}
