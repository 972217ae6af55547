import type { Shape } from '@godwit/core/map';

import { createRemembered } from '@/device/remembered';
import { useIsAtLeast } from '@/theme/layout';

const useChosenShape = createRemembered<{ shape?: Shape }>('map-shape', {});

export const chooseShape = (shape: Shape): void => useChosenShape.setState({ shape });

/** The person's choice. Until they make one, a narrow window gets the globe and a wide one the flat world. */
export function useShape(): Shape {
  const wide = useIsAtLeast('tablet');
  return useChosenShape().shape ?? (wide ? 'flat' : 'globe');
}
