import { type Leg, routeLabel } from '@godwit/core/flights';
import { formatCount, formatDate, joinDetails } from '@godwit/core/format';
import { RULES } from '@godwit/core/records';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/notice';
import { Paged } from '@/components/paged';
import { Answers } from '@/components/questions';
import { closeSheet, showSheet } from '@/components/sheet';
import { TickRow } from '@/components/tick-row';
import { useAction } from '@/components/use-action';
import { useData } from '@/data/context';
import { CORNERS } from '@/theme/tokens';

const PAGE_SIZE = 6;

type Option = { id: string; title: string; detail?: string; leading?: ReactNode };

type Props<T> = {
  entity: 'flights' | 'photos' | 'documents';
  tripId: string;
  /** What is in no trip yet, the likeliest first. */
  rows: readonly T[];
  optionOf: (row: T) => Option;
  /** The ids that start ticked. */
  likely?: string[];
};

export function flightOption(leg: Leg): Option {
  const { flight, from, to } = leg;
  const detail = joinDetails(formatDate(flight.date, flight.datePrecision), `${from.city} to ${to.city}`);
  return { id: flight.id, title: routeLabel(leg), detail };
}

function LinkChoices<T>({ entity, tripId, rows, optionOf, likely = [] }: Props<T>): ReactNode {
  const { engine, saveAll } = useData();
  const [ids, setIds] = useState(likely);
  const { run, busy, error } = useAction(async () => {
    // An edit would bring back one that another device has just deleted.
    const living = ids.filter((id) => engine.find(entity, id));
    await saveAll(living.map((id) => ({ entity, record: { id, tripId } })));
    closeSheet();
  });
  return (
    <>
      <View style={styles.rows}>
        <Paged rows={rows} pageSize={PAGE_SIZE}>
          {(shown) =>
            shown
              .map(optionOf)
              .map(({ id, ...row }) => (
                <TickRow
                  key={id}
                  {...row}
                  ticked={ids.includes(id)}
                  onChange={(ticked) => setIds(ticked ? [...ids, id] : ids.filter((other) => other !== id))}
                />
              ))
          }
        </Paged>
      </View>
      {error !== undefined && <Notice message={error} />}
      <Answers
        confirm={ids.length > 0 ? `Link ${formatCount(ids.length, RULES[entity].noun)}` : 'Done'}
        busy={busy}
        onConfirm={run}
      />
    </>
  );
}

/** Offers records that exist already, and puts the ticked ones in a trip. */
export function askToLink<T>(props: Props<T>): void {
  showSheet({
    title: `Link ${props.entity}`,
    detail: 'These aren’t in a trip yet.',
    closeLabel: null,
    content: <LinkChoices {...props} />,
  });
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -14, borderRadius: CORNERS.dialog, overflow: 'hidden' } });
