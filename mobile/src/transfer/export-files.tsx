import { type ExportRange, fileNameFor, flightsCsv, flightsText, rangeLabel } from '@godwit/core/export';
import type { Log } from '@godwit/core/flights';
import type { Units } from '@godwit/core/records';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { shareFile } from '@/components/share-file';
import { attempt } from '@/components/toast';
import { useRecords } from '@/data/records';
import { useUnits } from '@/data/units';
import { share } from '@/device/share';
import { openCard } from '@/stats/scope';

export function sendTextFile(log: Log, range: ExportRange, units: Units): Promise<void> {
  const contents = `${flightsText(log, rangeLabel(range), units)}\n`;
  return shareFile({ name: fileNameFor(range, 'txt'), mime: 'text/plain', contents });
}

/** The files that a range's flights can be sent as. */
export function ExportFiles({ log, range }: { log: Log; range: ExportRange }): ReactNode {
  const trips = useRecords('trips');
  const units = useUnits();
  const sendCsv = (): Promise<void> => {
    const flights = log.legs.map(({ flight }) => flight);
    return shareFile({ name: fileNameFor(range, 'csv'), mime: 'text/csv', contents: flightsCsv(flights, trips) });
  };
  const sends = { chevron: false, trailing: <Icon name={share.hasSheet ? 'share' : 'download'} colour="secondary" /> };
  return (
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
        onPress={() => attempt(() => sendTextFile(log, range, units))}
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
  );
}
