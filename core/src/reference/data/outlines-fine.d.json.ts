import type { GeometryCollection, Topology } from 'topojson-specification';

declare const data: Topology<{ countries: GeometryCollection }>;
export default data;
