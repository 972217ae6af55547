import { readLines, type Starter } from '@godwit/core/checklists';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { messageOf } from '@/api/errors';
import { ActionBar } from '@/components/action-bar';
import { IconButton } from '@/components/icon-button';
import { useLeaveGuard } from '@/components/leave-guard';
import { TextField } from '@/components/text-field';

import { chooseCategory } from './choose-category';

type Props = { lines: Starter['items']; onAdd: (lines: Starter['items']) => Promise<void> };

/** The field at the foot of a list. It stays ready for the next item, and pasted lines become an item each. */
export function AddLine({ lines, onAdd }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  useLeaveGuard(typed.trim() !== '');

  function add(text: string): void {
    setTyped('');
    setError(undefined);
    onAdd(readLines(text).map((line) => ({ text: line, category }))).catch((failure: unknown) => {
      setTyped((since) => text + since);
      setError(messageOf(failure));
    });
  }

  return (
    <ActionBar>
      <TextField
        label={category ? `Add to ${category}` : 'Add an item'}
        placeholder="Passport"
        // A one-line field would drop the line breaks from pasted text.
        multiline
        submitBehavior="submit"
        value={typed}
        error={error}
        onChange={(text) => (text.includes('\n') && !typed.includes('\n') ? add(text) : setTyped(text))}
        onSubmitEditing={() => add(typed)}
        onKeyPress={(event) => {
          const { key, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
          if (process.env.EXPO_OS !== 'web' || key !== 'Enter' || isComposing) return;
          event.preventDefault();
          add(typed);
        }}
        style={styles.input}
        trailing={
          <>
            <IconButton
              kind="bare"
              icon="tag"
              colour={category ? 'primary' : 'secondary'}
              label="Choose a category"
              onPress={() => chooseCategory(lines, category, setCategory)}
            />
            <IconButton
              kind="bare"
              icon="plus-circle"
              colour="primary"
              label="Add item"
              disabled={!typed.trim()}
              onPress={() => add(typed)}
            />
          </>
        }
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 49, height: 49 } });
