import type { TravelDocument } from '@godwit/core/records';
import type { ReactNode } from 'react';

import { InnerHeader } from '@/components/header';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';

import { OpenDocument } from '../open-document';
import { FileView } from './file-view';
import { ShareButton } from './share-button';
import { useOpenedFile } from './use-opened-file';

function WholeFile({ document }: { document: TravelDocument }): ReactNode {
  const opening = useOpenedFile(document);
  const { id, title, reference } = document;
  const header = (
    <InnerHeader title={title} subtitle={reference} onBack={() => goBack(`/documents/${id}`)}>
      <ShareButton document={document} file={opening.file} />
    </InnerHeader>
  );
  return (
    <Screen width="page" scroll={false} header={header}>
      <FileView {...opening} />
    </Screen>
  );
}

export function FileScreen(): ReactNode {
  return <OpenDocument as={WholeFile} />;
}
