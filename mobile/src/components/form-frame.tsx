import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideBrowser } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';
import { CORNERS, WIDTHS } from '@/theme/tokens';

import { Backdrop } from './backdrop';
import { Button } from './button';
import { InnerHeader } from './header';
import { goBack } from './navigation';
import { Notice } from './notice';
import { Overlay } from './overlay';
import { Scroller } from './scroller';
import { Column, Row } from './stack';

export type FormFrameProps = {
  title: string;
  subtitle?: ReactNode;
  /** Round buttons for the header. */
  actions?: ReactNode;
  saveLabel: string;
  saving?: boolean;
  disabled?: boolean;
  onSave: () => void;
  /** Shown above the main button. */
  error?: string;
  remove?: { label: string; onPress: () => unknown };
  children: ReactNode;
};

/** What a form sits in: a whole screen on phones, and a dialog in a wide browser. Its route's name must end in `edit` or `add`. */
export function FormFrame({
  title,
  subtitle,
  actions,
  saveLabel,
  saving,
  disabled,
  onSave,
  error,
  remove,
  children,
}: FormFrameProps): ReactNode {
  const styles = useStyles();
  const dialog = useIsWideBrowser();
  const focused = useIsFocused();
  const { top, bottom } = useSafeAreaInsets();
  const column = dialog ? styles.padded : [styles.padded, styles.narrow];
  const removal = remove && <Button kind="dangerText" icon="trash-2" compact={dialog} {...remove} />;

  const form = (
    <View style={dialog ? styles.dialog : [styles.screen, { paddingTop: top }]}>
      <View style={[column, styles.header]}>
        <InnerHeader closes title={title} subtitle={subtitle}>
          {actions}
        </InnerHeader>
      </View>
      <Scroller contentContainerStyle={[column, styles.fields]}>
        {children}
        {!dialog && removal}
      </Scroller>
      <View style={[styles.footer, { paddingBottom: Math.max(bottom, 12) }]}>
        <Column gap={12} style={column}>
          {error !== undefined && <Notice message={error} />}
          <Row gap={8}>
            {dialog && (
              <Column grow align="flex-start">
                {removal}
              </Column>
            )}
            {dialog && <Button kind="text" compact label="Cancel" onPress={goBack} />}
            <Button
              compact={dialog}
              label={saveLabel}
              busy={saving}
              disabled={disabled}
              onPress={onSave}
              style={dialog ? styles.save : styles.fill}
            />
          </Row>
        </Column>
      </View>
    </View>
  );
  if (!dialog) return form;
  // A dialog would cover a screen that was opened on top of it.
  if (!focused) return null;
  return (
    <Overlay label={title} onClose={goBack}>
      <View style={styles.centre}>
        {form}
        <Backdrop colour="dialogBackdrop" onPress={() => goBack()} />
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  centre: { flex: 1, padding: 24, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 760,
    maxHeight: '100%',
    borderRadius: CORNERS.dialog,
    overflow: 'hidden',
    backgroundColor: colours.page,
    boxShadow: colours.dialogShadow,
  },
  padded: { width: '100%', paddingHorizontal: 24 },
  narrow: { maxWidth: WIDTHS.form + 48, alignSelf: 'center' },
  header: { minHeight: 72, paddingTop: 16, paddingBottom: 8 },
  fields: { gap: 20, paddingTop: 8, paddingBottom: 24 },
  footer: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colours.divider, backgroundColor: colours.card },
  save: { minWidth: 128 },
  fill: { flex: 1 },
}));
