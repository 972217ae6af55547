import { formatNumber } from '@godwit/core/format';
import type { Photo } from '@godwit/core/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InnerHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Sized } from '@/components/map/sized';
import { MissingScreen } from '@/components/missing-screen';
import { goBack } from '@/components/navigation';
import { Stage } from '@/components/stage/stage';
import { useDismiss } from '@/components/use-dismiss';
import { useData } from '@/data/context';
import { useOpenRecord, useRecord } from '@/data/records';
import { themedStyles } from '@/theme/theme';
import { LIST_PADDING } from '@/theme/tokens';

import { useAlbum } from '../open-photo';
import { FullPicture } from './full-picture';
import { showPhotoMenu } from './photo-actions';
import { PhotoDetails } from './photo-details';

const SHORT_SCREEN = 740;
/** The caption, the date and the room round them. It is fixed, so that the picture doesn't jump from one photo to the next. */
const WORDS_HEIGHT = 96;

function PhotoViewer({ photo }: { photo: Photo }): ReactNode {
  const styles = useStyles();
  const data = useData();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const trip = useRecord('trips', photo.tripId);
  const album = useAlbum(photo);
  const index = album.findIndex(({ id }) => id === photo.id);
  const beside = width > height;
  const mapHeight = height < SHORT_SCREEN ? 96 : beside ? 280 : 160;

  const show = (next: Photo | undefined): void => next && router.setParams({ id: next.id });
  const step = (by: number): void => show(album[index + by]);
  const leave = (): void => goBack(trip ? `/trips/${trip.id}/photos` : '/');
  useDismiss(true, leave);
  const moveOn = (): void => (album.length > 1 ? show(album[index + 1] ?? album[index - 1]) : leave());
  const pages = [index - 1, index, index + 1]
    .filter((place) => place in album)
    .map((place) => ({ key: album[place].id, index: place, content: <FullPicture photo={album[place]} /> }));

  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.header}>
        <InnerHeader
          title={trip?.name ?? 'Photo'}
          subtitle={`${formatNumber(index + 1)} of ${formatNumber(album.length)}`}
          onBack={leave}
        >
          <IconButton icon="more-horizontal" label="Photo actions" onPress={() => showPhotoMenu(data, photo, moveOn)} />
        </InnerHeader>
      </View>
      <View style={[styles.body, beside && styles.across]}>
        <View style={styles.stage}>
          <Sized>{(size) => <Stage size={size} index={index} pages={pages} onStep={step} />}</Sized>
          {index > 0 && (
            <IconButton
              kind="glass"
              icon="chevron-left"
              label="Previous photo"
              onPress={() => step(-1)}
              style={[styles.arrow, { left: 12 }]}
            />
          )}
          {index < album.length - 1 && (
            <IconButton
              kind="glass"
              icon="chevron-right"
              label="Next photo"
              onPress={() => step(1)}
              style={[styles.arrow, { right: 12 }]}
            />
          )}
        </View>
        <View style={beside ? styles.side : { height: WORDS_HEIGHT * fontScale + mapHeight + bottom }}>
          <ScrollView contentContainerStyle={[styles.details, { paddingBottom: bottom + 16 }]}>
            <PhotoDetails photo={photo} mapHeight={mapHeight} />
          </ScrollView>
        </View>
      </View>
    </View>
  );
}

export function PhotoScreen(): ReactNode {
  const photo = useOpenRecord('photos', useLocalSearchParams<{ id: string }>().id);
  return photo ? <PhotoViewer photo={photo} /> : <MissingScreen noun="photo" />;
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  header: { paddingHorizontal: LIST_PADDING, paddingTop: 16, paddingBottom: 12 },
  body: { flex: 1 },
  across: { flexDirection: 'row' },
  stage: { flex: 1, backgroundColor: 'black' },
  arrow: { position: 'absolute', bottom: 12 },
  side: { width: '34%', maxWidth: 360 },
  details: { paddingHorizontal: LIST_PADDING, paddingTop: 6 },
}));
