import type { ReactNode } from 'react';

import { Chip } from './chips';
import { type Bound, Field, type Labelled } from './field';
import { Row } from './stack';

type Props<T extends string> = Labelled &
  Bound<T | '' | null | undefined, T> & {
    options: Record<T, string>;
    /** Called when the chosen chip is pressed again. Without it, one choice always stands. */
    onClear?: () => void;
  };

export function ChoiceField<T extends string>({ options, value, onChange, onClear, ...field }: Props<T>): ReactNode {
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} gap={8} wrap>
        {(Object.keys(options) as T[]).map((option) => (
          <Chip
            key={option}
            label={options[option]}
            selected={option === value}
            onPress={() => (option === value ? onClear?.() : onChange(option))}
          />
        ))}
      </Row>
    </Field>
  );
}
