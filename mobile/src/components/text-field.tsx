import { createContext, type ReactNode, use, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { themedStyles, useColours } from '@/theme/theme';
import { TYPE } from '@/theme/tokens';

import { type Bound, Field, InputBox, type Labelled } from './field';

/** What Enter does in a one-line field of a browser form. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

export type TextFieldProps = Labelled &
  Bound<string | null | undefined, string> &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    /** Shown while the field is empty, and marked so that it isn't taken for a value. */
    example?: string;
    /** A button inside the box, at its right. */
    trailing?: ReactNode;
    /** Shown last, so that a hint or an error stays beside the box. */
    below?: ReactNode;
  };

export function TextField({
  label,
  optional,
  hint,
  error,
  value,
  onChange,
  onMount,
  example,
  trailing,
  below,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const submit = use(SubmitContext);
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} optional={optional} hint={hint} error={error} below={below}>
      <InputBox focused={focused} wrong={Boolean(error)}>
        <TextInput
          ref={onMount}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          placeholder={example && `e.g. ${example}`}
          placeholderTextColor={colours.secondary}
          autoComplete="off"
          onSubmitEditing={props.multiline ? undefined : submit}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.lines, style]}
          {...props}
        />
        {trailing}
      </InputBox>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    fontSize: TYPE.body.fontSize,
    fontFamily: TYPE.body.fontFamily,
    color: colours.text,
  },
  lines: { minHeight: 104, paddingVertical: 12, lineHeight: TYPE.body.lineHeight, textAlignVertical: 'top' },
}));
