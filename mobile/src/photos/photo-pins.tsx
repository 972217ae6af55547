import { formatCount } from '@godwit/core/format';
import type { View as MapFrame } from '@godwit/core/map';
import { clustersIn, photoLabel } from '@godwit/core/photos';
import type { Photo } from '@godwit/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Pin } from '@/components/map/map-view.types';
import { Text } from '@/components/text';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { openPhoto } from './open-photo';
import { Thumbnail } from './photo-image';

// A phone's map cuts off whatever leaves the pin's box, so the box has room for the count.
const PIN_SIZE = 50;
const THUMB_SIZE = 38;

function PhotoPin({ face, count, onReady }: { face: Photo; count: number; onReady: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <View style={styles.mount}>
        <Thumbnail photo={face} style={styles.thumb} onShown={onReady} />
      </View>
      {count > 1 && (
        <View style={styles.badge}>
          <Text size="tag" colour="page" allowFontScaling={false}>
            {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A map's pins for these photos. A lone one opens the viewer, and one that holds several calls `onGroup`. */
export function photoPins(photos: readonly Photo[], onGroup: (group: Photo[]) => void): (view: MapFrame) => Pin[] {
  return (view) =>
    clustersIn(photos, view).map(({ face, photos: group }) => {
      const count = group.length;
      return {
        lat: face.lat,
        lon: face.lon,
        key: `${face.id} ${count}`,
        label: count > 1 ? `${formatCount(count, 'photo')} here` : photoLabel(face),
        size: PIN_SIZE,
        onPress: () => (count > 1 ? onGroup(group) : openPhoto(face, photos)),
        draw: (onReady) => <PhotoPin face={face} count={count} onReady={onReady} />,
      };
    });
}

const useStyles = themedStyles((colours) => ({
  pin: { width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  mount: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    padding: 2,
    borderRadius: CORNERS.input,
    backgroundColor: colours.card,
  },
  thumb: { flex: 1 },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    paddingHorizontal: 4,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: CORNERS.pill,
    backgroundColor: colours.text,
  },
}));
