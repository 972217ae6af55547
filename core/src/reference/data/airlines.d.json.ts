import type { AirlineRow } from '../rows.ts';

declare const data: AirlineRow[];
export default data;
