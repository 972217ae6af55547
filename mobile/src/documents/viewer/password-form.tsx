import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Column } from '@/components/stack';
import { TextField } from '@/components/text-field';

type Props = { wasWrong: boolean; onEnter: (password: string) => void };

/** Asks for a PDF's own password, which is used once and kept nowhere. */
export function PasswordForm({ wasWrong, onEnter }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const enter = (): void => onEnter(typed);
  return (
    <Column gap={12} style={styles.form}>
      <TextField
        label="The PDF’s password"
        hint="Its sender set it. It isn’t saved."
        error={wasWrong && typed === '' ? 'That didn’t open it. Try again.' : undefined}
        value={typed}
        onChange={setTyped}
        secureTextEntry
        autoCapitalize="none"
        autoFocus={wasWrong}
        returnKeyType="go"
        onSubmitEditing={enter}
      />
      <Button label="Open PDF" onPress={enter} />
    </Column>
  );
}

const styles = StyleSheet.create({ form: { alignSelf: 'stretch' } });
