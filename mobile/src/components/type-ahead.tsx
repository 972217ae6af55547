import { type ReactNode, use, useEffect, useEffectEvent, useId, useState } from 'react';
import { type TextInputKeyPressEvent, View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { Card } from './card';
import { SubmitContext, TextField, type TextFieldProps } from './text-field';
import { Touchable } from './touchable';

// The list outlives the focus by a moment. Closing at once would move whatever is being pressed from under the pointer.
const CLOSE_DELAY_MS = 200;

type Props<T> = TextFieldProps & {
  options: readonly T[];
  renderOption: (option: T) => ReactNode;
  onPick: (option: T) => void;
  /** Shows the options before the field has the focus. */
  offered?: boolean;
  /** For a field where any text will do: Tab then takes an option only once the arrow keys have chosen it. */
  freeText?: boolean;
  /** Called a moment after the focus has left. */
  onLeave?: () => void;
  /** What Escape does, in place of closing the options. */
  onCancel?: () => void;
};

/** A text field with suggestions under it. The arrow keys move through them, and Enter or Tab takes one. */
export function TypeAhead<T>({
  options,
  renderOption,
  onPick,
  offered,
  freeText,
  onChange,
  onBlur,
  onLeave,
  onCancel,
  ...props
}: Props<T>): ReactNode {
  const styles = useStyles();
  const id = useId();
  const submit = use(SubmitContext);
  const [state, setState] = useState<'closed' | 'open' | 'closing'>('closed');
  const [moved, setMoved] = useState<number>();
  const shown = offered || state !== 'closed' ? options : [];
  const active = moved ?? (props.value ? 0 : -1);
  const activeOption: T | undefined = shown[active];

  const leave = useEffectEvent(() => {
    setState('closed');
    onLeave?.();
  });
  useEffect(() => {
    if (state !== 'closing') return undefined;
    const timer = setTimeout(() => leave(), CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state]);

  function pick(option: T): void {
    setState('closed');
    setMoved(undefined);
    onPick(option);
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent;
    if (key === 'Tab' && activeOption !== undefined && (!freeText || moved !== undefined)) pick(activeOption);
    if (key === 'Escape' && process.env.EXPO_OS === 'web' && (onCancel || (!offered && shown.length > 0))) {
      // A dialog closes as this key is let go.
      window.addEventListener('keyup', (released) => released.stopPropagation(), { capture: true, once: true });
      setState('closed');
      onCancel?.();
    }
    if ((key !== 'ArrowDown' && key !== 'ArrowUp') || options.length === 0) return;
    event.preventDefault();
    setState('open');
    setMoved(key === 'ArrowDown' ? (active + 1) % options.length : (active < 1 ? options.length : active) - 1);
  }

  // Only browsers have this role, and only they would take the focus from the field as an option is pressed.
  const listbox: object =
    process.env.EXPO_OS === 'web' ? { role: 'listbox', onMouseDown: (event: Event) => event.preventDefault() } : {};
  return (
    <TextField
      role="combobox"
      aria-expanded={shown.length > 0}
      aria-controls={shown.length > 0 ? id : undefined}
      aria-activedescendant={activeOption === undefined ? undefined : `${id}-${active}`}
      autoCorrect={false}
      spellCheck={false}
      blurOnSubmit={process.env.EXPO_OS !== 'web'}
      {...props}
      onChange={(text) => {
        setState('open');
        setMoved(undefined);
        onChange(text);
      }}
      onFocus={() => setState(props.value ? 'closed' : 'open')}
      onBlur={(event) => {
        setState((now) => (now === 'open' ? 'closing' : now));
        onBlur?.(event);
      }}
      onKeyPress={onKeyPress}
      onSubmitEditing={() => (activeOption === undefined ? submit?.() : pick(activeOption))}
      below={
        shown.length > 0 && (
          <Card>
            <View id={id} {...listbox} aria-label="Suggestions" style={styles.list}>
              {shown.map((option, index) => (
                <Touchable
                  key={index}
                  id={`${id}-${index}`}
                  role="option"
                  aria-selected={index === active}
                  tabIndex={-1}
                  shrink={1}
                  haptic="choice"
                  onPress={() => pick(option)}
                  style={[styles.option, index > 0 && styles.ruled, index === active && styles.active]}
                  activeStyle={styles.active}
                >
                  {renderOption(option)}
                </Touchable>
              ))}
            </View>
          </Card>
        )
      }
    />
  );
}

const useStyles = themedStyles((colours) => ({
  list: { borderRadius: CORNERS.card, overflow: 'hidden' },
  option: {
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colours.divider },
  active: { backgroundColor: colours.primaryTint },
}));
