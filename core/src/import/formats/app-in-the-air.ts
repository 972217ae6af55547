import { aircraftByCode } from '../../reference/aircraft.ts';
import { decoded, type Entry, NOT_YOURS, type Source } from '../entry.ts';

const FIELDS = 16;
// An Airbus or Boeing type's IATA code is mostly its ICAO code without the maker's letter. These are the common exceptions.
const ICAO_TYPES = {
  '32N': 'A20N',
  '32Q': 'A21N',
  '351': 'A35K',
  '73G': 'B737',
  '73H': 'B738',
  '7M8': 'B38M',
  '781': 'B78X',
  E90: 'E190',
  E95: 'E195',
  DH4: 'DH8D',
  CR9: 'CRJ9',
};

function aircraftOf(iata: string): string {
  // The whole family, where B737 is one model of it.
  if (iata === '737') return 'Boeing 737';
  const codes = [decoded(iata, ICAO_TYPES) ?? '', iata.replace(/^3/, 'A3').replace(/^7/, 'B7')];
  return codes.map(aircraftByCode).find(Boolean)?.name ?? iata;
}

function entryOf(text: string, line: number): Entry {
  const fields = text.split(';').map((field) => (field.trim() === 'None' ? '' : field.trim()));
  if (fields.length < FIELDS) return { line, leftOut: 'This line has been cut short.' };
  const { 0: cabin, 1: seat, 7: airline, 8: flightNumber, 9: aircraft, 10: from, 11: to } = fields;
  const [leftUtc, landedUtc] = [fields[12], fields[13]].map((time) => time && `${time}Z`);
  const minutes = (Date.parse(landedUtc) - Date.parse(leftUtc)) / 60_000;
  return {
    ...{ line, from, to, airline, flightNumber, seat },
    departs: fields[14] || leftUtc,
    arrives: fields[15] || landedUtc,
    duration: minutes > 0 ? `${Math.round(minutes)} min` : '',
    cabin: cabin.split('(')[0],
    aircraft: aircraftOf(aircraft),
  };
}

function* entriesOf(text: string): Generator<Entry> {
  let [section, mine] = ['', true];
  for (const [index, written] of text.split('\n').entries()) {
    const line = written.trim();
    if (/^[a-z ]+:$/i.test(line)) section = line.toLowerCase();
    else if (/^Ownership\./i.test(line)) [section, mine] = ['', !/^Ownership\.NOT_MINE/i.test(line)];
    else if (line && section === 'flights:')
      yield { ...entryOf(line, index + 1), ...(!mine && { leftOut: NOT_YOURS }) };
  }
}

export function readAppInTheAir(text: string): Source {
  return { format: 'appintheair', entries: entriesOf(text) };
}
