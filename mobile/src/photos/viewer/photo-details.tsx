import { joinDetails } from '@godwit/core/format';
import { formatTakenAt } from '@godwit/core/photos';
import type { Photo } from '@godwit/core/records';
import { formatPoint, nameOfPoint } from '@godwit/core/trips';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { MiniMap } from '@/components/place/mini-map';
import { useCities } from '@/components/place/use-cities';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useData } from '@/data/context';
import { TOUCH_SIZE } from '@/theme/tokens';

import { editCaption, movePin } from './photo-actions';

/** A photo's caption, its date and where it was taken. */
export function PhotoDetails({ photo, mapHeight }: { photo: Photo; mapHeight: number }): ReactNode {
  const data = useData();
  const cities = useCities();
  const { caption, takenAt } = photo;
  return (
    <Column>
      <Touchable
        aria-label={caption ? `Caption: ${caption}` : undefined}
        accessibilityHint="Edits the caption"
        shrink={0.98}
        onPress={() => editCaption(data, photo)}
        style={styles.caption}
      >
        <Text weight={600} colour={caption ? 'text' : 'primary'} style={styles.words}>
          {caption ?? 'Add a caption'}
        </Text>
        <Icon name="edit-2" size={16} colour="secondary" />
      </Touchable>
      <Text size="label" colour="secondary" style={styles.facts}>
        {joinDetails(formatTakenAt(takenAt), cities && (nameOfPoint(cities, photo) ?? formatPoint(photo)))}
      </Text>
      <Touchable accessibilityHint="Moves the pin" shrink={0.98} onPress={() => movePin(data, photo)}>
        <MiniMap point={photo} height={mapHeight} />
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: TOUCH_SIZE, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
  facts: { marginTop: -6, marginBottom: 12 },
});
