import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { themedStyles, useColours } from '@/theme/theme';
import { CORNERS, TYPE } from '@/theme/tokens';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './stack';

type Props = {
  label: string;
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  onClose: () => void;
};

/** The box that a header's search button opens. */
export function SearchBox({ label, placeholder, value, onChange, onClose }: Props): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  return (
    <Row gap={8} style={styles.box}>
      <Icon name="search" size={18} colour="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoFocus={value === ''}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
        placeholder={placeholder}
        placeholderTextColor={colours.secondary}
        style={styles.input}
      />
      <IconButton kind="bare" icon="x" label="Close search" onPress={onClose} />
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  box: { paddingLeft: 14, borderRadius: CORNERS.pill, backgroundColor: colours.quiet },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: TYPE.body.fontSize,
    fontFamily: TYPE.body.fontFamily,
    color: colours.text,
  },
}));
