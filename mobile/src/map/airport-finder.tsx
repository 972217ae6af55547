import type { MapAirport } from '@godwit/core/map';
import { airportById, countryName, matcher, searchKey } from '@godwit/core/reference';
import { type ReactNode, useState } from 'react';

import { closeSheet, showSheet } from '@/components/sheet';
import { TypeAhead } from '@/components/type-ahead';
import { AirportOption } from '@/flights/form/airport-option';

const MOST_SHOWN = 5;

type Props = { airports: MapAirport[]; onPick: (id: number) => void };

function AirportFinder({ airports, onPick }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const matches = matcher(typed);
  const found = airports.filter(({ id }) => {
    const { code, name, city, country } = airportById(id);
    return matches(searchKey(code, name, city, countryName(country)));
  });
  return (
    <TypeAhead
      label="Airport"
      placeholder="City, airport or code"
      autoFocus
      offered
      value={typed}
      onChange={setTyped}
      hint={found.length === 0 ? 'None of the airports on your map matches that.' : undefined}
      options={found.slice(0, MOST_SHOWN)}
      renderOption={({ id, visits }) => <AirportOption airport={airportById(id)} visits={visits} />}
      onPick={({ id }) => {
        closeSheet();
        onPick(id);
      }}
    />
  );
}

/** Chooses one of the map's airports by name, which is also how a keyboard or a screen reader reaches them. */
export function findAirport(props: Props): void {
  showSheet({ title: 'Find an airport', content: <AirportFinder {...props} /> });
}
