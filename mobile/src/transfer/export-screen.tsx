import { type ExportRange, flightsText, isInRange, rangeErrors, rangeLabel } from '@godwit/core/export';
import { filterLog } from '@godwit/core/flights';
import { formatCount } from '@godwit/core/format';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { InnerHeader } from '@/components/header';
import { goBack } from '@/components/navigation';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Column } from '@/components/stack';
import { GroupLabel, Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useLog } from '@/data/log';
import { useUnits } from '@/data/units';
import { share } from '@/device/share';
import { NoFlights } from '@/flights/no-flights';

import { ExportFiles, sendTextFile } from './export-files';
import { ExportSummary } from './export-summary';
import { RangeFields } from './range-fields';
import { TwoPanes } from './two-panes';

const PREVIEWED = 3;
// Some notes apps cut text off at about this many flights, and Android can't hand much more than the second to another app.
const LONG_FOR_A_NOTE = 200;
const MOST_SHARED_AS_TEXT = 1000;

export function ExportScreen(): ReactNode {
  const whole = useLog();
  const units = useUnits();
  const [range, setRange] = useState<ExportRange>({ kind: 'all' });

  const isValid = Object.keys(rangeErrors(range)).length === 0;
  const log = filterLog(whole, (leg) => isValid && isInRange(leg, range));
  const count = log.legs.length;
  const title = isValid ? rangeLabel(range) : '';
  const asFile = share.hasSheet && count > MOST_SHARED_AS_TEXT;
  const { run, busy, error } = useAction(async () => {
    if (asFile) await sendTextFile(log, range, units);
    else if ((await share.text(flightsText(log, title, units))) === 'copied')
      showToast('Copied. Paste it into your notes.');
  });

  const header = <InnerHeader title="Export & Share" onBack={() => goBack('/more')} />;
  if (whole.legs.length === 0) {
    return (
      <Screen header={header}>
        <NoFlights />
      </Screen>
    );
  }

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
  const aside = count > 0 && (
    <>
      <ExportFiles log={log} range={range} />
      <Column gap={8}>
        <GroupLabel>Preview of the text</GroupLabel>
        <Card style={styles.preview}>
          <Text size="label" selectable>
            {flightsText(log, title, units, PREVIEWED)}
          </Text>
        </Card>
        {count > LONG_FOR_A_NOTE && !asFile && (
          <Notice tone="quiet" message="Some notes apps cut off a history this long. The text file holds all of it." />
        )}
      </Column>
    </>
  );
  return (
    <TwoPanes header={header} footer={footer} aside={aside}>
      <RangeFields range={range} onChange={setRange} log={whole} />
      {count > 0 && <ExportSummary title={title} log={log} />}
      {count === 0 && isValid && <Text colour="secondary">No flights on these dates. Try a wider range.</Text>}
    </TwoPanes>
  );
}

const styles = StyleSheet.create({ preview: { padding: 16 } });
