import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { TOUCH_SIZE } from '@/theme/tokens';

import { IconButton } from './icon-button';
import { goBack } from './navigation';
import { Column, Row } from './stack';
import { Text } from './text';

type Props = { title: string; /** Round actions, shown at the right. */ children?: ReactNode };

/** The heading of a tab. */
export function PageHeader({ title, children }: Props): ReactNode {
  return (
    <Row gap={8} style={styles.header}>
      <Text role="heading" size="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

type InnerProps = Props & {
  subtitle?: ReactNode;
  /** Shows a cross, as on forms. */ closes?: boolean;
  onBack?: () => void;
};

// Rough widths: a letter of a title, a round button with its gap, and the page's margins.
const WIDTHS = { letter: 11, button: TOUCH_SIZE + 8, margins: 44 };

/** The heading of a screen that is opened from another. */
export function InnerHeader({ title, subtitle, closes, onBack = goBack, children }: InnerProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const room = width - WIDTHS.margins - WIDTHS.button * (1 + Children.toArray(children).length);
  const fits = title.length * WIDTHS.letter * fontScale <= room;
  return (
    <Row gap={8} style={styles.header}>
      <IconButton icon={closes ? 'x' : 'chevron-left'} label={closes ? 'Close' : 'Back'} onPress={onBack} />
      <Column grow style={styles.titles}>
        <Text role="heading" size={fits ? 'title' : 'body'} weight={600} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text size={fits ? 'label' : 'detail'} colour="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: TOUCH_SIZE }, title: { flex: 1 }, titles: { paddingLeft: 4 } });
