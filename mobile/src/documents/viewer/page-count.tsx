import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glass } from '@/components/glass';
import { Text } from '@/components/text';
import { CORNERS } from '@/theme/tokens';

/** Floats over a PDF of several pages. A preview has no `page`. */
export function PageCount({ page, pages }: { page?: number; pages: number }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  if (pages < 2) return null;
  return (
    <Glass style={[styles.pill, page !== undefined && { marginBottom: bottom + 10 }]}>
      <Text size="detail" weight={600}>
        {page === undefined ? `${pages} pages` : `Page ${page} of ${pages}`}
      </Text>
    </Glass>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    left: 18,
    bottom: 12,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: CORNERS.pill,
  },
});
