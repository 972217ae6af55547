import { formatNumber, MILES_PER_KM } from '../format/numbers.ts';
import { EARTH_RADIUS_KM } from '../geo/index.ts';
import type { Units } from '../records/user.ts';
import { groundScale, type View } from './view.ts';

const LONGEST_BAR = 110;

/** The longest round distance that fits a short bar, as it measures in the middle of the view. */
export function scaleBarOf(view: View, units: Units): { pixels: number; label: string } {
  const perPixel = (EARTH_RADIUS_KM / groundScale(view)) * (units === 'mi' ? MILES_PER_KM : 1);
  const power = 10 ** Math.floor(Math.log10(perPixel * LONGEST_BAR));
  const distance = power * ([5, 2].find((step) => step * power <= perPixel * LONGEST_BAR) ?? 1);
  return {
    pixels: distance / perPixel,
    label: `${distance < 1 ? distance.toPrecision(1) : formatNumber(distance)} ${units}`,
  };
}
