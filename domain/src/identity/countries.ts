import names from './countries.json';

/** English names by ISO 3166 code, in alphabetical order. Hermes has no `Intl.DisplayNames`. */
export const COUNTRIES: Readonly<Record<string, string>> = names;

export function isCountry(code: string): boolean {
  return /^[A-Z]{2}$/.test(code) && code in COUNTRIES;
}

export function countryName(code: string): string {
  return COUNTRIES[code] ?? code;
}
