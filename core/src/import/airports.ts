// Finds the airport that a cell names. Where it could be more than one, the person is asked.
import { distanceKm } from '../geo/index.ts';
import { type Airport, airportByCode, allAirports } from '../reference/airports.ts';
import { countryName } from '../reference/countries.ts';
import { fold, wordsOf } from '../reference/words.ts';

// An airport that took over another's code is never further from it than this.
const SAME_CITY_KM = 100;
const LONGEST_NAME = 200;
const FILLER = new Set(['airport', 'international', 'intl']);

let airportsByWord: Map<string, Set<Airport>> | undefined;

/** Splits "Name (IATA/ICAO)", the way that several apps write an airport or an airline. */
export function splitCodes(text: string): { name: string; iata: string; icao: string } | undefined {
  const match = /\((\w{0,4})\*?\/([\w-]{0,10})\)$/.exec(text);
  return match
    ? { name: text.slice(0, match.index).trim(), iata: match[1].toUpperCase(), icao: match[2].toUpperCase() }
    : undefined;
}

/** An airport's text as a person is shown it, without the "(/)" that stands for no codes. */
export function airportAsShown(written: string): string {
  return written.replace(/ ?\(\/\)$/, '');
}

function airportsWith(word: string): ReadonlySet<Airport> {
  if (!airportsByWord) {
    airportsByWord = new Map();
    for (const airport of allAirports()) {
      for (const own of wordsOf(`${airport.name} ${airport.city} ${airport.keywords} ${countryName(airport.country)}`))
        airportsByWord.set(own, (airportsByWord.get(own) ?? new Set<Airport>()).add(airport));
    }
  }
  return airportsByWord.get(word) ?? new Set();
}

const isCalled = ({ name, city }: Airport, word: string): boolean => wordsOf(`${name} ${city}`).includes(word);

/** The one airport with this very name, or the only one in service whose name and place have all of these words. */
function byName(text: string): Airport | undefined {
  const words = wordsOf(text).filter((word) => !FILLER.has(word));
  const [fewest = [], ...others] = words.map(airportsWith).sort((a, b) => a.size - b.size);
  const matches = [...fewest].filter((airport) => others.every((other) => other.has(airport)));
  const inService = matches.filter(({ iata, weight }) => iata && weight > 0);
  const whole = fold(text);
  const found = [matches.filter(({ name }) => fold(name) === whole), inService, matches].find(
    ({ length }) => length > 0,
  );
  return found?.length === 1 && isCalled(found[0], words[0]) ? found[0] : undefined;
}

function byBothCodes(iata: string, icao: string, date: string): Airport | undefined {
  const [byIata, byIcao] = [airportByCode(iata, date), airportByCode(icao, date)];
  if (byIata && byIcao) return distanceKm(byIata, byIcao) < SAME_CITY_KM ? byIata : byIcao;
  // A small field's made-up IATA code may be a real one elsewhere. An ICAO code's first letter is its part of the world.
  const elsewhere = /^[A-Z]{4}$/.test(icao) && byIata?.icao && byIata.icao[0] !== icao[0];
  return byIcao ?? (elsewhere ? undefined : byIata);
}

/** The other words have to agree, since "Portland (USA)" names a country and "SAN JOSE" isn't San Diego. */
function byCodeAmongWords(text: string, date: string): Airport | undefined {
  const words = wordsOf(text).filter((word) => !FILLER.has(word));
  const found = [words.at(-1), words[0]].flatMap((code = '') => {
    const airport = airportByCode(code, date);
    return airport && words.some((word) => word !== code && airportsWith(word).has(airport)) ? airport : [];
  });
  return found[0];
}

/** Reads "LHR", "egll", "London (LHR/EGLL)", "London (LHR)", "LHR - Heathrow" or "Heathrow", as things stood on the date. */
export function airportNamed(written: string, date: string): Airport | undefined {
  if (written.length > LONGEST_NAME) return undefined;
  const both = splitCodes(written.replace(/^\w{3}\/\w{4}$/, '($&)'));
  if (both) return byBothCodes(both.iata, both.icao, date);

  if (/^\w{3,4}$/.test(written)) {
    const coded = airportByCode(written, date);
    // "Goa" is a place in India, whereas GOA is Genoa.
    const word = written.toLowerCase();
    const isPlace = /^[A-Z][a-z]+$/.test(written) && [...airportsWith(word)].some((airport) => isCalled(airport, word));
    if (coded && (!isPlace || isCalled(coded, word))) return coded;
    if (!isPlace && written.length === 3) return undefined;
  }
  const coded = byCodeAmongWords(written, date);
  if (coded) return coded;
  const named = byName(written);
  // "Doha" in 2010 is whichever airport had Doha's code then.
  return named?.iata && named.weight > 0 ? airportByCode(named.iata, date) : named;
}
