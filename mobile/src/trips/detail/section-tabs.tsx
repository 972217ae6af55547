import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { themedStyles } from '@/theme/theme';
import { CORNERS, LIST_PADDING, TOUCH_SIZE } from '@/theme/tokens';

const SECTIONS = [
  { label: 'Itinerary', pathname: '/trips/[id]' },
  { label: 'Flights', pathname: '/trips/[id]/flights' },
  { label: 'Photos', pathname: '/trips/[id]/photos' },
  { label: 'Documents', pathname: '/trips/[id]/documents' },
  { label: 'Checklists', pathname: '/trips/[id]/checklists' },
] as const;

/** The open section's place. A dialog over the trip has an address of its own, which changes nothing here. */
function useOpenSection(tripId: string): number {
  const path = usePathname();
  const named = Math.max(
    0,
    SECTIONS.findIndex(({ pathname }) => pathname.replace('[id]', tripId) === path),
  );
  const [open, setOpen] = useState(named);
  if (path.startsWith(`/trips/${tripId}`) && named !== open) setOpen(named);
  return open;
}

export function SectionTabs({ tripId, segmented }: { tripId: string; segmented: boolean }): ReactNode {
  const styles = useStyles();
  const open = useOpenSection(tripId);
  const strip = useRef<ScrollView>(null);
  const late = open > SECTIONS.length / 2;
  // The narrowest phones don't fit all five.
  useEffect(() => (late ? strip.current?.scrollToEnd() : strip.current?.scrollTo({ x: 0 })), [late]);

  const tabs = (
    <Row role="tablist" aria-label="Trip sections" style={segmented ? styles.track : styles.rule}>
      {SECTIONS.map(({ label, pathname }, index) => (
        <Touchable
          key={label}
          role="tab"
          aria-selected={index === open}
          haptic="choice"
          hitSlop={segmented ? 2 : { left: 6, right: 6 }}
          onPress={() => router.replace({ pathname, params: { id: tripId } })}
          style={
            segmented ? [styles.segment, index === open && styles.raised] : [styles.tab, index === open && styles.lined]
          }
        >
          <Text size="label" weight={index === open ? 600 : 500} colour={index === open ? 'text' : 'secondary'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
  if (segmented) return tabs;
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.inset}
    >
      {tabs}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { marginHorizontal: -LIST_PADDING },
  inset: { flexGrow: 1, paddingHorizontal: LIST_PADDING },
  rule: { flexGrow: 1, gap: 14, borderBottomWidth: 1, borderBottomColor: colours.divider },
  tab: {
    minHeight: TOUCH_SIZE,
    marginBottom: -1,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
    outlineOffset: -2,
  },
  lined: { borderBottomColor: colours.primary },
  track: { marginHorizontal: 8, padding: 4, borderRadius: CORNERS.card, backgroundColor: colours.quiet },
  segment: { minHeight: 40, paddingHorizontal: 16, borderRadius: 9, justifyContent: 'center' },
  raised: { backgroundColor: colours.card, boxShadow: colours.cardShadow },
}));
