import { type Href, router, useGlobalSearchParams, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Logo } from '@/components/logo';
import { openTab } from '@/components/navigation';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useProfile } from '@/data/records';
import { addFlight } from '@/flights/actions';
import { useIsAtLeast } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';
import { CORNERS, TOUCH_SIZE } from '@/theme/tokens';

import { isFormRoute } from './form-routes';
import { SectionLink } from './section-link';
import { useSections } from './sections';

const INSIDE_A_TRIP = /^\/trips\/[\da-f-]{36}/;

/** The section that a screen outside the tabs counts under when it is opened by its address. */
function homeOf(path: string): string {
  if (/^\/(flights|routes)/.test(path)) return 'timeline';
  return /^\/(stops|attractions|photos)/.test(path) ? 'trips' : 'more';
}

/** A wide browser's navigation: a sidebar, or an icon rail where the page needs the room. */
export function Sidebar(): ReactNode {
  const styles = useStyles();
  const path = usePathname();
  const sections = useSections();
  const { displayName, email } = useProfile();
  // A dialog leaves the page behind it as it was.
  const [page, setPage] = useState(path);
  if (page !== path && !isFormRoute({ name: path })) setPage(path);
  const full = useIsAtLeast('desktop') && !INSIDE_A_TRIP.test(page);

  // A screen that belongs to no section, such as a flight, keeps lit the one that it was opened from.
  const here = sections.find(({ href }) => href === `/${path.split('/')[1]}`)?.route;
  const [current, setCurrent] = useState(here ?? homeOf(path));
  if (here && here !== current) setCurrent(here);
  // Each section keeps its filter, as it does behind the tab bar.
  const params = useGlobalSearchParams();
  const filters = useRef<Record<string, typeof params>>({});
  useEffect(() => void (filters.current[path] = params), [path, params]);

  return (
    <Column role="navigation" gap={16} style={[styles.side, full ? styles.full : styles.rail]}>
      <Row gap={10} style={styles.brand}>
        <Logo size={32} />
        {full && <Text size="title">Godwit</Text>}
      </Row>
      {full ? (
        <Button compact icon="plus" label="Add flight" onPress={addFlight} style={styles.add} />
      ) : (
        <IconButton kind="filled" icon="plus" label="Add flight" onPress={addFlight} />
      )}
      <Column gap={4} role="tablist" aria-orientation="vertical" style={styles.sections}>
        {sections.map((section) => (
          <SectionLink
            key={section.route}
            section={section}
            current={section.route === current}
            labelSize={full ? 'body' : undefined}
            onPress={() => openTab({ pathname: section.href, params: filters.current[section.href] } as Href)}
            style={[styles.item, section.route === current && styles.current]}
            activeStyle={section.route !== current && styles.hovered}
          />
        ))}
      </Column>
      <Touchable
        aria-label="Your account"
        onPress={() => router.navigate('/account')}
        style={[styles.item, styles.account]}
        activeStyle={styles.hovered}
      >
        <View style={styles.initial}>
          <Text size="label" weight={600} colour="primaryDeep">
            {[...(displayName ?? email)][0].toUpperCase()}
          </Text>
        </View>
        {full && (
          <Column grow>
            {displayName !== null && (
              <Text size="label" weight={600} numberOfLines={1}>
                {displayName}
              </Text>
            )}
            <Text size="detail" colour="secondary" numberOfLines={1}>
              {email}
            </Text>
          </Column>
        )}
      </Touchable>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  sections: { flexGrow: 1 },
  side: {
    overflowY: 'auto',
    paddingTop: 20,
    paddingBottom: 16,
    borderRightWidth: 1,
    borderRightColor: colours.divider,
    backgroundColor: colours.card,
  },
  full: { width: 248, paddingHorizontal: 16 },
  rail: { width: 72, paddingLeft: 14, paddingRight: 13 },
  brand: { minHeight: 40, paddingHorizontal: 6 },
  add: { minHeight: TOUCH_SIZE },
  item: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: CORNERS.input,
  },
  current: { backgroundColor: colours.primaryTint },
  hovered: { backgroundColor: colours.quiet },
  account: { paddingHorizontal: 4, paddingVertical: 4, gap: 10 },
  initial: {
    width: 36,
    height: 36,
    borderRadius: CORNERS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.primaryTint,
  },
}));
