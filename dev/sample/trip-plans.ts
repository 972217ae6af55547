import type { DAYS_AGO } from './flights.ts';
import type { Scene } from './pictures.ts';

// Days are counted from the start of the trip.
type Sight = [name: string, day: number | null, lat: number, lon: number, note?: string];
type Stop = { at: [city: string, lat: number, lon: number]; days: [number, number]; sights?: Sight[] };
type Photo = [scene: Scene, day: number, time: string, lat: number, lon: number, caption?: string];

export type TripPlan = {
  name: string;
  /** The trip is the latest time that this journey was flown. */
  journey: keyof typeof DAYS_AGO;
  lastDay: number;
  /** The first digit of its id, which sets its colour. */
  colour: number;
  country: string;
  stops: Stop[];
  /** The first is the cover. */
  photos?: Photo[];
};

export const TRIP_PLANS: TripPlan[] = [
  {
    name: 'Kenya safari',
    journey: 'kenya',
    lastDay: 11,
    colour: 3,
    country: 'Kenya',
    stops: [
      {
        at: ['Nairobi', -1.2833, 36.8167],
        days: [1, 3],
        sights: [
          ['Giraffe Centre', 1, -1.3765, 36.7446],
          ['Elephant orphanage', 2, -1.3772, 36.7741, 'Open for one hour, from 11:00. Book ahead.'],
          ['Karura Forest', null, -1.2402, 36.8302],
        ],
      },
      {
        at: ['Naivasha', -0.7167, 36.4333],
        days: [3, 5],
        sights: [
          ['Boat to Crescent Island', 3, -0.7692, 36.4064],
          ['Cycle through Hell’s Gate', 4, -0.8896, 36.3189, 'Hire bikes at Elsa Gate.'],
        ],
      },
      {
        at: ['Maasai Mara', -1.4931, 35.1439],
        days: [5, 10],
        sights: [
          ['Balloon at dawn', 6, -1.4136, 35.0856, 'Pick-up at 04:45. Bring a fleece.'],
          ['Hippos on the Mara River', 8, -1.5461, 35.0186],
        ],
      },
    ],
  },
  {
    name: 'Autumn in Japan',
    journey: 'japan',
    lastDay: 14,
    colour: 1,
    country: 'Japan',
    stops: [
      {
        at: ['Tokyo', 35.6895, 139.6917],
        days: [1, 6],
        sights: [
          ['Sensō-ji', 2, 35.7148, 139.7967],
          ['Shibuya Sky', 3, 35.6585, 139.7022, 'Tickets for 16:20, just before sunset.'],
          ['Lake Kawaguchi', 5, 35.5171, 138.7518, 'The bus leaves from Shinjuku.'],
        ],
      },
      {
        at: ['Kyoto', 35.0211, 135.7538],
        days: [6, 11],
        sights: [
          ['Fushimi Inari', 7, 34.9671, 135.7727, 'Go before eight, while it’s quiet.'],
          ['Arashiyama', 8, 35.017, 135.6713],
          ['Kiyomizu-dera', 9, 34.9949, 135.785],
        ],
      },
      {
        at: ['Hiroshima', 34.3963, 132.4594],
        days: [11, 13],
        sights: [
          ['Peace Memorial Park', 11, 34.3928, 132.4526],
          ['Miyajima', 12, 34.2972, 132.3181, 'High tide is at 16:40.'],
        ],
      },
    ],
    photos: [
      ['fuji', 5, '07:12', 35.5229, 138.7457, 'Fuji, out of the cloud at last'],
      ['tokyo', 3, '17:41', 35.6585, 139.7022, 'Shinjuku from the roof'],
      ['gates', 7, '07:26', 34.9671, 135.7727, 'Nobody else about'],
      ['grove', 8, '09:03', 35.017, 135.6713],
      ['pagoda', 9, '16:22', 34.9949, 135.785, 'Maples at Kiyomizu-dera'],
      ['shrine', 12, '16:55', 34.2972, 132.3181, 'High tide at Miyajima'],
    ],
  },
  {
    name: 'A week in New York',
    journey: 'newYork',
    lastDay: 7,
    colour: 4,
    country: 'United States',
    stops: [
      {
        at: ['New York', 40.7143, -74.006],
        days: [0, 6],
        sights: [
          ['Staten Island Ferry', 1, 40.7013, -74.0132, 'Stand on the right for the statue.'],
          ['Walk the High Line', 2, 40.748, -74.0048],
          ['The Met', 4, 40.7794, -73.9632],
        ],
      },
    ],
    photos: [
      ['manhattan', 1, '17:48', 40.6936, -74.0233, 'From the ferry'],
      ['brooklyn', 3, '19:05', 40.7033, -73.9951, 'Brooklyn Bridge after dark'],
      ['park', 4, '11:30', 40.7766, -73.9718],
    ],
  },
  {
    name: 'Long weekend in Rome',
    journey: 'rome',
    lastDay: 3,
    colour: 5,
    country: 'Italy',
    stops: [{ at: ['Rome', 41.8919, 12.5113], days: [0, 3], sights: [['The Pantheon', 1, 41.8986, 12.4769]] }],
  },
  {
    name: 'Lisbon with Sam',
    journey: 'lisbon',
    lastDay: 4,
    colour: 6,
    country: 'Portugal',
    stops: [{ at: ['Lisbon', 38.7251, -9.1498], days: [0, 4] }],
    photos: [['rooftops', 1, '10:14', 38.7118, -9.1302, 'Alfama']],
  },
  {
    name: 'Santorini',
    journey: 'athens',
    lastDay: 8,
    colour: 0,
    country: 'Greece',
    stops: [{ at: ['Oia', 36.4618, 25.3753], days: [0, 8] }],
    photos: [
      ['caldera', 2, '11:20', 36.4613, 25.3757],
      ['sailing', 5, '20:31', 36.4601, 25.3729, 'Everyone clapped'],
    ],
  },
  {
    name: 'Marrakesh and the desert',
    journey: 'marrakesh',
    lastDay: 5,
    colour: 3,
    country: 'Morocco',
    stops: [
      { at: ['Marrakesh', 31.6342, -7.9999], days: [0, 2] },
      { at: ['Merzouga', 31.0992, -4.0117], days: [2, 4] },
    ],
    photos: [
      ['dunes', 3, '18:02', 31.1453, -3.9677, 'Erg Chebbi'],
      ['medina', 1, '09:45', 31.6237, -7.9936, 'The Koutoubia'],
      ['atlas', 2, '07:10', 31.2858, -7.3808, 'Over the Tichka pass'],
    ],
  },
  {
    name: 'Iceland’s south coast',
    journey: 'iceland',
    lastDay: 5,
    colour: 7,
    country: 'Iceland',
    stops: [
      { at: ['Reykjavík', 64.1355, -21.8954], days: [0, 1] },
      { at: ['Vík', 63.4186, -19.006], days: [1, 3] },
      { at: ['Höfn', 64.2539, -15.2082], days: [3, 4] },
    ],
    photos: [
      ['lights', 2, '23:18', 63.4045, -19.0446, 'Worth the cold'],
      ['lagoon', 3, '13:37', 64.0484, -16.1795],
    ],
  },
  {
    name: 'Round the world',
    journey: 'worldTour',
    lastDay: 28,
    colour: 2,
    country: 'New Zealand',
    stops: [{ at: ['Auckland', -36.8485, 174.7635], days: [12, 24] }],
  },
];
