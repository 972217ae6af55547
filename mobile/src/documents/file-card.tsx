import type { TravelDocument } from '@godwit/core/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { CORNERS } from '@/theme/tokens';

import { FileLine } from './file-line';
import { FileView } from './viewer/file-view';
import { ShareButton } from './viewer/share-button';
import { useOpenedFile } from './viewer/use-opened-file';

/** A document's file with its name: a preview, or with `whole` all of it, filling the space that is left. */
export function FileCard({ document, whole }: { document: TravelDocument; whole?: boolean }): ReactNode {
  const opening = useOpenedFile(document);
  const enlarge = (): void => router.push({ pathname: '/documents/file', params: { id: document.id } });
  return (
    <Card style={[styles.file, whole && styles.fill]}>
      <View style={whole ? styles.fill : styles.preview}>
        <FileView {...opening} onEnlarge={whole ? undefined : enlarge} />
      </View>
      <Divider />
      <Row gap={8} style={styles.caption}>
        <Column grow>
          <Text weight={500} numberOfLines={1}>
            {document.fileName ?? document.title}
          </Text>
          <FileLine document={document} />
        </Column>
        {whole && <IconButton icon="maximize-2" label="Open full screen" onPress={enlarge} />}
        <ShareButton document={document} file={opening.file} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  file: { borderRadius: CORNERS.dialog, overflow: 'hidden' },
  fill: { flex: 1 },
  preview: { height: 300 },
  caption: { paddingHorizontal: 14, paddingVertical: 10 },
});
