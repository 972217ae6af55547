// Reads the text of a boarding pass's barcode. The passenger's name and booking reference are left behind.
import { decode } from 'bcbp';

import { addDays, daysBetween, utcDate, yearOf } from '../calendar/index.ts';
import { BLANK_DRAFT, type Draft } from '../flights/draft.ts';
import type { Cabin } from '../records/flight.ts';
import { airlineByCode } from '../reference/airlines.ts';
import { airportByCode } from '../reference/airports.ts';

// Check-in seldom opens earlier than this, so a day further ahead is taken as last year's.
const CHECK_IN_DAYS = 30;
const COMPARTMENTS: Record<Cabin, string> = { first: 'FA', business: 'JCDIZ', premium: 'W', economy: 'YSBHKLMNQTVX' };

/** The day of the year that the code held. bcbp has made it a date in a year of its own choosing. */
function dayOfYear(date: Date | undefined): number {
  return date && !Number.isNaN(date.getTime())
    ? daysBetween(`${date.getUTCFullYear()}-01-01`, utcDate(date.getTime())) + 1
    : NaN;
}

function dateIn(year: number, day: number): string | undefined {
  const date = day >= 1 && day <= 366 ? addDays(`${year}-01-01`, day - 1) : undefined;
  return date && yearOf(date) === year ? date : undefined;
}

function firstFrom(earliest: string, day: number): string | undefined {
  return [0, 1].map((ahead) => dateIn(yearOf(earliest) + ahead, day)).find((date) => date && date >= earliest);
}

function lastUntil(latest: string, day: number): string | undefined {
  return [0, 1, 2, 3, 4].map((back) => dateIn(yearOf(latest) - back, day)).find((date) => date && date <= latest);
}

/** Some passes say when they were issued, with the last digit of the year. */
function issuedOn(issued: Date | undefined, today: string): string | undefined {
  const year = issued?.getUTCFullYear() ?? NaN;
  return [10, 0, -10]
    .map((decade) => dateIn(year + decade, dayOfYear(issued)))
    .find((date) => date && date <= addDays(today, 1));
}

/** A draft for each leg of a pass, dated in the likeliest year. Nothing, for a barcode that isn't a boarding pass. */
export function readBoardingPass(barcode: string, today: string): Draft[] {
  // Only a leap year has room for every day that a pass can name.
  const leapYear = yearOf(today) - (yearOf(today) % 4);
  const pass = /^M[1-9]/.test(barcode) ? decode(barcode, leapYear).data : undefined;
  let notBefore = issuedOn(pass?.issuanceDate, today);

  return (pass?.legs ?? []).flatMap((leg): Draft | [] => {
    const day = dayOfYear(leg.flightDate);
    // A day's grace, for a leg that leaves from the far side of the date line.
    const date = (notBefore && firstFrom(addDays(notBefore, -1), day)) ?? lastUntil(addDays(today, CHECK_IN_DAYS), day);
    notBefore = date ?? notBefore;
    const [from, to] = [leg.departureAirport, leg.arrivalAirport].map((code) => airportByCode(code ?? '', date));
    if (!from && !to) return [];

    const carrier = leg.operatingCarrierDesignator ?? '';
    const airline = airlineByCode(carrier, date);
    const [number, seat] = [leg.flightNumber, leg.seatNumber].map((padded) => padded?.replace(/^[0 ]+/, '') ?? '');
    return {
      ...BLANK_DRAFT,
      date: date ?? '',
      fromAirportId: from?.id ?? null,
      toAirportId: to?.id ?? null,
      airlineId: airline?.id ?? null,
      airlineName: airline?.name ?? '',
      flightNumber: number && carrier + number,
      seat,
      cabin:
        (Object.keys(COMPARTMENTS) as Cabin[]).find((cabin) =>
          COMPARTMENTS[cabin].includes(leg.compartmentCode ?? '?'),
        ) ?? null,
    };
  });
}
