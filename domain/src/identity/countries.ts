import names from './countries.json';

/** English names by ISO 3166 code, in alphabetical order. Hermes has no `Intl.DisplayNames`. */
export const COUNTRIES: Readonly<Record<string, string>> = names;

export function isCountry(code: string): boolean {
  return /^[A-Z]{2}$/.test(code) && code in COUNTRIES;
}

export function countryName(code: string): string {
  return COUNTRIES[code] ?? code;
}

const OTHER_NAMES: Record<string, string> = { uk: 'GB', usa: 'US', uae: 'AE', turkey: 'TR' };

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[^a-z]/gi, '')
    .toLowerCase();

/** The codes of the countries that fit what was typed, the best fit first. */
export function searchCountries(typed: string): string[] {
  const wanted = plain(typed);
  if (!wanted) return [];
  const rank = (code: string): number => {
    const name = plain(countryName(code));
    const fits = [
      OTHER_NAMES[wanted] === code || plain(code) === wanted,
      name.startsWith(wanted),
      name.includes(wanted),
    ];
    return fits.indexOf(true);
  };
  return Object.keys(COUNTRIES)
    .filter((code) => rank(code) >= 0)
    .sort((first, second) => rank(first) - rank(second));
}
