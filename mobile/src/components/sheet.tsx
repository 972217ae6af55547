// The one sheet that rises over the app. Opening another replaces its content, so a menu can turn into a question.
import { Fragment, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useIsAtLeast } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { Appear } from './appear';
import { Backdrop } from './backdrop';
import { useBrowserBack } from './browser-back';
import { Button } from './button';
import { Overlay } from './overlay';
import { Column } from './stack';
import { Text } from './text';

export type Sheet = {
  title: string;
  detail?: string;
  content: ReactNode;
  /** The label of the separate button that closes it. Null when the content has its own. */
  closeLabel?: string | null;
  onClose?: () => void;
};

const useOpenSheet = create<{ sheet?: Sheet; count: number; holdsText?: boolean }>(() => ({ count: 0 }));

function replaceSheet(next: Sheet | undefined): void {
  const { sheet, count } = useOpenSheet.getState();
  useOpenSheet.setState({ sheet: next, count: count + 1, holdsText: false });
  sheet?.onClose?.();
}

export function showSheet(sheet: Sheet): void {
  if (process.env.EXPO_OS !== 'web') Keyboard.dismiss();
  replaceSheet(sheet);
}

export function closeSheet(): void {
  replaceSheet(undefined);
}

/** While a sheet holds typed text, a tap beside it and the browser's Back leave it open. Its own buttons still close it. */
export function useHoldsText(holdsText: boolean): void {
  useEffect(() => useOpenSheet.setState({ holdsText }), [holdsText]);
}

function closeUnlessHoldingText(): void {
  if (!useOpenSheet.getState().holdsText) closeSheet();
}

export function SheetHost(): ReactNode {
  const styles = useStyles();
  const { sheet, count } = useOpenSheet();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useIsAtLeast('tablet');
  useEffect(() => closeSheet, []);
  useBrowserBack(sheet !== undefined, closeUnlessHoldingText);
  if (!sheet) return null;

  const { title, detail, content, closeLabel = 'Cancel' } = sheet;
  return (
    <Overlay label={title} onClose={closeSheet}>
      <View
        style={[styles.place, wide && styles.centred, { paddingTop: top + 24, paddingBottom: Math.max(bottom, 12) }]}
      >
        <Appear rise={wide ? 12 : 80} duration={240} style={styles.panels}>
          <View style={styles.panel}>
            <Column gap={2} style={styles.heading}>
              <Text role="heading" aria-level={2} size="title" numberOfLines={3}>
                {title}
              </Text>
              {Boolean(detail) && (
                <Text size="label" colour="secondary">
                  {detail}
                </Text>
              )}
            </Column>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Fragment key={count}>{content}</Fragment>
            </ScrollView>
          </View>
          {closeLabel !== null && <Button kind="text" label={closeLabel} onPress={closeSheet} style={styles.close} />}
        </Appear>
        <Backdrop colour="sheetBackdrop" onPress={closeUnlessHoldingText} />
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  place: { flex: 1, zIndex: 0, justifyContent: 'flex-end', alignItems: 'center', paddingHorizontal: 12 },
  centred: { justifyContent: 'center' },
  panels: { width: '100%', maxWidth: 520, maxHeight: 720, flexShrink: 1, gap: 8 },
  panel: {
    flexShrink: 1,
    borderRadius: CORNERS.sheet,
    backgroundColor: colours.card,
    boxShadow: colours.dialogShadow,
    overflow: 'hidden',
  },
  heading: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 8 },
  content: { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 20, gap: 16 },
  close: { minHeight: 54, borderRadius: CORNERS.lead, backgroundColor: colours.card },
}));
