import {
  type ExportRange,
  fileNameFor,
  flightsCsv,
  flightsText,
  isInRange,
  rangeErrors,
  rangeLabel,
} from '@godwit/core/export';
import { filterLog, yearsOf } from '@godwit/core/flights';
import { formatCount } from '@godwit/core/format';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { Card, RowGroup } from '@/components/card';
import { goBack, InnerHeader } from '@/components/header';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { shareFile } from '@/components/share-file';
import { Column } from '@/components/stack';
import { GroupLabel, Text } from '@/components/text';
import { attempt, showToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useLog } from '@/data/log';
import { useRecords } from '@/data/records';
import { useUnits } from '@/data/units';
import { share } from '@/device/share';
import { NoFlights } from '@/flights/no-flights';
import { openCard } from '@/stats/scope';

import { RangeFields } from './range-fields';

const PREVIEWED = 3;
// Some notes apps cut text off at about this many flights, and Android can't hand much more than the second to another app.
const LONG_FOR_A_NOTE = 200;
const MOST_SHARED_AS_TEXT = 1000;

export function ExportScreen(): ReactNode {
  const whole = useLog();
  const trips = useRecords('trips');
  const units = useUnits();
  const [range, setRange] = useState<ExportRange>({ kind: 'all' });

  const isValid = Object.keys(rangeErrors(range)).length === 0;
  const log = filterLog(whole, (leg) => isValid && isInRange(leg, range));
  const count = log.legs.length;
  const textOf = (most?: number): string => flightsText(log, rangeLabel(range), units, most);
  const sendTextFile = (): Promise<void> =>
    shareFile({ name: fileNameFor(range, 'txt'), mime: 'text/plain', contents: `${textOf()}\n` });
  const sendCsv = (): Promise<void> => {
    const flights = log.legs.map(({ flight }) => flight);
    return shareFile({ name: fileNameFor(range, 'csv'), mime: 'text/csv', contents: flightsCsv(flights, trips) });
  };
  const asFile = share.hasSheet && count > MOST_SHARED_AS_TEXT;
  const { run, busy, error } = useAction(async () => {
    if (asFile) await sendTextFile();
    else if ((await share.text(textOf())) === 'copied') showToast('Copied. Paste it into your notes.');
  });

  const header = <InnerHeader title="Export & Share" onBack={() => goBack('/more')} />;
  if (whole.legs.length === 0) {
    return (
      <Screen header={header}>
        <NoFlights />
      </Screen>
    );
  }

  const flownIn = new Set(whole.legs.map(({ flight }) => flight.tripId));
  const tripsFlown = trips.filter(({ id }) => flownIn.has(id)).sort((a, b) => b.startDate.localeCompare(a.startDate));
  const sends = { chevron: false, trailing: <Icon name={share.hasSheet ? 'share' : 'download'} colour="secondary" /> };
  const footer = count > 0 && (
    <ActionBar error={error}>
      <Button
        icon={share.hasSheet ? 'share' : 'copy'}
        label={`${share.hasSheet ? 'Share' : 'Copy'} ${formatCount(count, 'flight')} as ${asFile ? 'a file' : 'text'}`}
        busy={busy}
        onPress={run}
      />
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <RangeFields range={range} onChange={setRange} years={yearsOf(whole.legs)} trips={tripsFlown} />
      {count === 0 ? (
        isValid && <Text colour="secondary">No flights on these dates. Try a wider range.</Text>
      ) : (
        <>
          <RowGroup label="As a file">
            <ListRow
              {...sends}
              icon="grid"
              title="Spreadsheet (CSV)"
              detail="Every detail. Godwit can import it again."
              onPress={() => attempt(sendCsv)}
            />
            <ListRow
              {...sends}
              icon="file-text"
              title="Text file"
              detail="The whole summary, however long."
              onPress={() => attempt(sendTextFile)}
            />
            {log.flown.length > 0 && (
              <ListRow
                icon="image"
                title="Picture of your map"
                detail="Your routes and totals, for a year or all time."
                onPress={() => openCard(range.kind === 'year' ? range.year : undefined)}
              />
            )}
          </RowGroup>
          <Column gap={8}>
            <GroupLabel>Preview of the text</GroupLabel>
            <Card style={styles.preview}>
              <Text size="label" selectable>
                {textOf(PREVIEWED)}
              </Text>
            </Card>
            {count > LONG_FOR_A_NOTE && !asFile && (
              <Notice
                tone="quiet"
                message="Some notes apps cut off a history this long. The text file holds all of it."
              />
            )}
          </Column>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 24 }, preview: { padding: 16 } });
