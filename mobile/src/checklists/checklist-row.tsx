import { progressLabel, progressOf } from '@godwit/core/checklists';
import { joinDetails } from '@godwit/core/format';
import type { Checklist } from '@godwit/core/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { useRecords } from '@/data/records';

export function ChecklistRow({
  checklist: { id, name, shareEnabled },
  tripName,
}: {
  checklist: Checklist;
  tripName?: string;
}): ReactNode {
  const progress = progressOf(useRecords('items').filter(({ checklistId }) => checklistId === id));
  return (
    <ListRow
      icon={shareEnabled ? 'users' : 'check-square'}
      title={name}
      detail={joinDetails(tripName, progressLabel(progress), shareEnabled && 'Shared')}
      onPress={() => router.push(`/checklists/${id}`)}
      trailing={
        progress.total > 0 && (
          <View aria-hidden style={styles.bar}>
            <ProgressBar label="Ticked" share={progress.done / progress.total} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ bar: { width: 44 } });
