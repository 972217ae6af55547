import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field, InputBox, type Labelled } from './field';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = Labelled & {
  shown: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
};

/** A field whose value is chosen somewhere else: in a menu, a sheet or a system picker. */
export function PickerField({
  shown,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...field
}: Props): ReactNode {
  const clears = Boolean(shown && onClear);
  return (
    <Field {...field}>
      <InputBox wrong={Boolean(field.error)}>
        <Touchable
          aria-label={`${field.label}: ${shown || placeholder}`}
          shrink={1}
          onPress={onPress}
          style={styles.value}
          activeStyle={styles.active}
        >
          <Text colour={shown ? 'text' : 'secondary'} numberOfLines={1} style={styles.text}>
            {shown || placeholder}
          </Text>
          {!clears && <Icon name={icon} colour="secondary" />}
        </Touchable>
        {clears && (
          <IconButton
            kind="bare"
            icon="x"
            colour="secondary"
            label={`Clear ${field.label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14 },
  text: { flex: 1 },
  active: { opacity: 0.7 },
});
