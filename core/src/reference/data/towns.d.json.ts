import type { TownRow } from '../rows.ts';

declare const data: TownRow[];
export default data;
