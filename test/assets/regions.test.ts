import {
  findRegion,
  needsSubdivision,
  offeredRegions,
  regionName,
  searchRegions,
  subdivisionsOf,
} from '@/services/regions';

const codes = (regions) => regions.map(({ code }) => code);
const UK = ['GB-ENG', 'GB-NIR', 'GB-SCT', 'GB-WLS'];

it('lists regions by country, with a country before its parts', () => {
  const names = offeredRegions().map(({ name }) => name);
  expect(new Set(names).size).toBe(154);
  expect(names.slice(0, 2)).toEqual(['Åland Islands', 'Algeria']);
  expect(names[names.indexOf('Germany') + 1]).toBe('Baden-Württemberg, Germany');
});

it.each([
  ['US', 'United States'],
  ['IT', 'Italy'],
  ['DE-BY', 'Bavaria, Germany'],
  ['GB', 'United Kingdom'],
  ['CN', 'China'],
  ['ZZ', 'ZZ'],
  ['constructor', 'constructor'],
])('names %s as %s', (code, name) => {
  expect(regionName(code)).toBe(name);
});

it('finds only regions that have tables', () => {
  expect(findRegion('GB-SCT')).toEqual({
    code: 'GB-SCT',
    name: 'Scotland, United Kingdom',
    shortName: 'Scotland',
    country: 'GB',
    incomplete: false,
  });
  expect(findRegion('IN').incomplete).toBe(true);
  expect(['GB', 'CN', null].map(findRegion)).toEqual([null, null, null]);
});

it('knows which countries need a subdivision', () => {
  const countries = [...new Set(offeredRegions().map(({ country }) => country)), 'CN', 'GB-SCT', null];
  expect(countries.filter(needsSubdivision)).toEqual(['AU', 'CA', 'CH', 'GB']);
  expect(codes(subdivisionsOf('GB'))).toEqual(UK);
  expect(subdivisionsOf('DE')).toHaveLength(16);
  expect(subdivisionsOf('US')).toEqual([]);
});

describe('searchRegions', () => {
  it.each([
    [['Bayern', 'bavaria', ' BAV ', 'de-by', 'DE_BY', 'germany bavaria'], 'DE-BY'],
    [['Zurich', 'Zürich', 'zu\u0308rich', 'Zuerich'], 'CH-ZH'],
    [['US', 'usa', 'U.S.A.', 'ＵＳＡ', 'united  states', 'America'], 'US'],
    [['osterreich', 'Österreich'], 'AT'],
    [["cote d'ivoire", 'ivory coast'], 'CI'],
    [['Turkey', 'TÜRKİYE'], 'TR'],
    [['Québec'], 'CA-QC'],
    [['日本'], 'JP'],
    [['한국', 'korea'], 'KR'],
    [['no'], 'NO'],
    [['wales'], 'GB-WLS'],
    [['ireland'], 'IE'],
    [['deutschland'], 'DE'],
  ])('%p leads with %s', (queries, code) => {
    expect(queries.map((query) => searchRegions(query)[0]?.code)).toEqual(queries.map(() => code));
  });

  it.each(['UK', 'gb', 'britain', 'United Kingdom'])('%s gives the four nations', (query) => {
    expect(codes(searchRegions(query))).toEqual(UK);
  });

  it.each([
    ['Texas', 'US'],
    ['new york', 'US'],
    ['sao paulo', 'BR'],
  ])('finds the country of the state %s', (query, country) => {
    expect(codes(searchRegions(query))).toEqual([country]);
  });

  it('ignores state names such as Indiana when a region matches', () => {
    expect(codes(searchRegions('India'))).toEqual(['IN']);
  });

  it('finds every region by its shown name', () => {
    expect(offeredRegions().filter((region) => !searchRegions(region.name).includes(region))).toEqual([]);
  });

  it('gives everything for a blank query and nothing for nonsense', () => {
    expect(searchRegions('  ')).toEqual(offeredRegions());
    expect(searchRegions('[*qq')).toEqual([]);
  });
});
