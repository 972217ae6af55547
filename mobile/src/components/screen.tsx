import type { ReactNode } from 'react';
import { RefreshControl, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsAtLeast } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';
import { LIST_FOOT, LIST_PADDING, WIDTHS } from '@/theme/tokens';

import { Scroller } from './scroller';

export type Width = keyof typeof WIDTHS;
export type Refresh = { refreshing: boolean; onRefresh: () => void };

/** The centred, padded column of a screen. In a virtualised list, give it to each row. */
export function columnStyle(width: Width = 'list'): ViewStyle {
  return {
    width: '100%',
    maxWidth: WIDTHS[width] + 2 * LIST_PADDING,
    alignSelf: 'center',
    paddingHorizontal: LIST_PADDING,
  };
}

type Props = {
  /** Stays in place above the content. */
  header?: ReactNode;
  width?: Width;
  /** Set it false when the content is a list that scrolls by itself. */
  scroll?: boolean;
  refresh?: Refresh;
  contentStyle?: StyleProp<ViewStyle>;
  /** Stays in place below or over the content, such as a floating button. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({ header, width, scroll = true, refresh, contentStyle, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const wide = useIsAtLeast('tablet');
  return (
    <View style={[styles.screen, { paddingTop: top + (wide ? 32 : 16), paddingLeft: left, paddingRight: right }]}>
      {Boolean(header) && <View style={[columnStyle(width), styles.header]}>{header}</View>}
      {scroll ? (
        <Scroller
          refreshControl={refresh && <RefreshControl {...refresh} />}
          contentContainerStyle={[columnStyle(width), styles.content, contentStyle]}
        >
          {children}
        </Scroller>
      ) : (
        children
      )}
      {footer}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  header: { gap: 8, paddingBottom: 8 },
  content: { gap: 24, paddingTop: 8, paddingBottom: LIST_FOOT },
}));
