import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from './chips';
import { type Bound, Field, type Labelled } from './field';
import { Row } from './stack';

const MOST_ON_ONE_LINE = 4;

type Props<T extends string> = Labelled &
  Bound<T | '' | null | undefined, T> & {
    options: Record<T, string>;
    /** Called when the chosen chip is pressed again. Without it, one choice always stands. */
    onClear?: () => void;
  };

export function ChoiceField<T extends string>({ options, value, onChange, onClear, ...field }: Props<T>): ReactNode {
  const values = Object.keys(options) as T[];
  const oneLine = values.length <= MOST_ON_ONE_LINE;
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} gap={oneLine ? 6 : 8} wrap>
        {values.map((option) => (
          <Chip
            key={option}
            label={options[option]}
            selected={option === value}
            style={oneLine && styles.sharing}
            onPress={() => (option === value ? onClear?.() : onChange(option))}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ sharing: { flexGrow: 1, paddingHorizontal: 4, justifyContent: 'center' } });
