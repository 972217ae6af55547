import { type Airport, airportById, searchAirports } from '@godwit/core/reference';
import { type ReactNode, useState } from 'react';

import type { Bound, Labelled } from '@/components/field';
import { TypeAhead } from '@/components/type-ahead';

import { AirportOption } from './airport-option';

const MOST_OFFERED = 4;
const MOST_FOUND = 6;

export type AirportChoices = {
  visits: ReadonlyMap<number, number>;
  /** The ids to offer before anything is typed, the likeliest first. */
  likely: number[];
  /** Shows them without waiting for the focus. */
  offered: boolean;
  autoFocus?: boolean;
};

type Props = Labelled &
  AirportChoices &
  Pick<Bound<unknown>, 'onMount'> & {
    onPick: (id: number) => void;
    /** Hears what is typed, with the airport if that is its whole code. */
    onType?: (typed: string, coded: Airport | undefined) => void;
    onLeave?: () => void;
    onCancel?: () => void;
  };

/** Finds an airport by its city, name or code. */
export function AirportSearch({ visits, likely, offered, onPick, onType, ...field }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const optionsFor = (text: string): Airport[] =>
    text.trim() ? searchAirports(text, { visits, limit: MOST_FOUND }) : likely.slice(0, MOST_OFFERED).map(airportById);
  const options = optionsFor(typed);
  const unmatched = typed.trim() !== '' && options.length === 0;

  function type(text: string): void {
    setTyped(text);
    const code = text.trim().toUpperCase();
    const best = code.length === 3 ? optionsFor(code).at(0) : undefined;
    onType?.(text, best?.code === code ? best : undefined);
  }

  return (
    <TypeAhead
      {...field}
      placeholder="City, airport or code"
      value={typed}
      onChange={type}
      hint={unmatched ? 'No airport matches that. Try its city or three-letter code.' : undefined}
      autoCapitalize="none"
      offered={offered || typed !== ''}
      options={options}
      renderOption={(airport) => <AirportOption airport={airport} visits={visits.get(airport.id)} />}
      onPick={({ id }) => onPick(id)}
    />
  );
}
