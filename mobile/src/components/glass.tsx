import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { themedStyles } from '@/theme/theme';

/** A surface for things that float. */
export function Glass({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.glass, style]} />;
}

const useStyles = themedStyles((colours) => ({
  glass: {
    borderWidth: 1,
    borderColor: colours.glassEdge,
    boxShadow: colours.floatShadow,
    ...Platform.select({
      web: { backgroundColor: colours.glass, backdropFilter: 'blur(18px) saturate(170%)' },
      // Android has no blur here, so the fill is denser to keep text readable over a map.
      default: { backgroundColor: `${colours.card}F0` },
    }),
  },
}));
