import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { themedStyles } from '@/theme/theme';

import { Icon } from './icon';
import { Row } from './stack';
import type { SwipeRowProps } from './swipe-row.types';
import { Text } from './text';
import { Touchable } from './touchable';

/** A row that slides right to show its actions. Give the row the same actions for screen readers. */
export function SwipeRow({ onDelete, onMore, children }: SwipeRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Swipeable
      overshootLeft={false}
      renderLeftActions={(_progress, _offset, { close }) => {
        const closingThen = (action: () => void) => (): void => {
          close();
          action();
        };
        return (
          <Row aria-hidden align="stretch">
            <Touchable
              shrink={1}
              haptic="warning"
              onPress={closingThen(onDelete)}
              style={[styles.action, styles.danger]}
            >
              <Icon name="trash-2" colour="onRed" />
              <Text size="tag" colour="onRed">
                Delete
              </Text>
            </Touchable>
            {onMore && (
              <Touchable shrink={1} onPress={closingThen(onMore)} style={styles.action}>
                <Icon name="more-horizontal" />
                <Text size="tag">More</Text>
              </Touchable>
            )}
          </Row>
        );
      }}
    >
      <View style={styles.row}>{children}</View>
    </Swipeable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { backgroundColor: colours.card },
  action: { width: 96, gap: 2, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.quiet },
  danger: { backgroundColor: colours.red },
}));
