import { joinDetails } from '@godwit/core/format';
import { type Place, searchPlaces } from '@godwit/core/trips';
import type { ReactNode } from 'react';

import { Icon } from '../icon';
import { Column } from '../stack';
import { Text } from '../text';
import type { TextFieldProps } from '../text-field';
import { TypeAhead } from '../type-ahead';
import { useCities } from './use-cities';

function PlaceOption({ place: { kind, name, area, country } }: { place: Place }): ReactNode {
  return (
    <>
      <Icon name={kind === 'city' ? 'map-pin' : 'plane'} size={18} colour="primary" />
      <Column grow>
        <Text size="label" weight={600} numberOfLines={1}>
          {name}
        </Text>
        <Text size="detail" colour="secondary" numberOfLines={1}>
          {joinDetails(area !== name && area, country)}
        </Text>
      </Column>
    </>
  );
}

type Props = TextFieldProps & { freeText?: boolean; onPick: (place: Place) => void };

/** A text field that suggests cities and airports. */
export function PlaceSearch(props: Props): ReactNode {
  const cities = useCities();
  return (
    <TypeAhead
      {...props}
      hint={props.value && !cities ? 'The list of places hasn’t loaded yet.' : props.hint}
      autoCapitalize="words"
      options={cities ? searchPlaces(cities, props.value ?? '') : []}
      renderOption={(place) => <PlaceOption place={place} />}
    />
  );
}
