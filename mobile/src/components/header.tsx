import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_SIZE } from '@/theme/tokens';

import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

/** A page opened by its address has nothing behind it, and goes to `home` instead. */
export function goBack(home: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(home);
}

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

/** The heading of a screen that is opened from another. */
export function InnerHeader({ title, subtitle, closes, onBack = goBack, children }: InnerProps): ReactNode {
  return (
    <Row gap={8} style={styles.header}>
      <IconButton icon={closes ? 'x' : 'chevron-left'} label={closes ? 'Close' : 'Back'} onPress={onBack} />
      <Column grow style={styles.titles}>
        <Text role="heading" size="title" numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text size="label" colour="secondary" numberOfLines={2}>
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
