import { formatCount } from '@godwit/core/format';
import { type Answers, planImport } from '@godwit/core/import';
import { router, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { InnerHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { useLeaveGuard } from '@/components/leave-guard';
import { List } from '@/components/list';
import { goBack } from '@/components/navigation';
import { columnStyle, Screen } from '@/components/screen';
import { Column } from '@/components/stack';
import { useAction } from '@/components/use-action';
import { useData } from '@/data/context';
import { useRecords } from '@/data/records';
import { useIsFirstPullPending } from '@/data/syncing';

import { ColumnMatcher } from './column-matcher';
import { ImportProgress } from './import-progress';
import { ImportQuestions } from './import-questions';
import { ImportSummary } from './import-summary';
import { saveImport } from './last-import';
import { reviewItemsOf } from './review-items';
import { ReviewRow } from './review-row';
import type { Reading } from './use-reading';

// Fewer flights than this are saved before a bar could be read.
const SLOW_TO_SAVE = 200;

type Props = {
  reading: Reading;
  progress: number | undefined;
  onAnswer: (more: Answers) => void;
  onChoose: () => void;
};

/** Accounts for every row of a file before any of it is saved. */
export function ImportPreview({ reading, progress, onAnswer, onChoose }: Props): ReactNode {
  const { file, log, answers } = reading;
  const data = useData();
  // Until the log has arrived on this device, its flights would look new.
  const waitsForLog = useIsFirstPullPending();
  const [wanted, setWanted] = useState<readonly number[]>([]);
  const [checked, setChecked] = useState(0);
  const navigation = useNavigation();
  const { run, busy, error } = useAction(async (rows: Reading['log']['rows']) => {
    setChecked(0);
    await saveImport(data, file.name, rows, setChecked);
    // A long save carries on if the person leaves, and must not pull them back.
    if (navigation.isFocused()) router.dismissTo('/');
  });

  useLeaveGuard(!busy && (wanted.length > 0 || Object.keys(answers).length > 0));

  // The comparison stands still while saving, or the file would be matched against itself.
  const flights = useRecords('flights');
  const [compared, setCompared] = useState(flights);
  if (!busy && compared !== flights) setCompared(flights);
  const plan = planImport(log.rows, compared);
  const chosen = [...plan.fresh, ...plan.near.map(({ row }) => row).filter(({ line }) => wanted.includes(line))];

  const isOpen =
    (log.dateQuestion && !answers.dateOrder) || (log.travellers && !answers.traveller) || log.table?.complete === false;
  const header = (
    <InnerHeader title="Import" subtitle={file.name} onBack={() => goBack('/more')}>
      <IconButton icon="folder" label="Choose another file" disabled={busy} onPress={onChoose} />
    </InnerHeader>
  );
  const footer = !isOpen && (
    <ActionBar error={error}>
      {progress !== undefined && <ImportProgress step="Reading the file" share={progress} />}
      {busy && chosen.length >= SLOW_TO_SAVE && (
        <ImportProgress step={checked < 1 ? 'Checking your flights' : 'Saving your flights'} share={checked} />
      )}
      <Button
        label={chosen.length > 0 ? `Import ${formatCount(chosen.length, 'flight')}` : 'Nothing new to import'}
        disabled={chosen.length === 0 || progress !== undefined}
        busy={busy || waitsForLog}
        onPress={() => run(chosen)}
      />
    </ActionBar>
  );
  return (
    <Screen scroll={false} header={header} footer={footer}>
      <List
        // It may hold nothing to press, and the keyboard still has to scroll it.
        tabIndex={0}
        data={isOpen ? [] : reviewItemsOf(reading, plan, wanted)}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap={16} style={columnStyle()}>
            <ImportQuestions log={log} answers={answers} onAnswer={onAnswer} />
            {!isOpen && <ImportSummary log={log} plan={plan} />}
            {log.table && <ColumnMatcher table={log.table} onChange={(columns) => onAnswer({ columns })} />}
          </Column>
        }
        renderItem={({ item }) => (
          <ReviewRow
            item={item}
            onPickAirport={(written, id) => onAnswer({ airports: { [written]: id } })}
            onWant={(line, wants) => setWanted(wants ? [...wanted, line] : wanted.filter((other) => other !== line))}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 8, paddingBottom: 24 } });
