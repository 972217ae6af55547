import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';

import { Card } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { IconButton } from '@/components/icon-button';
import { showMenu } from '@/components/menu';
import { Column, Row } from '@/components/stack';
import { SwipeRow } from '@/components/swipe-row';
import { Text } from '@/components/text';
import { attempt } from '@/components/toast';
import { Touchable } from '@/components/touchable';
import { themedStyles } from '@/theme/theme';
import { TOUCH_SIZE, TYPE } from '@/theme/tokens';

/** An item of a checklist, or a line of a template, which can't be ticked. */
export type Line = {
  id: string;
  text: string;
  category: string | null;
  checked?: boolean;
  updatedBy?: 'owner' | 'web';
};
export type LineChange = Partial<Pick<Line, 'text' | 'category' | 'checked'>>;

type Props = {
  line: Line;
  handle: ReactNode;
  onChange: (change: LineChange) => Promise<void>;
  onCategorise: () => void;
  onDelete: () => void;
};

export function LineRow({
  line: { text, checked, updatedBy },
  handle,
  onChange,
  onCategorise,
  onDelete,
}: Props): ReactNode {
  const styles = useStyles();
  const [typed, setTyped] = useState<string>();

  // A name that is refused stays in the field.
  async function finishRenaming(): Promise<void> {
    if (typed?.trim() && typed !== text) await onChange({ text: typed });
    setTyped(undefined);
  }

  function showActions(): void {
    showMenu({
      title: text,
      actions: [
        { label: 'Change category', icon: 'tag', onPress: onCategorise },
        { label: 'Delete item', icon: 'trash-2', danger: true, onPress: onDelete },
      ],
    });
  }

  return (
    <Card style={styles.row}>
      <Column grow>
        <SwipeRow name={text} onDelete={onDelete}>
          <Row style={checked === undefined && styles.unticked}>
            {checked !== undefined && (
              <Checkbox
                label={text}
                checked={checked}
                onChange={(next) => attempt(() => onChange({ checked: next }))}
              />
            )}
            {typed === undefined ? (
              <Touchable
                aria-label={`Rename ${text}`}
                shrink={1}
                onPress={() => setTyped(text)}
                onLongPress={showActions}
                style={styles.words}
              >
                <Text colour={checked ? 'secondary' : 'text'} style={checked && styles.done}>
                  {text}
                </Text>
                {updatedBy === 'web' && (
                  <Text size="tag" weight={500} colour="primary">
                    Changed on the web
                  </Text>
                )}
              </Touchable>
            ) : (
              <TextInput
                aria-label="Item"
                autoFocus
                returnKeyType="done"
                value={typed}
                onChangeText={setTyped}
                onBlur={() => attempt(finishRenaming)}
                onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && setTyped(undefined)}
                style={[styles.words, styles.input]}
              />
            )}
          </Row>
        </SwipeRow>
      </Column>
      <IconButton
        kind="bare"
        icon="more-horizontal"
        colour="secondary"
        label={`Actions for ${text}`}
        onPress={showActions}
        style={styles.more}
      />
      {handle}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingVertical: 2 },
  unticked: { paddingLeft: 8 },
  words: { flex: 1, minWidth: 0, minHeight: TOUCH_SIZE, padding: 4, justifyContent: 'center', outlineOffset: -2 },
  input: {
    fontSize: TYPE.body.fontSize,
    fontFamily: TYPE.body.fontFamily,
    color: colours.text,
    borderRadius: 8,
    backgroundColor: colours.primaryTint,
  },
  done: { textDecorationLine: 'line-through' },
  more: { marginRight: -8 },
}));
