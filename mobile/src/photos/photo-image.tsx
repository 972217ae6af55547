import type { Photo } from '@godwit/core/records';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/icon';
import { usePhotoUri } from '@/data/files/use-photo-uri';
import { motionMs } from '@/theme/motion';
import { themedStyles } from '@/theme/theme';

const FADE_MS = 150;

type Props = {
  uri: string | undefined;
  /** Shows all of it, in place of cropping it. */ whole?: boolean;
  /** With this it shows at once, without fading in. */ onShown?: () => void;
};

/** A picture that fills its parent. Whatever holds it gives it its name. */
export function FillingImage({ uri, whole, onShown }: Props): ReactNode {
  if (!uri) return null;
  return (
    <Image
      key={uri}
      source={uri}
      contentFit={whole ? 'contain' : 'cover'}
      allowDownscaling={!whole}
      accessibilityLabel=""
      // The file is on this device already, and a second copy would outlive signing out.
      cachePolicy="memory"
      transition={onShown ? 0 : motionMs(FADE_MS)}
      onDisplay={onShown}
      style={StyleSheet.absoluteFill}
    />
  );
}

type ThumbProps = Pick<Props, 'onShown'> & { photo: Photo; style: StyleProp<ViewStyle> };

/** A photo's small file, fetched only while this is mounted. */
export function Thumbnail({ photo, style, onShown }: ThumbProps): ReactNode {
  const styles = useStyles();
  const uri = usePhotoUri(photo, 'thumb');
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? <FillingImage uri={uri} onShown={onShown} /> : <Icon name="image" size={16} colour="outline" />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colours.quiet,
  },
}));
