// Ten made-up years of flying from London.
import { addDays, clockAt, instantAt, MINUTE_MS } from '@godwit/core/calendar';
import type { FlightInput, Reason } from '@godwit/core/records';
import { aircraftByCode, airlineOfFlightNumber, type Airport, airportByCode } from '@godwit/core/reference';

import type { ApiClient } from '../api-client.ts';

/** Each leg is: the day of the journey, the number, from, to, the local departure, the minutes and the aircraft. */
const JOURNEYS = {
  newYork: ['0 BA117 LHR JFK 08:25 475 B77W', '6 BA112 JFK LHR 19:00 410 B772'],
  lisbon: ['0 TP1363 LHR LIS 07:20 165 A20N', '4 TP1366 LIS LHR 19:05 160 A21N'],
  rome: ['0 BA548 LHR FCO 08:10 150 A320', '3 BA559 FCO LHR 18:40 165 A320'],
  berlin: ['0 BA982 LHR BER 08:45 110 A319', '2 BA987 BER LHR 19:10 120 A320'],
  tegel: ['0 BA982 LHR TXL 08:45 110 A319', '2 BA987 TXL LHR 19:10 120 A320'],
  amsterdam: ['0 KL1002 LHR AMS 08:40 80 B738', '1 KL1027 AMS LHR 18:45 80 E190'],
  edinburgh: ['0 BA1442 LHR EDI 11:30 85 A320', '3 BA1463 EDI LHR 19:20 90 A319'],
  geneva: ['0 U28467 LGW GVA 07:05 95 A320', '7 U28478 GVA LGW 17:30 100 A20N'],
  madrid: ['0 IB3163 LHR MAD 10:55 145 A321', '2 IB3166 MAD LHR 15:50 140 A20N'],
  athens: ['0 A3601 LHR ATH 12:15 220 A21N', '0 A3362 ATH JTR 19:40 45 AT76', '8 BA655 JTR LHR 15:10 245 A320'],
  iceland: ['0 FI451 LHR KEF 13:10 190 B752', '5 FI450 KEF LHR 07:40 185 B38M'],
  tromso: ['0 SK804 LHR OSL 10:20 135 A20N', '0 SK4424 OSL TOS 15:05 115 B738', '5 U28696 TOS LGW 12:10 220 A320'],
  marrakesh: ['0 U28705 LGW RAK 07:40 220 A320', '5 U28706 RAK LGW 13:05 215 A320'],
  istanbul: ['0 TK1980 LHR IST 11:25 230 A333', '4 TK1985 IST LHR 13:15 245 B77W'],
  california: ['0 BA285 LHR SFO 10:50 660 A388', '7 B6416 SFO JFK 08:30 335 A321', '9 BA112 JFK LHR 19:00 410 B772'],
  toronto: ['0 AC855 LHR YYZ 12:05 470 B789', '6 AC854 YYZ LHR 18:30 420 B77W'],
  mexico: ['0 BA243 LHR MEX 13:50 705 B789', '11 AA1066 MEX MIA 11:40 195 B38M', '11 BA208 MIA LHR 20:35 510 A388'],
  andes: [
    '0 AV121 LHR BOG 21:40 665 B788',
    '5 AV49 BOG LIM 09:15 185 A320',
    '12 LA2465 LIM EZE 10:20 260 A320',
    '19 BA244 EZE LHR 13:20 790 B772',
  ],
  capeTown: ['0 BA59 LHR CPT 21:40 690 A35K', '13 BA58 CPT LHR 20:50 710 A35K'],
  india: ['0 EK2 LHR DXB 13:40 415 A388', '1 EK510 DXB DEL 03:55 195 B77W', '14 VS303 DEL LHR 10:35 560 A35K'],
  worldTour: [
    '0 SQ317 LHR SIN 10:55 775 A388',
    '4 SQ231 SIN SYD 00:45 470 A388',
    '12 NZ104 SYD AKL 11:50 185 B789',
    '24 NZ8 AKL SFO 19:45 735 B77W',
    '27 BA284 SFO LHR 16:30 615 A388',
  ],
  hongKong: ['0 CX252 LHR HKG 12:20 715 B77W', '5 CX751 HKG BKK 14:30 175 A333', '13 TG916 BKK LHR 12:50 750 B77W'],
  japan: ['0 JL44 LHR HND 19:00 830 A35K', '14 JL43 HND LHR 09:50 875 A35K'],
  kenya: ['0 KQ101 LHR NBO 17:25 515 B788', '11 KQ100 NBO LHR 09:10 545 B788'],
};

type Journey = keyof typeof JOURNEYS;

/** How many days ago each journey began. */
export const DAYS_AGO: Record<Journey, number[]> = {
  newYork: [87, 290, 610, 985, 1560, 2660, 3050, 3420],
  lisbon: [130, 505, 880, 1230, 1940, 2790],
  rome: [235, 1010, 1700, 3170],
  berlin: [170, 420, 780, 1150, 1610],
  tegel: [2560, 2880, 3300],
  amsterdam: [108, 330, 560, 830, 1330, 2620, 2950, 3520],
  edinburgh: [15, 380, 745, 1110, 1841, 2330, 2572, 3600],
  geneva: [345, 700, 1420, 2520, 3250],
  madrid: [262, 650, 1290, 2840],
  athens: [200, 1650, 3080],
  iceland: [455, 2000],
  tromso: [1060],
  marrakesh: [310, 2710],
  istanbul: [590, 1510],
  california: [930, 2750],
  toronto: [1260],
  mexico: [1760],
  andes: [1190],
  capeTown: [685],
  india: [2990],
  worldTour: [1475],
  hongKong: [3360],
  japan: [59, 3200],
  kenya: [-30],
};

const FOR_WORK: Journey[] = ['berlin', 'tegel', 'amsterdam', 'madrid', 'california', 'toronto'];
const SEATS = [
  ['A', 'window'],
  ['C', 'aisle'],
  ['F', 'window'],
  ['A', 'window'],
  ['D', 'aisle'],
  ['F', 'window'],
  ['B', 'middle'],
] as const;
const NOTES: Record<string, string | undefined> = {
  '87 BA117': 'Clear skies over Newfoundland. Landed early.',
  '59 JL43': 'Home over the Arctic, with Greenland in the last of the light.',
  '1060 SK4424': 'Northern lights on the approach.',
  '1475 NZ8': 'Landed before we took off.',
};

function flightOf(leg: string, daysAgo: number, reason: Reason, today: string): FlightInput {
  const [day, flightNumber, fromCode, toCode, depLocal, minutes, aircraft] = leg.split(' ');
  const date = addDays(today, Number(day) - daysAgo);
  const [from, to] = [fromCode, toCode].map((code) => airportByCode(code, date) as Airport);
  const luck = daysAgo + Number(minutes);
  const [letter, seatPosition] = SEATS[luck % SEATS.length];
  const longHaul = Number(minutes) > 400;
  return {
    date,
    fromAirportId: from.id,
    toAirportId: to.id,
    airlineId: airlineOfFlightNumber(flightNumber, date)?.id,
    flightNumber,
    depLocal,
    arrLocal: clockAt(instantAt(date, depLocal, from.tz) + Number(minutes) * MINUTE_MS, to.tz)?.time,
    aircraft: aircraftByCode(aircraft)?.name,
    seat: `${8 + (luck % 23)}${letter}`,
    seatPosition,
    cabin: longHaul && reason === 'work' ? 'business' : longHaul && daysAgo % 3 === 2 ? 'premium' : 'economy',
    reason,
    notes: NOTES[`${daysAgo} ${flightNumber}`],
  };
}

export async function seedFlights(api: ApiClient, today: string): Promise<void> {
  const flights = (Object.keys(JOURNEYS) as Journey[]).flatMap((journey) =>
    DAYS_AGO[journey].flatMap((daysAgo) =>
      JOURNEYS[journey].map((leg) => flightOf(leg, daysAgo, FOR_WORK.includes(journey) ? 'work' : 'leisure', today)),
    ),
  );
  await api.save('flights', ...flights);
}
