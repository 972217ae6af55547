import data from './data/countries.json' with { type: 'json' };

const names: Record<string, string | undefined> = data;

/** The English name for an ISO 3166 code. */
export function countryName(code: string): string {
  return names[code] ?? code;
}
