import { formatCount } from '@godwit/core/format';
import { formatTakenAt, inTakenOrder } from '@godwit/core/photos';
import { inTrip, isDuring } from '@godwit/core/trips';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { List } from '@/components/list';
import { columnStyle } from '@/components/screen';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useRecords } from '@/data/records';
import { usePullToRefresh } from '@/data/syncing';
import { Thumbnail } from '@/photos/photo-image';
import { PhotoTile } from '@/photos/photo-tile';
import { UploadProgress } from '@/photos/upload-progress';
import { useIsAtLeast } from '@/theme/layout';
import { LIST_FOOT, LIST_PADDING } from '@/theme/tokens';

import { askToLink } from '../link-sheet';
import { SectionActions } from './section-actions';
import { useTrip } from './trip-context';

const TILE_MARGIN = 2;
/** Kept short, since each tile that is drawn fetches its thumbnail. */
const DRAWN_AHEAD = 60;

const EMPTY = {
  icon: 'image',
  title: 'No photos yet',
  message: 'Each one is pinned on your map where it was taken.',
} as const;

export function PhotosSection(): ReactNode {
  const trip = useTrip();
  const tripId = trip.id;
  const all = useRecords('photos');
  const refresh = usePullToRefresh();
  const [tablet, desktop] = [useIsAtLeast('tablet'), useIsAtLeast('desktop')];
  const photos = inTakenOrder(inTrip(all, tripId));

  const add = { label: 'Add photos', onPress: () => router.push({ pathname: '/photos/add', params: { tripId } }) };

  function link(): void {
    const loose = inTakenOrder(inTrip(all, null));
    const during = loose.filter(({ takenAt }) => takenAt && isDuring(trip, takenAt.slice(0, 10)));
    askToLink({
      entity: 'photos',
      tripId,
      rows: [...new Set([...during, ...loose])],
      likely: during.map(({ id }) => id),
      optionOf: (photo) => ({
        id: photo.id,
        title: photo.caption ?? 'Photo',
        detail: formatTakenAt(photo.takenAt),
        leading: <Thumbnail photo={photo} style={styles.small} />,
      }),
    });
  }

  const header = (
    <Column gap={12} style={photos.length > 0 && styles.header}>
      {photos.length > 0 && (
        <Row gap={4}>
          <Text colour="secondary" style={styles.count}>
            {formatCount(photos.length, 'photo')}
          </Text>
          <Button compact icon="plus" {...add} />
        </Row>
      )}
      <UploadProgress />
    </Column>
  );
  return (
    <Column grow style={[columnStyle(desktop ? 'page' : 'content'), styles.unpadded]}>
      <List
        testID="photo-grid"
        data={photos}
        drawDistance={DRAWN_AHEAD}
        numColumns={desktop ? 7 : tablet ? 5 : 3}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PhotoTile photo={item} among={photos} style={styles.tile} />}
        ListHeaderComponent={header}
        ListFooterComponent={
          <SectionActions
            empty={photos.length === 0 && EMPTY}
            add={photos.length === 0 ? add : undefined}
            link={inTrip(all, null).length > 0 && { label: 'Link photos from your map', onPress: link }}
          />
        }
        contentContainerStyle={styles.content}
        {...refresh}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  unpadded: { paddingHorizontal: 0 },
  content: { paddingHorizontal: LIST_PADDING - TILE_MARGIN, paddingTop: 16, paddingBottom: LIST_FOOT },
  header: { paddingHorizontal: TILE_MARGIN, paddingBottom: 16 },
  count: { flex: 1 },
  tile: { aspectRatio: 1, margin: TILE_MARGIN },
  small: { width: 44, height: 44 },
});
