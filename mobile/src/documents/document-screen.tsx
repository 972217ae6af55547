import { WORDING } from '@godwit/core/documents';
import type { TravelDocument } from '@godwit/core/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { InnerHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { goBack } from '@/components/navigation';
import { columnStyle, Screen } from '@/components/screen';
import { Scroller } from '@/components/scroller';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { attempt } from '@/components/toast';
import { useData } from '@/data/context';
import { useIsAtLeast } from '@/theme/layout';
import { LIST_PADDING } from '@/theme/tokens';

import { deleteDocument, editDocument } from './actions';
import { DocumentFacts } from './document-facts';
import { ExpiryTag } from './expiry-tag';
import { FileCard } from './file-card';
import { OpenDocument } from './open-document';
import { ReferenceCard } from './reference-card';
import { SyncNotices } from './sync-notices';

const back = (): void => goBack('/documents');

const isBare = ({ reference, validFrom, validTo }: TravelDocument): boolean => !(reference ?? validFrom ?? validTo);

function Details({ document }: { document: TravelDocument }): ReactNode {
  const data = useData();
  const hasFile = document.fileId !== null;
  const beside = useIsAtLeast('split') && hasFile;

  const subtitle = (
    <Row gap={8} wrap>
      <Text size="label" colour="secondary">
        {WORDING[document.type].name}
      </Text>
      <ExpiryTag document={document} />
    </Row>
  );
  const header = (
    <InnerHeader title={document.title} subtitle={subtitle} onBack={back}>
      <IconButton icon="edit-2" label="Edit document" onPress={() => editDocument(document)} />
    </InnerHeader>
  );
  const details = (
    <Column gap={12}>
      <SyncNotices document={document} />
      <ReferenceCard document={document} />
      {hasFile && !beside && <FileCard document={document} />}
      <DocumentFacts document={document} />
      {!hasFile && (
        <Button kind="outlined" icon="paperclip" label="Attach a file" onPress={() => editDocument(document)} />
      )}
      {hasFile && isBare(document) && (
        <Button kind="outlined" icon="plus" label="Add number and dates" onPress={() => editDocument(document)} />
      )}
      <Button
        kind="dangerText"
        icon="trash-2"
        label="Delete document"
        onPress={() => attempt(async () => (await deleteDocument(data, document)) && back())}
      />
    </Column>
  );

  if (!beside) return <Screen header={header}>{details}</Screen>;
  return (
    <Screen width="page" scroll={false} header={header}>
      <Row grow align="stretch" style={[columnStyle('page'), styles.panes]}>
        <Scroller style={styles.side} contentContainerStyle={styles.sideContent}>
          {details}
        </Scroller>
        <FileCard document={document} whole />
      </Row>
    </Screen>
  );
}

export function DocumentScreen(): ReactNode {
  return <OpenDocument as={Details} />;
}

const styles = StyleSheet.create({
  panes: { paddingTop: 8, paddingBottom: 32 },
  // Wider than its cards, so that their shadows aren't cut off.
  side: { flexGrow: 0, width: 400, marginLeft: -LIST_PADDING, marginTop: -8 },
  sideContent: { paddingHorizontal: LIST_PADDING, paddingTop: 8 },
});
