import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { Column } from './stack';
import { Text } from './text';

export type Labelled = { label: string; optional?: boolean; hint?: string; error?: string };

/** What every field takes to show and change its value. */
export type Bound<Value, Changed = Value> = {
  value: Value;
  onChange: (value: Changed) => void;
  error?: string;
  /** Lets a form move to the field that holds an error. */
  onMount?: (input: unknown) => void;
};

/** A label above, and a hint below that an error replaces. */
export function Field({
  label,
  optional,
  hint,
  error,
  below,
  children,
}: Labelled & { below?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      <Text size="label" weight={600}>
        {label}
        {optional && (
          <Text size="label" colour="secondary">
            {' (optional)'}
          </Text>
        )}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" size="detail" weight={500} colour="redText">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text size="detail" colour="secondary">
            {hint}
          </Text>
        )
      )}
      {below}
    </Column>
  );
}

/** The outlined box of an input. */
export function InputBox({ focused, wrong, ...props }: ViewProps & { focused?: boolean; wrong?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.box, focused && styles.focused, wrong && styles.wrong, focused && wrong && styles.ringed]}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colours.outline,
    borderRadius: CORNERS.input,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.primary, boxShadow: `0 0 0 2px ${colours.primaryFaded}` },
  wrong: { borderColor: colours.red },
  ringed: { boxShadow: `0 0 0 1px ${colours.red}` },
}));
