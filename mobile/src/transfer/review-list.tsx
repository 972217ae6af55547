// The rows of a file that need the person's eye, as one list under a heading for each kind.
import { routeLabel } from '@godwit/core/flights';
import { formatCount, formatDate, formatNumber, joinDetails } from '@godwit/core/format';
import { type NearMatch, unknownAirportsIn } from '@godwit/core/import';
import type { FlightFields } from '@godwit/core/records';
import { airportById, searchAirports } from '@godwit/core/reference';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSlice } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { columnStyle } from '@/components/screen';
import { closeSheet, showSheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { Tag } from '@/components/tag';
import { GroupLabel } from '@/components/text';
import { AirportField } from '@/flights/form/airport-field';

import type { Reading } from './use-reading';

const HEADINGS = {
  airport: 'Airports to choose',
  near: 'Probably logged already. Switch on any to add.',
  problem: 'Left out',
  remark: 'Imported with a note',
};

type Row = { title: string; detail: string } & (
  { kind: 'airport'; code?: string } | { kind: 'near'; line: number; wanted: boolean } | { kind: 'problem' | 'remark' }
);
type Item = Row & { key: string; opens: boolean; closes: boolean };

function describe({ date, datePrecision, fromAirportId, toAirportId, flightNumber }: FlightFields): string {
  const route = routeLabel({ from: airportById(fromAirportId), to: airportById(toAirportId) });
  return joinDetails(formatDate(date, datePrecision), route, flightNumber);
}

/** `wanted` holds the lines of the near matches that are to be imported after all. */
export function reviewItemsOf(
  { log, answers }: Reading,
  near: readonly NearMatch[],
  wanted: readonly number[],
): Item[] {
  const place = (line: number): string => `${log.format === 'airtrail' ? 'Flight' : 'Line'} ${formatNumber(line)}`;
  const rows = [
    unknownAirportsIn(log.problems).map(({ written, rows: count }): Row => ({
      kind: 'airport',
      title: written,
      detail: `In ${formatCount(count, 'row')}`,
    })),
    Object.entries(answers.airports ?? {}).map(([title, id]): Row => ({
      kind: 'airport',
      title,
      detail: airportById(id).name,
      code: airportById(id).code,
    })),
    near.map(({ row: { line, flight }, logged }): Row => ({
      kind: 'near',
      line,
      wanted: wanted.includes(line),
      title: describe(flight),
      detail: `Your log has ${describe(logged)}`,
    })),
    log.problems.map(({ line, row, message }): Row => ({
      kind: 'problem',
      title: joinDetails(place(line), row),
      detail: message,
    })),
    log.rows
      .filter(({ remarks }) => remarks.length > 0)
      .map(({ line, flight, remarks }): Row => ({
        kind: 'remark',
        title: joinDetails(place(line), describe(flight)),
        detail: remarks.join(' '),
      })),
  ];
  return rows.flatMap((group) =>
    group.map((row, index) => ({
      ...row,
      key: `${row.kind} ${index}`,
      opens: index === 0,
      closes: index === group.length - 1,
    })),
  );
}

function pickAirport(written: string, onPick: (id: number) => void): void {
  const likely = searchAirports(written.split(/[/(,]/)[0].slice(0, 40)).map(({ id }) => id);
  const onChange = (id: number | null): void => {
    closeSheet();
    if (id) onPick(id);
  };
  showSheet({
    title: `Which airport is “${written}”?`,
    detail: 'Your choice goes for every row that names it.',
    content: (
      <AirportField label="Airport" value={null} onChange={onChange} visits={new Map()} likely={likely} offered />
    ),
  });
}

type Props = {
  item: Item;
  onPickAirport: (written: string, id: number) => void;
  onWant: (line: number, wanted: boolean) => void;
};

export function ReviewRow({ item, onPickAirport, onWant }: Props): ReactNode {
  const { title, detail, opens, closes } = item;
  return (
    <View style={columnStyle()}>
      {opens && (
        <View style={styles.heading}>
          <GroupLabel>{HEADINGS[item.kind]}</GroupLabel>
        </View>
      )}
      <CardSlice opens={opens} closes={closes}>
        {item.kind === 'airport' ? (
          <ListRow
            title={title}
            detail={detail}
            trailing={<Tag label={item.code ?? 'Choose'} tone={item.code ? 'primary' : 'amber'} />}
            onPress={() => pickAirport(title, (id) => onPickAirport(title, id))}
          />
        ) : item.kind === 'near' ? (
          <SwitchRow
            title={title}
            detail={detail}
            value={item.wanted}
            onChange={(wanted) => onWant(item.line, wanted)}
          />
        ) : (
          <ListRow title={title} detail={detail} />
        )}
      </CardSlice>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 20, paddingBottom: 8 } });
