import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideBrowser } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';

import { Page } from './page';
import { SectionLink } from './section-link';
import { useSections } from './sections';

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const sections = useSections();
  if (useIsWideBrowser()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {sections.map((section) => (
        <SectionLink
          key={section.route}
          section={section}
          current={state.routes[state.index].name === section.route}
          labelSize="tag"
          onPress={() =>
            navigation.navigate(section.route, state.routes.find(({ name }) => name === section.route)?.params)
          }
          style={styles.tab}
        />
      ))}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Page>{children}</Page>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colours.divider, backgroundColor: colours.card },
  tab: { flex: 1, minHeight: 60, gap: 3, alignItems: 'center', justifyContent: 'center', outlineOffset: -2 },
}));
