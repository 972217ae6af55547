import { formatCount, joinDetails } from '@godwit/core/format';
import { type Airport, countryName, shortAirportName } from '@godwit/core/reference';
import type { ReactNode } from 'react';

import { Column } from '@/components/stack';
import { Text } from '@/components/text';

export function AirportName({ airport }: { airport: Airport }): ReactNode {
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
      <Text weight="mono" colour="primary" style={{ minWidth: 40 }}>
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
