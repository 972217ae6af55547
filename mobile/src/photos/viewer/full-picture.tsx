import { photoLabel } from '@godwit/core/photos';
import type { Photo } from '@godwit/core/records';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { usePhotoUri } from '@/data/files/use-photo-uri';
import { useFileStatus } from '@/data/files/use-uploads';
import { useIsOffline } from '@/data/syncing';
import { PALETTES } from '@/theme/tokens';

import { FillingImage } from '../photo-image';

function useWhyMissing(photo: Photo): string | undefined {
  const status = useFileStatus(photo);
  const offline = useIsOffline();
  if (status?.held) return undefined;
  if (status?.state !== 'done') return 'This photo hasn’t arrived yet from the device that added it.';
  return offline ? 'This photo isn’t on this device yet. It will load when you’re back online.' : undefined;
}

/** All of a photo, on a dark ground. Its thumbnail stands in until the full picture has loaded. */
export function FullPicture({ photo }: { photo: Photo }): ReactNode {
  const [thumb, full] = [usePhotoUri(photo, 'thumb'), usePhotoUri(photo, 'file')];
  const whyMissing = useWhyMissing(photo);
  if (!thumb && !full && whyMissing) {
    return (
      <View style={styles.page}>
        <Text style={styles.message}>{whyMissing}</Text>
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={photoLabel(photo)} style={styles.page}>
      {!thumb && !full && <ActivityIndicator aria-hidden color={PALETTES.dark.text} />}
      <FillingImage whole uri={thumb} />
      <FillingImage whole uri={full} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  message: { padding: 32, textAlign: 'center', color: PALETTES.dark.text },
});
