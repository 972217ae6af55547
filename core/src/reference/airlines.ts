import rows from './data/airlines.json' with { type: 'json' };
import { fold, matcher, searchKey } from './words.ts';

export type Airline = {
  id: number;
  iata: string;
  icao: string | null;
  name: string;
  country: string;
  /** The year it stopped flying, where that is known. */
  endedIn: number | null;
  alias: string;
};

// The file is in order of standing, so the first match is the likeliest.
const airlines = rows.map(([id, iata, icao, name, country, endedIn, alias]): Airline => {
  return { id, iata, icao: icao || null, name, country, endedIn: endedIn || null, alias };
});
const byId = new Map(airlines.map((airline) => [airline.id, airline]));
let keyed: { airline: Airline; key: string }[] | undefined;

export function airlineById(id: number | null | undefined): Airline | undefined {
  return id ? byId.get(id) : undefined;
}

/** The airline that held an IATA or ICAO code on a date: AZ in 2015 is Alitalia. */
export function airlineByCode(code: string, date = '9999'): Airline | undefined {
  const wanted = code.trim().toUpperCase();
  const holders = airlines.filter(({ iata, icao }) => iata === wanted || icao === wanted);
  return holders.find(({ endedIn }) => endedIn && Number(date.slice(0, 4)) <= endedIn) ?? holders[0];
}

/** The airline that a flight number such as "ba 117" or "EZY8051" names. */
export function airlineOfFlightNumber(flightNumber: string, date?: string): Airline | undefined {
  const code = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])\d/.exec(flightNumber.replace(/\s/g, '').toUpperCase());
  return code ? airlineByCode(code[1], date) : undefined;
}

/** `flown` holds the ids of the traveller's own airlines, which rank first. */
export function searchAirlines(typed: string, flown?: ReadonlySet<number>, limit = 5): Airline[] {
  keyed ??= airlines.map((airline) => ({ airline, key: searchKey(airline.name, airline.alias) }));
  const text = fold(typed);
  const code = text.toUpperCase();
  const matches = matcher(text);
  return keyed
    .flatMap(({ airline, key }) => {
      const own = flown?.has(airline.id) ?? false;
      const coded = airline.iata === code || airline.icao === code;
      if (!(text ? coded || matches(key) : own)) return [];
      return { airline, score: Number(own) * 3 + Number(coded) * 2 + Number(key.startsWith(` ${text}`)) };
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, limit)
    .map(({ airline }) => airline);
}
