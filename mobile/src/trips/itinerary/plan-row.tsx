import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { TouchableProps } from '@/components/touchable.types';
import { themedStyles } from '@/theme/theme';
import { CORNERS, TOUCH_SIZE } from '@/theme/tokens';

const MARGIN_WIDTH = 48;

/** The line that runs down the margin behind its rows. */
export function Connected({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <View style={useStyles().connector} />
      {children}
    </View>
  );
}

/** One line of an itinerary. `mark` stands in the margin: a time, a number or a checkbox. */
export function PlanRow({ mark, children }: { mark?: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={8} align="flex-start" style={styles.row}>
      <View style={styles.margin}>{mark}</View>
      <Column grow>{children}</Column>
    </Row>
  );
}

export function AddPrompt({ label, ...props }: TouchableProps & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable shrink={0.98} style={styles.prompt} activeStyle={styles.active} {...props}>
      <Icon name="plus" size={16} colour="primary" />
      <Text size="label" weight={600} colour="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  connector: {
    position: 'absolute',
    top: 24,
    bottom: 32,
    left: MARGIN_WIDTH / 2 - 1,
    width: 2,
    borderRadius: 1,
    backgroundColor: colours.primaryFaded,
  },
  row: { paddingBottom: 8 },
  margin: { width: MARGIN_WIDTH, minHeight: TOUCH_SIZE, paddingTop: 2, alignItems: 'center', justifyContent: 'center' },
  prompt: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.primaryFaded,
    borderRadius: CORNERS.card,
  },
  active: { backgroundColor: colours.primaryTint },
}));
