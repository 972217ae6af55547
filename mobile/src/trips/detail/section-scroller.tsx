import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { columnStyle } from '@/components/screen';
import { Scroller } from '@/components/scroller';
import { LIST_FOOT } from '@/theme/tokens';

export function SectionScroller({ children }: { children: ReactNode }): ReactNode {
  return <Scroller contentContainerStyle={styles.content}>{children}</Scroller>;
}

const styles = StyleSheet.create({
  content: { ...columnStyle('content'), gap: 16, paddingTop: 16, paddingBottom: LIST_FOOT },
});
