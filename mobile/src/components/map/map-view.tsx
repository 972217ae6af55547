import { type ReactNode, useState } from 'react';

import { useIsOffline } from '@/data/syncing';
import { hasGoogleMaps } from '@/device/google-maps';

import { DrawnMap } from './drawn-map';
import { GoogleMap } from './google-map';
import type { MapViewProps } from './map-view.types';
import { Sized } from './sized';

/** Google's map, or the bundled outlines where there is no key, or no network and Google's has never loaded. */
export function MapView(props: MapViewProps): ReactNode {
  const [loaded, setLoaded] = useState(false);
  const offline = useIsOffline();
  const google = hasGoogleMaps() && (loaded || !offline);
  return (
    <Sized>
      {(size) =>
        google ? (
          <GoogleMap {...props} size={size} onLoaded={() => setLoaded(true)} />
        ) : (
          <DrawnMap {...props} size={size} />
        )
      }
    </Sized>
  );
}
