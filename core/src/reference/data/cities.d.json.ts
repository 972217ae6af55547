// Each line is a CityRow joined by a bar.

declare const data: string[];
export default data;
