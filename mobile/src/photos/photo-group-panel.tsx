import { formatCount, formatDateRange } from '@godwit/core/format';
import type { Photo } from '@godwit/core/records';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MapPanel } from '@/components/map/map-panel';

import { PhotoTile } from './photo-tile';

const TILE_SIZE = 72;
const TILE_MARGIN = 3;

/** The photos under one pin of the map, in the order that they were taken. */
export function PhotoGroupPanel({ photos, onClose }: { photos: Photo[]; onClose: () => void }): ReactNode {
  const dates = photos.flatMap(({ takenAt }) => takenAt?.slice(0, 10) ?? []);
  return (
    <MapPanel
      title={formatCount(photos.length, 'photo')}
      details={dates.length > 0 ? [formatDateRange(dates[0], dates[dates.length - 1])] : []}
      onClose={onClose}
    >
      <View style={styles.strip}>
        <FlatList
          initialNumToRender={5}
          windowSize={3}
          key={photos[0].id}
          horizontal
          data={photos}
          keyExtractor={({ id }) => id}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tiles}
          renderItem={({ item }) => <PhotoTile photo={item} among={photos} style={styles.tile} />}
        />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  strip: { height: TILE_SIZE + 2 * TILE_MARGIN, marginTop: 4, marginBottom: 8 },
  tiles: { paddingHorizontal: 14 - TILE_MARGIN },
  tile: { width: TILE_SIZE, height: TILE_SIZE, margin: TILE_MARGIN },
});
