import { distanceKm, EARTH_RADIUS_KM, type Point, RADIANS } from '../geo/index.ts';
import { countryName } from './countries.ts';
import { fold, matcher, searchKey } from './words.ts';

const NEARBY_KM = 50;

export type City = Point & { name: string; country: string; region: string | null; population: number };

export type Cities = {
  /** By name, the largest first. A region or country may follow: "portland maine". */
  search: (typed: string, limit?: number) => City[];
  /** The place a person would name for a point: Paris for the Eiffel Tower, not the nearer suburb. */
  near: (point: Point) => City | undefined;
  /** The places within a distance of a point, the largest first. */
  around: (point: Point, km: number, limit?: number) => City[];
};

function openCities(lines: string[], regions: string[]): Cities {
  const cityAt = (index: number): City => {
    const [name, country, region, lat, lon, population] = lines[index].split('|');
    return {
      name,
      country,
      region: regions[Number(region)] ?? null,
      lat: Number(lat),
      lon: Number(lon),
      population: Number(population),
    };
  };
  const [latitudes, longitudes] = [new Float32Array(lines.length), new Float32Array(lines.length)];
  const keys = lines.map((line, index) => {
    const { 0: name, 3: lat, 4: lon, 6: alias } = line.split('|');
    latitudes[index] = Number(lat);
    longitudes[index] = Number(lon);
    return searchKey(name, alias);
  });

  function around(point: Point, km: number, limit = Infinity): City[] {
    const degrees = km / EARTH_RADIUS_KM / RADIANS;
    const found: City[] = [];
    for (let index = 0; index < lines.length && found.length < limit; index += 1) {
      const lat = latitudes[index];
      if (Math.abs(lat - point.lat) <= degrees && distanceKm({ lat, lon: longitudes[index] }, point) <= km)
        found.push(cityAt(index));
    }
    return found;
  }

  return {
    search(typed, limit = 6) {
      const text = fold(typed);
      const first = ` ${text.split(' ')[0]}`;
      const matches = matcher(text);
      const exact: City[] = [];
      const partial: City[] = [];
      for (let index = 0; text && index < keys.length && exact.length < limit; index += 1) {
        if (!keys[index].includes(first)) continue;
        if (keys[index] === ` ${text}`) exact.push(cityAt(index));
        else if (partial.length < limit) {
          const city = cityAt(index);
          if (matches(keys[index] + searchKey(city.region, countryName(city.country)))) partial.push(city);
        }
      }
      // A village spelled in full must not be crowded out, nor crowd out the city that was meant.
      const kept = [...exact.slice(0, Math.max(limit / 2, limit - partial.length)), ...partial];
      return kept.slice(0, limit).sort((a, b) => b.population - a.population);
    },
    near(point) {
      const cost = (city: City): number => (distanceKm(city, point) + 1) / Math.max(city.population, 1000) ** 0.4;
      return around(point, NEARBY_KM).sort((a, b) => cost(a) - cost(b))[0];
    },
    around,
  };
}

let cities: Cities | undefined;

/** The list is several megabytes, so it loads on first use. */
export async function loadCities(): Promise<Cities> {
  const { lines, regions } = await import('./city-data.ts');
  return (cities ??= openCities(lines, regions));
}
