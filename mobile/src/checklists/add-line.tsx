import { readLines, type Starter } from '@godwit/core/checklists';
import { type ReactNode, useState } from 'react';

import { messageOf } from '@/api/errors';
import { ActionBar } from '@/components/action-bar';
import { IconButton } from '@/components/icon-button';
import { useLeaveGuard } from '@/components/leave-guard';
import { TextField } from '@/components/text-field';
import { showToast } from '@/components/toast';

import { chooseCategory } from './choose-category';

const HEIGHT = { least: 49, most: 140 };

type Props = {
  lines: Starter['items'];
  onAdd: (lines: Starter['items']) => Promise<void>;
  /** Once the list is deleted, there is nothing to keep typed text for. */
  deleted: boolean;
};

/** The field at the foot of a list. It stays ready for the next item, and pasted lines become an item each. */
export function AddLine({ lines, onAdd, deleted }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  useLeaveGuard(typed.trim() !== '' && !deleted);
  const [height, setHeight] = useState(HEIGHT.least);

  function add(text: string): void {
    setTyped('');
    setError(undefined);
    setHeight(HEIGHT.least);
    onAdd(readLines(text).map((line) => ({ text: line, category }))).then(
      () => category && text.trim() && showToast(`Added to ${category}`),
      (failure: unknown) => {
        setTyped((since) => text + since);
        setError(messageOf(failure));
      },
    );
  }

  return (
    <ActionBar>
      <TextField
        label={category ? `Add to ${category}` : 'Add an item'}
        example="Passport"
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
        onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height)}
        style={{ minHeight: HEIGHT.least, maxHeight: HEIGHT.most, height: typed ? height : HEIGHT.least }}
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
