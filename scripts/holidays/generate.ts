import { readdirSync, rmSync } from 'node:fs';

import { assetPath, jsonLines, writeAsset } from '../write-asset';
import { buildTable } from './build-table';
import { INCOMPLETE, OFFERED } from './offered';
import { namesOf } from './region-names';

/** Countries with only a national table, for which date-holidays names every state. */
const STATE_SEARCH_COUNTRIES = ['AT', 'BR', 'ES', 'NZ', 'US'];

const loaders = OFFERED.map(
  (code) => `  ${code.includes('-') ? `'${code}'` : code}: () => require('./${code}.json'),`,
);

const INDEX = `// Made by \`npm run holidays\`. Do not edit.

export interface HolidayFile {
  years: number[];
  /** Each holiday's dates in each of \`years\`, such as "12-25 12-27*". A star marks a substitute day. */
  holidays: Record<string, string[]>;
}

export const HOLIDAY_FILES: Record<string, () => HolidayFile> = {
${loaders.join('\n')}
};
`;

async function generate(): Promise<void> {
  // The CommonJS build, which a static import would get, throws for some countries.
  const { default: Holidays } = await import('date-holidays');
  const library = new Holidays();

  // Any country can be the device's and needs a name, but only what is offered needs search words.
  const searchable = new Set(OFFERED.flatMap((code) => [code.slice(0, 2), code]));
  const names = [...new Set([...Object.keys(library.getCountries()), ...searchable])]
    .sort()
    .map((code) => [code, namesOf(library, code).slice(0, searchable.has(code) ? undefined : 1)]);

  const stateNames = STATE_SEARCH_COUNTRIES.map((country) => [
    country,
    Object.values(library.getStates(country, 'en')),
  ]);

  const tables = OFFERED.map((code) => ({ code, ...buildTable(Holidays, code) }));
  const incomplete = tables
    .filter(({ code, lacksEstimates }) => lacksEstimates || INCOMPLETE.includes(code))
    .map(({ code }) => code);

  for (const name of readdirSync(assetPath('holidays'))) {
    if (name.endsWith('.json')) rmSync(assetPath(`holidays/${name}`));
  }
  for (const { code, file } of tables) {
    writeAsset(`holidays/${code}.json`, `{"years":[${file.years}],"holidays":${jsonLines(file.holidays)}}\n`);
  }
  writeAsset(
    'holidays/regions.json',
    `{"incomplete":${JSON.stringify(incomplete)},\n"names":${jsonLines(Object.fromEntries(names))},\n"stateNames":${jsonLines(Object.fromEntries(stateNames))}}\n`,
  );
  writeAsset('holidays/index.ts', INDEX);
  console.log(`Wrote holiday tables for ${tables.length} regions.`);
}

void generate();
