import type { ReactNode } from 'react';

import { useColours } from '@/theme/theme';
import { TOUCH_SIZE } from '@/theme/tokens';

import type { SliderProps } from './slider.types';

export function Slider({ label, valueText, value, step, onChange }: SliderProps): ReactNode {
  const { primary } = useColours();
  const steps = Math.round(1 / step);
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      max={steps}
      value={Math.floor(value * steps + 1e-9)}
      onChange={({ target }) => onChange(target.valueAsNumber / steps)}
      style={{ height: TOUCH_SIZE, minWidth: 0, margin: 0, accentColor: primary, cursor: 'pointer' }}
    />
  );
}
