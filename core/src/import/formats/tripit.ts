import ICAL from 'ical.js';

import { addDays, instantAt } from '../../calendar/index.ts';
import { CANCELLED, type Cells, type Entry, type Source } from '../entry.ts';

const FLIGHT = /^(?:([A-Z\d]{2,3} ?\d{1,4}[A-Z]?|\d{1,4}) )?([A-Z]{3}) to ([A-Z]{3})$/i;

type Property = [name: string, parameters: { tzid?: string }, type: string, value: unknown];
type Event = { line: number; properties: Property[] | undefined };
type CalendarTrip = { number: string | undefined; cells: Required<Pick<Cells, 'trip' | 'tripStart' | 'tripEnd'>> };

const propertyOf = ({ properties }: Event, name: string): Property | undefined =>
  properties?.find(([own]) => own === name);
const valueOf = (event: Event, name: string): string => String(propertyOf(event, name)?.[3] ?? '').trim();
const tripNumberOf = (event: Event): string | undefined =>
  /\/trip\/show(?:\/id\/|\?id=)(\d+)/.exec(valueOf(event, 'description'))?.[1];

function propertiesOf(text: string): Property[] | undefined {
  try {
    return ICAL.parse(text)[1];
  } catch {
    return undefined;
  }
}

/** Each event is parsed by itself, so that it has a line, and a damaged one costs no other. */
function eventsOf(text: string): Event[] {
  let line = 1;
  return text.split(/^(?=BEGIN:VEVENT)/im).flatMap((part, index) => {
    const end = part.search(/^END:VEVENT/im);
    const event = { line, properties: end < 0 ? undefined : propertiesOf(`${part.slice(0, end)}END:VEVENT`) };
    line += part.split('\n').length - 1;
    return index === 0 ? [] : event;
  });
}

/** A time with no zone, or in one that isn't known, is taken as the airport's own. */
function timeOf(event: Event, name: string): string {
  const [value, zone] = [valueOf(event, name), propertyOf(event, name)?.[1].tzid];
  const instant = zone && !value.endsWith('Z') ? instantAt(value.slice(0, 10), value.slice(11, 16), zone) : NaN;
  return Number.isNaN(instant) ? value : new Date(instant).toISOString();
}

/** A trip is an all-day event, which ends on the day after its last. */
function tripsOf(events: Event[]): CalendarTrip[] {
  return events.flatMap((event) => {
    const [tripStart, after] = [valueOf(event, 'dtstart'), valueOf(event, 'dtend')];
    if (propertyOf(event, 'dtstart')?.[2] !== 'date' || valueOf(event, 'uid').startsWith('item-')) return [];
    const tripEnd = Date.parse(after) > Date.parse(tripStart) ? addDays(after, -1) : tripStart;
    return { number: tripNumberOf(event), cells: { trip: valueOf(event, 'summary'), tripStart, tripEnd } };
  });
}

function tripOf(event: Event, trips: CalendarTrip[]): Cells | undefined {
  const [own, day] = [tripNumberOf(event), valueOf(event, 'dtstart').slice(0, 10)];
  return trips.find(({ number, cells }) =>
    own && number ? own === number : cells.tripStart <= day && day <= cells.tripEnd,
  )?.cells;
}

function* entriesOf(events: Event[]): Generator<Entry> {
  const trips = tripsOf(events);
  for (const event of events) {
    const { line } = event;
    // It holds names, booking references and ticket numbers, so only the seat is taken from it.
    const description = valueOf(event, 'description');
    const isFlight = description.includes('[Flight]');
    const [, flightNumber, from, to] = FLIGHT.exec(valueOf(event, 'summary')) ?? [];
    if (!event.properties) yield { line, leftOut: 'This event is damaged or cut short.' };
    else if (isFlight && !from) yield { line, leftOut: 'This flight’s title doesn’t give its two airport codes.' };
    else if (isFlight || (flightNumber && !description.includes('[Rail]'))) {
      yield {
        ...{ line, flightNumber, from, to, ...tripOf(event, trips) },
        departs: timeOf(event, 'dtstart'),
        arrives: timeOf(event, 'dtend'),
        seat: /\bseats?(?:\(s\))?:? (\d{1,3}[A-L])\b/i.exec(description)?.[1],
        leftOut: /^cancelled$/i.test(valueOf(event, 'status')) ? CANCELLED : undefined,
      };
    }
  }
}

export function readTripIt(text: string): Source {
  return { format: 'tripit', entries: entriesOf(eventsOf(text)) };
}
