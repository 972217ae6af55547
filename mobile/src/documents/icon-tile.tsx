import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { themedStyles } from '@/theme/theme';
import { CORNERS, TOUCH_SIZE } from '@/theme/tokens';

export function IconTile({ icon }: { icon: IconName }): ReactNode {
  return (
    <View style={useStyles().tile}>
      <Icon name={icon} colour="primaryDeep" />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: CORNERS.input,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.primaryTint,
  },
}));
