import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/text';
import { attempt } from '@/components/toast';
import { themedStyles } from '@/theme/theme';
import { TYPE } from '@/theme/tokens';

type Props = { text: string; onSave: (text: string) => Promise<void>; onClose: () => void };

/** Edits a line in place. It saves on Enter, when the focus leaves, and when its screen is closed. */
export function RenameField({ text, onSave, onClose }: Props): ReactNode {
  const styles = useStyles();
  const [typed, setTyped] = useState(text);
  // A browser would start at the beginning of the text.
  const [caret] = useState(process.env.EXPO_OS === 'web' ? { start: text.length } : undefined);
  // One try for each text, which Enter, the blur that follows it and leaving the screen all share.
  const saving = useRef<Promise<unknown>>(undefined);
  const save = (): Promise<unknown> =>
    (saving.current ??= typed.trim() && typed !== text ? onSave(typed) : Promise.resolve());

  // A name that is refused stays in the field.
  const finish = (): Promise<void> => attempt(() => save().then(onClose));
  const saveOnLeaving = useEffectEvent(() => void attempt(save));
  useEffect(() => () => saveOnLeaving(), []);

  return (
    <View style={styles.box}>
      {/* Gives the field its height, since a browser's doesn't grow with its text. */}
      <Text aria-hidden style={[styles.padded, styles.unseen]}>
        {typed}{' '}
      </Text>
      <TextInput
        aria-label="Item"
        autoFocus
        multiline
        blurOnSubmit
        scrollEnabled={false}
        returnKeyType="done"
        value={typed}
        selection={caret}
        onChangeText={(next) => {
          saving.current = undefined;
          setTyped(next.replace(/\s*\n\s*/g, ' '));
        }}
        onSubmitEditing={finish}
        onBlur={finish}
        onKeyPress={({ nativeEvent }) => {
          if (nativeEvent.key !== 'Escape') return;
          saving.current = Promise.resolve();
          onClose();
        }}
        style={[StyleSheet.absoluteFill, styles.padded, styles.input]}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: { flex: 1, minWidth: 0, borderRadius: 8, backgroundColor: colours.primaryTint },
  padded: { paddingHorizontal: 4, paddingTop: 10.5, paddingBottom: 10.5 },
  unseen: { opacity: 0 },
  input: { ...TYPE.body, color: colours.text, fontVariant: ['tabular-nums'], overflow: 'hidden' },
}));
