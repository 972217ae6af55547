import { groupDocuments, WORDING } from '@godwit/core/documents';
import type { TravelDocument } from '@godwit/core/records';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSlice } from '@/components/card';
import { List } from '@/components/list';
import { columnStyle } from '@/components/screen';
import { GroupLabel, Text } from '@/components/text';
import { usePullToRefresh } from '@/data/syncing';
import { useToday } from '@/data/today';
import { LIST_FOOT } from '@/theme/tokens';

import { DocumentRow } from './document-row';

type Line = { document: TravelDocument; opens: boolean; closes: boolean };

function renderLine({ item: { document, opens, closes } }: { item: Line }): ReactElement {
  return (
    <View style={columnStyle('content')}>
      {opens && (
        <View style={styles.label}>
          <GroupLabel>{WORDING[document.type].heading}</GroupLabel>
        </View>
      )}
      <CardSlice opens={opens} closes={closes}>
        <DocumentRow document={document} showsTrip />
      </CardSlice>
    </View>
  );
}

export function DocumentList({ documents, none }: { documents: TravelDocument[]; none: string }): ReactNode {
  const lines = groupDocuments(documents, useToday()).flatMap((group) =>
    group.map((document, at) => ({ document, opens: at === 0, closes: at === group.length - 1 })),
  );
  return (
    <List
      {...usePullToRefresh()}
      data={lines}
      renderItem={renderLine}
      keyExtractor={({ document }) => document.id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <View role="status" style={[columnStyle('content'), styles.label]}>
          <Text colour="secondary">{none}</Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: LIST_FOOT }, label: { paddingTop: 12, paddingBottom: 8 } });
