const RINGS_ACROSS = 7;
const MOST_CENTRES = 4;

/** Where a line crosses seven stripes of about one width with a black one in the middle, as it does through a bull's-eye. */
function crossings(length: number, isBlack: (at: number) => boolean): number[] {
  const edges = [0];
  const found: number[] = [];
  for (let at = 1, was = isBlack(0); at < length; at += 1) {
    if (isBlack(at) === was) continue;
    was = !was;
    if (edges.push(at) <= RINGS_ACROSS || !was) continue;
    const last = edges.slice(-RINGS_ACROSS - 1);
    const stripe = (at - last[0]) / RINGS_ACROSS;
    const even = last.slice(1).every((edge, index) => Math.abs(edge - last[index] - stripe) < stripe / 2);
    if (even) found.push(Math.floor((last[3] + last[4]) / 2));
  }
  return found;
}

/** The likely middles of Aztec codes in a black and white picture: points with even rings across, down and diagonally. */
export function findAztecCentres(
  width: number,
  height: number,
  isBlack: (x: number, y: number) => boolean,
): [number, number][] {
  const centres: [number, number][] = [];
  const downColumn = new Map<number, number[]>();
  for (let y = 0; y < height && centres.length < MOST_CENTRES; y += 1) {
    for (const x of crossings(width, (at) => isBlack(at, y))) {
      const down = downColumn.get(x) ?? crossings(height, (at) => isBlack(x, at));
      downColumn.set(x, down);
      if (!down.includes(y)) continue;
      const reach = Math.min(x, y, width - 1 - x, height - 1 - y);
      const diagonal = crossings(2 * reach, (at) => isBlack(x - reach + at, y - reach + at));
      if (diagonal.some((at) => Math.abs(at - reach) <= 2)) centres.push([x, y]);
    }
  }
  return centres;
}
