import { searchDocuments, WORDING } from '@godwit/core/documents';
import { DOCUMENT_TYPES, type DocumentType } from '@godwit/core/records';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { Chip, ChipStrip } from '@/components/chips';
import { EmptyState } from '@/components/empty-state';
import { Fab } from '@/components/fab';
import { InnerHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { Text } from '@/components/text';
import { useRecords } from '@/data/records';
import { useIsFirstPullPending } from '@/data/syncing';
import { useIsWideBrowser } from '@/theme/layout';

import { addDocument } from './actions';
import { DocumentList } from './document-list';
import { lockNow, useLockState } from './lock/lock-state';
import { SafeStatus } from './safe-status';

const back = (): void => goBack('/more');

function NoDocuments(): ReactNode {
  if (useIsFirstPullPending()) return <Text colour="secondary">Fetching your documents…</Text>;
  return (
    <EmptyState
      icon="shield"
      title="No documents yet"
      steps={[
        ['paperclip', 'Keep visas, tickets, insurance and memberships, each with its PDF or photo.'],
        ['wifi-off', 'They open with no signal, on each of your devices.'],
        ['lock', 'Document lock, in More, puts them behind your face, fingerprint or passcode.'],
      ]}
      footnote="Files, reference numbers and notes are encrypted on this device and on the server."
    >
      <Button icon="plus" label="Add document" onPress={() => addDocument()} />
    </EmptyState>
  );
}

export function DocumentsScreen(): ReactNode {
  const documents = useRecords('documents');
  const { on, locked } = useLockState();
  const { bottom } = useSafeAreaInsets();
  const wide = useIsWideBrowser();
  const [chosen, setChosen] = useState<DocumentType>();
  const [typed, setTyped] = useState<string>();
  // What was searched for may be a reference.
  const [wasLocked, setWasLocked] = useState(locked);
  if (locked !== wasLocked) {
    setWasLocked(locked);
    if (locked) setTyped(undefined);
  }

  if (documents.length === 0) {
    return (
      <Screen header={<InnerHeader title="Documents" onBack={back} />}>
        <NoDocuments />
      </Screen>
    );
  }

  const types = DOCUMENT_TYPES.filter((kind) => documents.some((document) => document.type === kind));
  const type = types.find((kind) => kind === chosen);
  const found = searchDocuments(documents, typed ?? '', locked).filter((document) => !type || document.type === type);
  const unlocked = on && !locked;
  const add = { label: 'Add document', onPress: () => addDocument(type) };

  const header = (
    <>
      <InnerHeader title="Documents" subtitle={<SafeStatus documents={documents} />} onBack={back}>
        {unlocked && <IconButton icon="lock" label="Lock now" onPress={lockNow} />}
        {typed === undefined && <IconButton icon="search" label="Search documents" onPress={() => setTyped('')} />}
        {wide && <Button compact icon="plus" {...add} />}
      </InnerHeader>
      {typed !== undefined && (
        <SearchBox
          label="Search documents"
          placeholder={locked ? 'Title or provider' : 'Title, provider or number'}
          value={typed}
          onChange={setTyped}
          onClose={() => setTyped(undefined)}
        />
      )}
      <ChipStrip label="Type of document">
        <Chip label={`All ${documents.length}`} selected={!type} onPress={() => setChosen(undefined)} />
        {types.map((kind) => (
          <Chip key={kind} label={WORDING[kind].heading} selected={kind === type} onPress={() => setChosen(kind)} />
        ))}
      </ChipStrip>
    </>
  );
  return (
    <Screen width="content" scroll={false} header={header} footer={!wide && <Fab {...add} bottom={bottom + 28} />}>
      <DocumentList
        documents={found}
        none={`No document matches that.${locked ? ' Numbers and notes aren’t searched while locked.' : ''}`}
      />
    </Screen>
  );
}
