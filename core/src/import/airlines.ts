import { tidyFlightNumber } from '../records/flight.ts';
import { type Airline, airlineByCode, airlineOfFlightNumber, searchAirlines } from '../reference/airlines.ts';
import { fold } from '../reference/words.ts';
import { splitCodes } from './airports.ts';

const MOST_COMPARED = 20;
const GENERIC_ENDING = / (international )?(air ?lines?|airways)$/;

/** A listed airline's id, or else the name of one that isn't listed, with the codes that start its flight numbers. */
export type Carrier = Partial<Pick<Airline, 'id' | 'name' | 'iata' | 'icao'>>;

const asCarrier = ({ id, iata, icao }: Airline): Carrier => ({ id, iata, icao });

function byName(name: string): Airline | undefined {
  const wanted = fold(name);
  const found = wanted ? searchAirlines(name, undefined, MOST_COMPARED) : [];
  const namesOf = ({ name: own, alias }: Airline): string[] => [fold(own), fold(alias)];
  const short = found.filter((airline) => namesOf(airline).some((own) => own.replace(GENERIC_ENDING, '') === wanted));
  return found.find((airline) => namesOf(airline).includes(wanted)) ?? (short.length === 1 ? short[0] : undefined);
}

/** Matches on the ICAO code, then the name, then the IATA code, which is the one most often passed on to another airline. */
export function carrierNamed(written: string, date: string): Carrier {
  const text = written.replace(/^(\w{2,3})[*.]$/, '$1').replace(/\(([A-Z\d]{2})\)$/, '($1/)');
  const { name, iata, icao } = splitCodes(text) ?? { name: text, iata: '', icao: '' };
  const isCode = /^([A-Z\d]{2}|[A-Z]{3})$/i.test(text);
  const [byIcao, byIata] = [icao, iata].map((code) => (code ? airlineByCode(code, date) : undefined));
  const startsAlike = byIata && `${fold(byIata.name)} `.startsWith(name ? `${fold(name)} ` : '');
  const listed =
    (!iata || byIcao?.iata === iata ? byIcao : undefined) ??
    byName(name) ??
    (isCode ? airlineByCode(text, date) : startsAlike ? byIata : undefined);
  if (listed) return asCarrier(listed);
  return { name: name || icao || iata || undefined, iata: isCode && text.length === 2 ? text : iata };
}

/** Where a file names no airline, the flight number may. */
export function carrierOfNumber(flightNumber: string, date: string): Carrier {
  const listed = airlineOfFlightNumber(flightNumber, date);
  return listed ? asCarrier(listed) : {};
}

/** Takes out what apps and spreadsheets put into a flight number: "SL*1508", "BA-117", "117.0", "8,571", "6.00E+123". */
export function bareFlightNumber(written: string): string {
  return tidyFlightNumber(written)
    .replace(/^(\d)\.00E\+/, '$1E')
    .replace(/[*-]|\.00?$|[,.](?=\d{3}$)/g, '');
}

/** "117" and "BAW117" on British Airways are both BA117. */
export function fullFlightNumber(bare: string, { iata, icao }: Carrier): string {
  const digits = icao && bare.startsWith(icao) ? bare.slice(icao.length) : bare;
  return iata && /^\d{1,4}$/.test(digits) ? iata + digits : bare;
}
