import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

/** A browser keeps every opened tab in the page. This hides the others from the keyboard, and keeps their scroll positions. */
export function TabPage({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  const current = useNavigationState(({ routes, index }) => routes[index].key === key);
  return (
    <div
      inert={!current}
      style={{
        display: 'flex',
        flex: 1,
        minHeight: 0,
        flexDirection: 'column',
        contentVisibility: current ? 'visible' : 'hidden',
      }}
    >
      {children}
    </div>
  );
}
