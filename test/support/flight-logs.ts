import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readFlightLog } from '@godwit/core/import';
import { airlineById, airportById } from '@godwit/core/reference';

const logPath = (name) => join(import.meta.dirname, '../fixtures/logs', name);
export const logText = (name) => readFileSync(logPath(name), 'utf8');
export const readText = (text, options) => readFlightLog(Buffer.from(text), options);
export const readLog = (name, options) => readText(logText(name), options);

/** "2026-10-12 LHR JFK 08:25 11:20 475", with a dash for what is missing. */
export const outline = ({ date, fromAirportId, toAirportId, depLocal, arrLocal, durationMin }) =>
  [date, airportById(fromAirportId).code, airportById(toAirportId).code, depLocal, arrLocal, durationMin]
    .map((part) => part ?? '-')
    .join(' ');

/** Flights as myFlightradar24 would export them. */
export function asMyFlightradar24(flights) {
  const coded = ({ name, iata, icao }, city) =>
    `"${city ? `${city} / ` : ''}${name.replaceAll('"', '""')} (${iata ?? ''}/${icao ?? ''})"`;
  const airport = (id) => coded(airportById(id), airportById(id).city);
  const rows = flights.map((flight) => [
    ...[flight.date, flight.flightNumber, airport(flight.fromAirportId), airport(flight.toAirportId)],
    ...[
      `${flight.depLocal}:00`,
      `${flight.arrLocal}:00`,
      new Date(flight.durationMin * 60_000).toISOString().slice(11, 19),
    ],
    ...[
      coded(airlineById(flight.airlineId)),
      `"${flight.aircraft} ()"`,
      '',
      flight.seat,
      1,
      1,
      1,
      `"${flight.notes ?? ''}"`,
    ],
  ]);
  return ['', logText('myflightradar24.csv').split('\n')[1], ...rows].join('\n');
}

/** Gives the Import screen a file with this text. */
export async function chooseLog(page, text) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (another )?file/ }).click();
  await (await choosing).setFiles({ name: 'flights.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
