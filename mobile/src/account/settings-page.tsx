import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { InnerHeader, PageHeader } from '@/components/header';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsAtLeast } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';
import { CORNERS, TOUCH_SIZE, WIDTHS } from '@/theme/tokens';

const PAGES = { '/more': 'General', '/account': 'Account', '/about': 'About' } as const;

type Path = keyof typeof PAGES;

function move(from: Path, to: Path): void {
  if (to === from) return;
  if (to === '/more') router.dismissTo(to);
  else if (from === '/more') router.push(to);
  else router.replace(to);
}

/** More, and the pages under it. A wide screen shows an index of them at the side. */
export function SettingsPage({ path, children }: { path: Path; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const more = <PageHeader title="More" />;
  if (!useIsAtLeast('desktop')) {
    const header = path === '/more' ? more : <InnerHeader title={PAGES[path]} onBack={() => goBack('/more')} />;
    return <Screen header={header}>{children}</Screen>;
  }
  return (
    <Screen width="page" header={more}>
      <Row gap={32} align="flex-start">
        <Column role="navigation" aria-label="More" gap={4} style={styles.index}>
          {(Object.keys(PAGES) as Path[]).map((page) => (
            <Touchable
              key={page}
              aria-current={page === path ? 'page' : undefined}
              style={[styles.entry, page === path && styles.current]}
              activeStyle={page !== path && styles.active}
              onPress={() => move(path, page)}
            >
              <Text size="label" weight={600} colour={page === path ? 'primaryDeep' : 'secondary'}>
                {PAGES[page]}
              </Text>
            </Touchable>
          ))}
        </Column>
        <Column grow gap={24} style={styles.content}>
          {children}
        </Column>
      </Row>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  index: { width: 200 },
  entry: { minHeight: TOUCH_SIZE, paddingHorizontal: 14, justifyContent: 'center', borderRadius: CORNERS.input },
  current: { backgroundColor: colours.primaryTint },
  active: { backgroundColor: colours.quiet },
  content: { maxWidth: WIDTHS.content },
}));
