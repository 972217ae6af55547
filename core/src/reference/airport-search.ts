import { type Airport, allAirports } from './airports.ts';
import { countryName } from './countries.ts';
import { fold, forgivingMatcher, matcher, searchKey } from './words.ts';

const EXACT_CODE = 1100;
const FORMER_OR_METRO_CODE = 1090;
const CITY_PREFIX = 13;
const WORDS = 1;
const FLOWN_BEFORE = 100;
const MAX_COUNTED_VISITS = 500;

type Entry = { airport: Airport; key: string; city: string };
type Options = {
  /** The traveller's own visits by airport id. These airports rank first, and are offered for an empty search. */
  visits?: ReadonlyMap<number, number>;
  limit?: number;
};

// Places are spelt both ways, in the list and by people.
const saintAsSt = (words: string): string => words.replace(/^saint /, 'st ');
const withBothSaints = (key: string): string => (/ (st|saint) /.test(key) ? `${key} st saint` : key);

let entries: Entry[] | undefined;

/** Builds the search keys. A form calls this as it opens, so that the first key press doesn't wait. */
export function prepareAirportSearch(): Entry[] {
  entries ??= allAirports().map((airport) => {
    const { city, iata, icao, name, keywords, country } = airport;
    return {
      airport,
      city: saintAsSt(fold(city)),
      key: withBothSaints(searchKey(city, iata, icao, name, keywords, countryName(country))),
    };
  });
  return entries;
}

export function searchAirports(typed: string, { visits, limit = 6 }: Options = {}): Airport[] {
  const text = fold(typed);
  const code = text.toUpperCase();
  const start = saintAsSt(text);
  const matches = matcher(text);

  const best = (relevance: (entry: Entry) => number): Airport[] => {
    const found: { airport: Airport; score: number }[] = [];
    for (const entry of prepareAirportSearch()) {
      const match = relevance(entry);
      if (match === 0) continue;
      const { airport } = entry;
      const own = visits?.get(airport.id);
      const score = match + (own ? FLOWN_BEFORE + Math.min(own, MAX_COUNTED_VISITS) : airport.weight);
      if (found.length === limit && score <= found[limit - 1].score) continue;
      found.splice(found.findLastIndex((other) => other.score >= score) + 1, 0, { airport, score });
      found.length = Math.min(found.length, limit);
    }
    return found.map(({ airport }) => airport);
  };

  if (!text) return best(({ airport }) => (visits?.has(airport.id) ? WORDS : 0));

  const spelled = best(({ airport: { iata, icao, history }, city, key }) => {
    if (code === iata || code === icao) return EXACT_CODE;
    if (history?.metro === code || history?.aliases?.[code] !== undefined) return FORMER_OR_METRO_CODE;
    if (city.startsWith(start)) return CITY_PREFIX;
    return matches(key) ? WORDS : 0;
  });
  if (spelled.length > 0) return spelled;

  const nearly = forgivingMatcher(text);
  return best(({ key, city }) => (nearly(key) ? (nearly(` ${city}`) ? CITY_PREFIX : WORDS) : 0));
}
