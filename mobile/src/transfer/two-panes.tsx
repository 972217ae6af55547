import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/screen';
import { Column, Row } from '@/components/stack';
import { useIsAtLeast } from '@/theme/layout';

type Props = { header: ReactNode; footer?: ReactNode; aside: ReactNode; children: ReactNode };

/** A screen whose `aside` follows its content, or stands beside it in a wide window. */
export function TwoPanes({ header, footer, aside, children }: Props): ReactNode {
  const wide = useIsAtLeast('split');
  return (
    <Screen header={header} footer={footer} width={wide ? 'page' : 'list'} contentStyle={styles.content}>
      <Row gap={24} align={wide ? 'flex-start' : 'stretch'} style={!wide && styles.stacked}>
        <Column gap={24} grow={wide}>
          {children}
        </Column>
        <Column gap={24} grow={wide}>
          {aside}
        </Column>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 24 }, stacked: { flexDirection: 'column' } });
