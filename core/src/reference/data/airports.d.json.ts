import type { AirportRow } from '../rows.ts';

declare const data: AirportRow[];
export default data;
