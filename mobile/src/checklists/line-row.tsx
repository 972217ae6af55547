import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, type View } from 'react-native';

import { Card } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { IconButton } from '@/components/icon-button';
import { showMenu } from '@/components/menu';
import { Column, Row } from '@/components/stack';
import { SwipeRow } from '@/components/swipe-row';
import { Text } from '@/components/text';
import { attempt } from '@/components/toast';
import { Touchable } from '@/components/touchable';
import { TOUCH_SIZE } from '@/theme/tokens';

import { RenameField } from './rename-field';

// On a narrower screen the words need the room, and a long press opens the menu.
const ROOM_FOR_MENU = 360;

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
  const [renaming, setRenaming] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const words = useRef<View>(null);

  function stopRenaming(): void {
    setRenaming(false);
    // The field took a browser's focus with it, unless that has gone on to something else.
    if (process.env.EXPO_OS === 'web')
      setTimeout(() => document.activeElement === document.body && words.current?.focus());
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

  const tick = checked !== undefined && (
    <Checkbox label={text} checked={checked} onChange={(next) => attempt(() => onChange({ checked: next }))} />
  );

  return (
    <Card style={styles.row}>
      <Column grow>
        {renaming ? (
          <Row style={!tick && styles.unticked}>
            {tick}
            <RenameField text={text} onSave={(typed) => onChange({ text: typed })} onClose={stopRenaming} />
          </Row>
        ) : (
          <SwipeRow name={text} onDelete={onDelete}>
            <Row style={!tick && styles.unticked}>
              {tick}
              <Touchable
                ref={words}
                aria-label={`Rename ${text}`}
                shrink={1}
                onPress={() => setRenaming(true)}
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
            </Row>
          </SwipeRow>
        )}
      </Column>
      {width / fontScale >= ROOM_FOR_MENU && (
        <IconButton
          kind="bare"
          icon="more-horizontal"
          colour="secondary"
          label={`Actions for ${text}`}
          onPress={showActions}
          style={styles.more}
        />
      )}
      {handle}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingVertical: 2 },
  unticked: { paddingLeft: 8 },
  words: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 4,
    paddingVertical: 6,
    justifyContent: 'center',
    outlineOffset: -2,
  },
  done: { textDecorationLine: 'line-through' },
  more: { marginRight: -8 },
});
