import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import type { CSSProperties, ReactNode } from 'react';

import { useIsWideBrowser } from '@/theme/layout';

import { isFormRoute } from './form-routes';

const FILL: CSSProperties = { display: 'flex', flex: 1, minHeight: 0, flexDirection: 'column' };

/**
 * A browser keeps every opened screen in the page. This hides those behind from the eye and the keyboard.
 * Unlike `display: none` it leaves their sizes alone, so a list keeps its place.
 */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  const hasDialogs = useIsWideBrowser();
  const inSight = useNavigationState(({ routes, index, type }) => {
    const own = routes.findIndex((route) => route.key === key);
    return own === index || (type === 'stack' && hasDialogs && routes.slice(own + 1).every(isFormRoute));
  });
  return <div style={{ ...FILL, contentVisibility: inSight ? 'visible' : 'hidden' }}>{children}</div>;
}
