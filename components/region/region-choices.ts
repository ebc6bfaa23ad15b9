import { findRegion, offeredRegions, type Region, regionName, subdivisionsOf } from '@/services/regions';

/** A country with no table of its own is still a choice, so that nobody has to take another place's holidays. */
function choicesIn(country: string): Region[] {
  const parts = subdivisionsOf(country);
  const whole = findRegion(country);
  if (whole) return [whole, ...parts];
  const name = regionName(country);
  return [...parts, { code: country, country, name, shortName: name, incomplete: false }];
}

/** Every region once, starting with the countries that `likely` lie in. */
export function regionChoices(likely: (string | null)[]): Region[] {
  const countries = [...new Set(likely.flatMap((region) => region?.slice(0, 2) ?? []))];
  return [
    ...countries.flatMap(choicesIn),
    ...offeredRegions().filter(({ country }) => !countries.includes(country)),
  ];
}
