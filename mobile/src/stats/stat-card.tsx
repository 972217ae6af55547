import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Card } from '@/components/card';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';

export const CARD_GAP = 12;
export const CARD_PADDING = 16;

/** Cards share a line of the page for as long as each can have this width. */
export function tileStyle(width: number): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: width };
}

type Props = { title: string; /** What the numbers count. */ caption?: string; style?: ViewStyle; children: ReactNode };

/** Its content runs to the edges, so that a pressed row can too. */
export function StatCard({ title, caption, style, children }: Props): ReactNode {
  return (
    <Card role="region" aria-label={title} style={[styles.card, style]}>
      <Row gap={8} style={styles.heading}>
        <Text role="heading" aria-level={2} weight={600} style={styles.title}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text size="detail" colour="secondary">
            {caption}
          </Text>
        )}
      </Row>
      {children}
    </Card>
  );
}

export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text size="detail" colour="secondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 8, gap: 6 },
  heading: { paddingHorizontal: CARD_PADDING },
  title: { flex: 1 },
  footnote: { paddingHorizontal: CARD_PADDING, paddingBottom: 6 },
});
