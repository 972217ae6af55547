import { formatCount, joinDetails } from '@godwit/core/format';
import { type Airport, airportById, countryName, searchAirports, shortAirportName } from '@godwit/core/reference';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { type Bound, Field } from '@/components/field';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { TypeAhead } from '@/components/type-ahead';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

const MOST_OFFERED = 4;
const MOST_FOUND = 6;

function AirportName({ airport }: { airport: Airport }): ReactNode {
  const place = [airport.city, countryName(airport.country)].filter(Boolean).join(', ');
  return (
    <Column grow>
      <Text size="label" weight={600} numberOfLines={1}>
        {shortAirportName(airport)}
      </Text>
      <Text size="detail" colour="secondary" numberOfLines={1}>
        {joinDetails(airport.weight === 0 && airport.iata && 'Closed', place)}
      </Text>
    </Column>
  );
}

export function AirportOption({ airport, visits }: { airport: Airport; visits: number | undefined }): ReactNode {
  return (
    <>
      <Text weight="mono" colour="primary" style={useStyles().code}>
        {airport.code}
      </Text>
      <AirportName airport={airport} />
      {Boolean(visits) && (
        <Text size="detail" colour="secondary">
          {formatCount(visits ?? 0, 'visit')}
        </Text>
      )}
    </>
  );
}

type Props = Bound<number | null> & {
  label: string;
  visits: ReadonlyMap<number, number>;
  /** The ids to offer before anything is typed, the likeliest first. */
  likely: number[];
  /** Shows them without waiting for the focus. */
  offered: boolean;
  autoFocus?: boolean;
};

export function AirportField({
  label,
  value,
  onChange,
  error,
  onMount,
  visits,
  likely,
  offered,
  autoFocus,
}: Props): ReactNode {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const [changing, setChanging] = useState(false);
  const card = useRef<View>(null);
  const justPicked = useRef(false);

  // The text box has gone, so the card takes the focus and Tab carries on from here.
  useEffect(() => {
    if (justPicked.current && process.env.EXPO_OS === 'web') card.current?.focus();
    justPicked.current = false;
  }, [value]);

  if (value !== null) {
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
          onPress={() => {
            setChanging(true);
            onChange(null);
          }}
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

  const options = typed.trim()
    ? searchAirports(typed, { visits, limit: MOST_FOUND })
    : likely.slice(0, MOST_OFFERED).map(airportById);
  return (
    <TypeAhead
      label={label}
      placeholder="City, airport or code"
      value={typed}
      onChange={setTyped}
      onMount={onMount}
      error={error}
      hint={
        typed.trim() && options.length === 0 ? 'No airport matches that. Try its city or three-letter code.' : undefined
      }
      autoFocus={autoFocus || changing}
      autoCapitalize="none"
      offered={offered || typed !== ''}
      options={options}
      renderOption={(airport) => <AirportOption airport={airport} visits={visits.get(airport.id)} />}
      onPick={({ id }) => {
        justPicked.current = true;
        setTyped('');
        onChange(id);
      }}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  code: { minWidth: 40 },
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
