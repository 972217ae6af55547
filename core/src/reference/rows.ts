// The layout of the bundled files, shared with the tool that builds them. An empty string is "none".

export type AirportRow = [
  id: number,
  iata: string,
  icao: string,
  name: string,
  city: string,
  country: string,
  lat: number,
  lon: number,
  tz: string,
  weight: number,
  keywords: string,
  history?: { closedOn?: string; aliases?: Record<string, string | null>; metro?: string },
];

export type AirlineRow = [
  id: number,
  iata: string,
  icao: string,
  name: string,
  country: string,
  endedIn: number,
  alias: string,
];

/** Stored joined by `|`: one string a city loads far faster than one array a city. */
export type CityRow = [
  name: string,
  country: string,
  region: number,
  lat: number,
  lon: number,
  population: number,
  alias?: string,
];

export type TownRow = [name: string, lat: number, lon: number, population: number];
