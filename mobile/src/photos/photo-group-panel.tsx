import { formatCount, formatDateRange } from '@godwit/core/format';
import type { Photo } from '@godwit/core/records';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Glass } from '@/components/glass';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { CORNERS } from '@/theme/tokens';

import { PhotoTile } from './photo-tile';

const TILE_SIZE = 72;
const TILE_MARGIN = 3;

/** The photos under one pin of the map, in the order that they were taken. */
export function PhotoGroupPanel({ photos, onClose }: { photos: Photo[]; onClose: () => void }): ReactNode {
  const title = formatCount(photos.length, 'photo');
  const dates = photos.flatMap(({ takenAt }) => takenAt?.slice(0, 10) ?? []);
  return (
    <Glass role="region" aria-label={title} style={styles.panel}>
      <Row gap={8} style={styles.heading}>
        <Column grow aria-live="polite">
          <Text role="heading" aria-level={2} size="title">
            {title}
          </Text>
          {dates.length > 0 && (
            <Text size="label" colour="secondary">
              {formatDateRange(dates[0], dates[dates.length - 1])}
            </Text>
          )}
        </Column>
        <IconButton icon="x" label="Close" onPress={onClose} />
      </Row>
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
    </Glass>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 14, gap: 6, borderRadius: CORNERS.panel },
  heading: { paddingLeft: 20, paddingRight: 16 },
  strip: { height: TILE_SIZE + 2 * TILE_MARGIN },
  tiles: { paddingHorizontal: 20 - TILE_MARGIN },
  tile: { width: TILE_SIZE, height: TILE_SIZE, margin: TILE_MARGIN },
});
