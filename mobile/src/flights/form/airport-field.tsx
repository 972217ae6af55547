import { airportById } from '@godwit/core/reference';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { type Bound, Field } from '@/components/field';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { AirportName } from './airport-option';
import { type AirportChoices, AirportSearch } from './airport-search';

type Props = Bound<number | null> & AirportChoices & { label: string };

/** A chosen airport is a card, which opens the search again. The airport stays until something else is typed. */
export function AirportField({ label, value, onChange, error, onMount, autoFocus, ...choices }: Props): ReactNode {
  const styles = useStyles();
  // While searching: the airport that was there before, and the value that the typing has given since.
  const [search, setSearch] = useState<{ before: number | null; now: number | null }>();
  const card = useRef<View>(null);
  const refocus = useRef(false);
  const searching = value === null || value === search?.now;

  // The text box has gone, so the card takes the focus and Tab carries on from here.
  useEffect(() => {
    if (searching) return;
    if (refocus.current && process.env.EXPO_OS === 'web') card.current?.focus();
    refocus.current = false;
  }, [searching]);

  function choose(id: number): void {
    refocus.current = true;
    setSearch(undefined);
    onChange(id);
  }

  if (!searching) {
    const airport = airportById(value);
    return (
      <Field label={label} error={error}>
        <Touchable
          ref={(view) => {
            card.current = view;
            onMount?.(view);
          }}
          aria-label={`${label}: ${airport.code}, ${airport.name}. Change`}
          shrink={0.98}
          style={[styles.chosen, error !== undefined && styles.wrong]}
          onPress={() => setSearch({ before: value, now: value })}
        >
          <View style={styles.badge}>
            <Text size="label" weight="mono" colour="primaryDeep">
              {airport.code}
            </Text>
          </View>
          <AirportName airport={airport} />
          <Text size="label" weight={600} colour="primary">
            Change
          </Text>
        </Touchable>
      </Field>
    );
  }

  const before = search?.before ?? null;
  return (
    <AirportSearch
      {...choices}
      label={label}
      error={error}
      onMount={onMount}
      autoFocus={autoFocus || before !== null}
      onPick={choose}
      onType={(typed, coded) => {
        const now = typed.trim() ? (coded?.id ?? null) : before;
        setSearch({ before, now });
        if (now !== value) onChange(now);
      }}
      onLeave={() => setSearch(undefined)}
      onCancel={before === null ? undefined : () => choose(before)}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  chosen: {
    minHeight: 58,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: CORNERS.card,
    backgroundColor: colours.card,
    boxShadow: colours.cardShadow,
  },
  wrong: { borderWidth: 1.5, borderColor: colours.red },
  badge: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: 8, backgroundColor: colours.primaryTint },
}));
