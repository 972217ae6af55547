import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';

import { IconButton } from './icon-button';
import type { SwipeRowProps } from './swipe-row.types';

/** A row that shows its action under a mouse or the keyboard's focus. A finger gets it by a long press on the row. */
export function SwipeRow({ name, onDelete, onMore, children }: SwipeRowProps): ReactNode {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  return (
    <div
      style={{ display: 'grid', position: 'relative', gridTemplateColumns: 'minmax(0, 1fr) auto' }}
      onPointerEnter={({ pointerType }) => setHovered(pointerType === 'mouse')}
      onPointerLeave={() => setHovered(false)}
      onFocus={({ target }) => setFocused(target.matches(':focus-visible'))}
      onBlur={({ currentTarget, relatedTarget }) => setFocused(currentTarget.contains(relatedTarget))}
    >
      {children}
      {(hovered || focused) && (
        <View style={onMore ? styles.beside : styles.over}>
          {onMore ? (
            <IconButton
              icon="more-horizontal"
              label={`Actions for ${name}`}
              onPress={onMore}
              style={styles.button}
              activeStyle={styles.active}
            />
          ) : (
            <IconButton
              icon="trash-2"
              colour="redText"
              label={`Delete ${name}`}
              onPress={onDelete}
              style={styles.button}
              activeStyle={styles.active}
            />
          )}
        </View>
      )}
    </div>
  );
}

const useStyles = themedStyles((colours) => ({
  // A row with a menu has figures at its end, which move aside. Wrapping text would jump, so the bin lies over it.
  beside: { paddingRight: 10, justifyContent: 'center', backgroundColor: colours.quiet },
  over: { position: 'absolute', top: 0, right: 10, height: '100%', maxHeight: 84, justifyContent: 'center' },
  button: { width: 34, height: 34, backgroundColor: colours.card, boxShadow: colours.floatShadow },
  active: { backgroundColor: colours.primaryTint },
}));
