import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { CORNERS, WIDTHS } from '@/theme/tokens';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  steps?: [icon: IconName, text: string][];
  footnote?: string;
  /** The buttons, the main one first. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, steps, footnote, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.circle}>
        <Icon name={icon} size={28} colour="primary" />
      </View>
      <Column gap={4}>
        <Text role="heading" aria-level={2} size="title">
          {title}
        </Text>
        {Boolean(message) && <Text colour="secondary">{message}</Text>}
      </Column>
      {steps?.map(([stepIcon, text]) => (
        <Row key={text} gap={12} align="flex-start">
          <Icon name={stepIcon} colour="primary" />
          <Text size="label" style={styles.step}>
            {text}
          </Text>
        </Row>
      ))}
      {Boolean(children) && <Column gap={8}>{children}</Column>}
      {Boolean(footnote) && (
        <Text size="detail" colour="secondary">
          {footnote}
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { width: '100%', maxWidth: WIDTHS.list, alignSelf: 'center', padding: 24, gap: 16, borderRadius: CORNERS.lead },
  circle: {
    width: 56,
    height: 56,
    borderRadius: CORNERS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.primaryTint,
  },
  step: { flex: 1 },
}));
