import { buildAirlines } from './airlines.ts';
import { buildAirports } from './airports.ts';
import { buildCities } from './cities.ts';
import { buildCountries, buildOutlines } from './outlines.ts';

buildAirports();
buildAirlines();
buildCities();
buildCountries();
buildOutlines();
