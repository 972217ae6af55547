import { formatCount, joinDetails } from '@godwit/core/format';
import { type Format, FORMAT_NAMES } from '@godwit/core/import';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { InnerHeader } from '@/components/header';
import { ListRow } from '@/components/list-row';
import { goBack } from '@/components/navigation';
import { Notice } from '@/components/notice';
import { askToConfirm } from '@/components/questions';
import { attempt } from '@/components/toast';
import { useData } from '@/data/context';

import { ImportPreview } from './import-preview';
import { ImportProgress } from './import-progress';
import { undoImport, useLastImport } from './last-import';
import { TwoPanes } from './two-panes';
import { useReading } from './use-reading';

const WHERE_TO_EXPORT: Record<Format, string> = {
  myflightradar24: 'Settings, Export, then Download CSV',
  flighty: 'Settings, Account Data, then Export Your Flights',
  spreadsheet: 'Any CSV with a date and two airports in each row',
  tripit: 'A trip’s calendar file, or your whole calendar feed',
  appintheair: 'The data.txt that it emailed to you',
  openflights: 'Settings, then Backup to CSV',
  byair: 'Profile, then Export data',
  airtrail: 'Settings, Export, then JSON',
  jetlog: 'Settings, then Export to CSV',
  jetlovers: 'My flights, then CSV Export',
  godwit: 'The spreadsheet from Export & Share',
};

function Sources(): ReactNode {
  return (
    <RowGroup label="Where to find your file">
      {Object.entries(WHERE_TO_EXPORT).map(([format, where]) => (
        <ListRow key={format} title={FORMAT_NAMES[format as Format]} detail={where} />
      ))}
    </RowGroup>
  );
}

function LastImport(): ReactNode {
  const data = useData();
  const { last } = useLastImport();
  if (last?.userId !== data.userId) return null;
  const flights = formatCount(last.flights, 'flight');
  const undo = async (): Promise<void> => {
    const detail = `This removes the ${flights} it added, with any changes you’ve made since. The rest of your log stays.`;
    if (await askToConfirm({ title: 'Undo this import?', detail, confirm: 'Remove flights' }))
      await undoImport(data, last);
  };
  return (
    <RowGroup label="Last import">
      <ListRow
        danger
        icon="rotate-ccw"
        title="Undo import"
        detail={joinDetails(flights, last.fileName)}
        onPress={() => attempt(undo)}
      />
    </RowGroup>
  );
}

export function ImportScreen(): ReactNode {
  const { reading, progress, error, choose, answer } = useReading();
  if (reading)
    return (
      <ImportPreview key={reading.file.id} reading={reading} progress={progress} onAnswer={answer} onChoose={choose} />
    );
  return (
    <TwoPanes header={<InnerHeader title="Import" onBack={() => goBack('/more')} />} aside={<Sources />}>
      <EmptyState
        icon="download"
        title="Bring your flights"
        steps={[
          ['file-text', 'Choose an export from another app, or your own spreadsheet.'],
          ['eye', 'See what it holds before anything is saved.'],
          ['copy', 'Flights you’ve already logged aren’t added twice.'],
        ]}
        footnote="The file is read on this device. Booking references stay out."
      >
        {error !== undefined && <Notice message={error} />}
        {progress !== undefined && <ImportProgress step="Reading the file" share={progress} />}
        <Button label="Choose file" busy={progress !== undefined} onPress={choose} />
      </EmptyState>
      <LastImport />
    </TwoPanes>
  );
}
