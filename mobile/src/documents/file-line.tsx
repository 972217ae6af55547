import { fileLabelOf } from '@godwit/core/documents';
import { joinDetails } from '@godwit/core/format';
import type { TravelDocument } from '@godwit/core/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { type FileStatus, useFileStatus } from '@/data/files/use-uploads';
import type { Colour } from '@/theme/tokens';

function describe({ state, progress, held }: FileStatus): [IconName, string, Colour] {
  if (state === 'failed') return ['alert-circle', 'Upload failed', 'redText'];
  if (state === 'uploading') return ['upload-cloud', `Uploading ${Math.round(progress * 100)}%`, 'primary'];
  if (state === 'pending') return ['clock', held ? 'Waiting to upload' : 'Waiting for another device', 'amberText'];
  return held ? ['check-circle', 'Ready offline', 'secondary'] : ['download-cloud', 'Waiting to download', 'amberText'];
}

/** What a document's file is and where it has got to. It gives nothing of the file away. */
export function FileLine({ document }: { document: TravelDocument }): ReactNode {
  const status = useFileStatus(document);
  if (!status) return null;
  const [icon, words, colour] = describe(status);
  return (
    <Row gap={4}>
      <Icon name={icon} size={12} colour={colour} />
      <Text size="detail" colour={colour} style={styles.words}>
        {joinDetails(fileLabelOf(document), words)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
