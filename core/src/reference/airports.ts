import rows from './data/airports.json' with { type: 'json' };
import type { AirportRow } from './rows.ts';

export type Airport = {
  id: number;
  /** What screens show: the IATA code, or else the ICAO code. */
  code: string;
  iata: string | null;
  icao: string | null;
  name: string;
  city: string;
  /** An ISO 3166 code. */
  country: string;
  lat: number;
  lon: number;
  tz: string;
  /** 0 for a closed airport, up to 49 for a hub. */
  weight: number;
  keywords: string;
  history: AirportRow[11];
};

function toAirport(row: AirportRow): Airport {
  const [id, iata, icao, name, city, country, lat, lon, tz, weight, keywords, history] = row;
  const code = iata || icao || '???';
  return {
    id,
    code,
    iata: iata || null,
    icao: icao || null,
    name,
    city,
    country,
    lat,
    lon,
    tz,
    weight,
    keywords,
    history,
  };
}

const rowsById = new Map(rows.map((row) => [row[0], row]));
const opened = new Map<number, Airport>();
let holdersByCode: Map<string, { id: number; until: string }[]> | undefined;

export function isKnownAirport(id: number): boolean {
  return rowsById.has(id);
}

/** An id from a newer list gives an airport with no country, zone or position, so its flight still opens. */
export function airportById(id: number): Airport {
  let airport = opened.get(id);
  if (!airport) {
    const row = rowsById.get(id);
    airport = toAirport(row ?? [id, '', '', 'Unknown airport', 'Unknown', '', NaN, NaN, '', 0, '']);
    if (row) opened.set(id, airport);
  }
  return airport;
}

/** Every airport, the busiest first. */
export function allAirports(): Airport[] {
  return rows.map((row) => airportById(row[0]));
}

const STILL_IN_USE = '9999';

function indexCodes(): NonNullable<typeof holdersByCode> {
  const index: typeof holdersByCode = new Map();
  for (const { 0: id, 1: iata, 2: icao, 11: history } of rows) {
    const codes = { [iata]: history?.closedOn, [icao]: history?.closedOn, ...history?.aliases };
    for (const [code, until] of Object.entries(codes)) {
      if (code) index.set(code, [...(index.get(code) ?? []), { id, until: until ?? STILL_IN_USE }]);
    }
  }
  for (const holders of index.values()) holders.sort((a, b) => a.until.localeCompare(b.until));
  return index;
}

/** The airport that held an IATA, ICAO or former code on a date: IST in 2016 is Atatürk. With no date, its latest holder. */
export function airportByCode(code: string, date = '9998'): Airport | undefined {
  holdersByCode ??= indexCodes();
  const holders = holdersByCode.get(code.trim().toUpperCase());
  const holder = holders?.find(({ until }) => date < until) ?? holders?.at(-1);
  return holder && airportById(holder.id);
}

/** "Heathrow" for London Heathrow Airport, for rows that give the city beside it. */
export function shortAirportName({ name, city }: Airport): string {
  const bare = name.replace(/ (International |Intl\.? )?Airport\b/, '').replace(/ \(.*\)$/, '');
  const own = bare.startsWith(city) ? /^[\s–/-]+(.+)/.exec(bare.slice(city.length))?.[1] : undefined;
  return own && !/^(\(|City|County|Liberty|Regional|Municipal|International|National|North|South|Air )/.test(own)
    ? own
    : bare;
}
