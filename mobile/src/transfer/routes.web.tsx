// The parsers are large, so a browser fetches them with these two screens and not before. Both come through one module:
// whatever two lazy modules share, the bundler loads at the start.
import { lazy, type ReactNode, Suspense } from 'react';
import { ActivityIndicator } from 'react-native';

import { InnerHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { useColours } from '@/theme/theme';

const Import = lazy(async () => ({ default: (await import('./screens')).ImportScreen }));
const Export = lazy(async () => ({ default: (await import('./screens')).ExportScreen }));

function Opening({ title }: { title: string }): ReactNode {
  const colours = useColours();
  return (
    <Screen header={<InnerHeader title={title} />}>
      <ActivityIndicator aria-label="Opening" color={colours.secondary} />
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  return (
    <Suspense fallback={<Opening title="Import" />}>
      <Import />
    </Suspense>
  );
}

export function ExportScreen(): ReactNode {
  return (
    <Suspense fallback={<Opening title="Export & Share" />}>
      <Export />
    </Suspense>
  );
}
