import { photoLabel } from '@godwit/core/photos';
import type { Photo } from '@godwit/core/records';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { useFileStatus } from '@/data/files/use-uploads';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { openPhoto } from './open-photo';
import { Thumbnail } from './photo-image';

const STATES = { done: '', pending: ', waiting to upload', uploading: ', uploading', failed: ', couldn’t upload' };

type Props = { photo: Photo; among: readonly Photo[]; style: StyleProp<ViewStyle> };

/** A thumbnail that opens the viewer, marked until the server has its files. */
export function PhotoTile({ photo, among, style }: Props): ReactNode {
  const styles = useStyles();
  const state = useFileStatus(photo)?.state ?? 'done';
  return (
    <Touchable
      aria-label={photoLabel(photo) + STATES[state]}
      onPress={() => openPhoto(photo, among)}
      style={style}
      activeStyle={styles.active}
    >
      <Thumbnail photo={photo} style={StyleSheet.absoluteFill} />
      {state !== 'done' && (
        <View style={styles.mark}>
          {state === 'failed' ? (
            <Icon name="alert-circle" size={14} colour="redText" />
          ) : (
            <Icon name="upload-cloud" size={14} colour="primary" />
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  active: { opacity: 0.85 },
  mark: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 5,
    borderRadius: CORNERS.pill,
    backgroundColor: colours.card,
  },
}));
