import { toBase64 } from '@godwit/core/files';
import { formatTakenAt } from '@godwit/core/photos';
import { formatPoint, nameOfPoint } from '@godwit/core/trips';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { IconButton } from '@/components/icon-button';
import { useCities } from '@/components/place/use-cities';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { TOUCH_SIZE } from '@/theme/tokens';

import { askForCaption } from '../caption';
import { FillingImage } from '../photo-image';
import type { Draft } from './use-drafts';

function Preview({ jpeg }: { jpeg: Uint8Array }): ReactNode {
  return (
    <View aria-hidden style={styles.preview}>
      <FillingImage uri={`data:image/jpeg;base64,${toBase64(jpeg)}`} />
    </View>
  );
}

type Props = {
  draft: Draft;
  /** Such as "photo 2". */
  name: string;
  /** Whether it has a checkbox, to be placed along with others. */
  tickable: boolean;
  onChange: (fields: Partial<Draft>) => void;
  onPlace: () => void;
  onDiscard: () => void;
};

export function DraftRow({ draft, name, tickable, onChange, onPlace, onDiscard }: Props): ReactNode {
  const cities = useCities();
  const { thumb, place, takenAt, caption, ticked } = draft;
  const where = place ? (nameOfPoint(cities, place) ?? formatPoint(place)) : 'No location';
  return (
    <Card style={styles.card}>
      <Preview jpeg={thumb} />
      <Column grow>
        <Row>
          <Touchable aria-label={`Place of ${name}: ${where}`} shrink={0.98} onPress={onPlace} style={styles.line}>
            <Text size="label" weight={600} colour={place ? 'text' : 'amberText'} numberOfLines={1}>
              {where}
            </Text>
            <Text size="detail" colour="secondary" numberOfLines={1}>
              {formatTakenAt(takenAt)}
            </Text>
          </Touchable>
          <IconButton kind="bare" icon="x" colour="secondary" label={`Remove ${name}`} onPress={onDiscard} />
        </Row>
        <Row>
          <Touchable
            aria-label={caption ? `Caption of ${name}: ${caption}` : `Add a caption to ${name}`}
            shrink={0.98}
            onPress={() => askForCaption(caption, (text) => onChange({ caption: text }))}
            style={styles.line}
          >
            <Text size="label" weight={caption ? 400 : 600} colour={caption ? 'text' : 'primary'} numberOfLines={2}>
              {caption ?? 'Add a caption'}
            </Text>
          </Touchable>
          {tickable && (
            <Checkbox label={`Choose ${name}`} checked={ticked} onChange={(on) => onChange({ ticked: on })} />
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 8, paddingVertical: 4, flexDirection: 'row', alignItems: 'center', gap: 12 },
  preview: { width: 80, height: 80, borderRadius: 8, overflow: 'hidden' },
  line: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
