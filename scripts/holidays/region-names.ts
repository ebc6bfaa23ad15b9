import type Holidays from 'date-holidays';

/** The English name first, then what else people type. The names in date-holidays are added to these. */
const NAMES: Record<string, string[]> = {
  BD: ['Bangladesh'],
  BE: ['Belgium', 'België', 'Belgien'],
  BL: ['St. Barthélemy'],
  CH: ['Switzerland', 'Suisse', 'Svizzera', 'Swiss'],
  'CH-BE': ['Bern', 'Berne'],
  'CH-GE': ['Geneva', 'Genf'],
  'CH-TI': ['Ticino', 'Tessin'],
  'CH-VD': ['Vaud', 'Waadt'],
  'CH-ZH': ['Zurich'],
  CI: ['Côte d’Ivoire', 'Ivory Coast'],
  CZ: ['Czechia', 'Česko'],
  'DE-BY': ['Bavaria'],
  'DE-HB': ['Bremen'],
  'DE-HE': ['Hesse'],
  'DE-HH': ['Hamburg'],
  'DE-MV': ['Mecklenburg-Western Pomerania'],
  'DE-NI': ['Lower Saxony'],
  'DE-NW': ['North Rhine-Westphalia', 'NRW'],
  'DE-RP': ['Rhineland-Palatinate'],
  'DE-SN': ['Saxony'],
  'DE-ST': ['Saxony-Anhalt'],
  'DE-TH': ['Thuringia'],
  GB: ['United Kingdom', 'UK', 'Great Britain'],
  'GB-WLS': ['Wales', 'Cymru'],
  GQ: ['Equatorial Guinea'],
  IE: ['Ireland', 'Éire'],
  IN: ['India', 'Bharat', 'भारत'],
  IT: ['Italy'],
  KR: ['South Korea', '한국'],
  LS: ['Lesotho'],
  MA: ['Morocco'],
  MK: ['North Macedonia'],
  ML: ['Mali'],
  NE: ['Niger'],
  NL: ['Netherlands', 'The Netherlands', 'Holland'],
  NZ: ['New Zealand', 'Aotearoa'],
  SZ: ['Eswatini'],
  TG: ['Togo'],
  TH: ['Thailand', 'ประเทศไทย', 'ไทย'],
  TR: ['Türkiye', 'Turkey'],
  TW: ['Taiwan', '台灣', '臺灣', '台湾'],
  US: ['United States', 'USA', 'America'],
};

/** Every name of a country or subdivision, starting with the one to show. */
export function namesOf(library: Holidays, code: string): string[] {
  const [country = '', state] = code.split('-');
  const nameIn = (language?: string): string | undefined =>
    state ? library.getStates(country, language)?.[state] : library.getCountries(language)[country];

  const [english, local] = [nameIn('en'), nameIn()];
  // Asked for an unknown subdivision's holidays, date-holidays would silently give the country's.
  if (!english || !local) throw new Error(`date-holidays does not know the region ${code}.`);

  const withoutUmlauts = /^(AT|CH|DE)/.test(code) ? local.normalize('NFD').replace(/\u0308/g, 'e') : local;
  return [...new Set([...(NAMES[code] ?? []), english, local, withoutUmlauts.normalize()])];
}
