import { EMPTY_MAP, type MapModel } from '@godwit/core/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapPicture } from '@/components/map/map-picture';
import { Text } from '@/components/text';
import { mapColoursOn, ON_FILL } from '@/theme/tints';
import { CORNERS, PALETTES } from '@/theme/tokens';

const FILL = PALETTES.light.primary;
const ENDS = [
  { id: 'start', name: 'Alaska', lat: 60.5, lon: -165 },
  { id: 'end', name: 'New Zealand', lat: -37.2, lon: 175.3 },
];
const MIGRATION: MapModel = { ...EMPTY_MAP, markers: ENDS, trail: ENDS };
const PACIFIC = { points: [...ENDS, { lat: 68, lon: -150 }, { lat: -50, lon: 170 }] };

/** The flight that the app is named for. */
export function MigrationPicture(): ReactNode {
  return (
    <View style={styles.panel}>
      <MapPicture model={MIGRATION} focus={PACIFIC} colours={mapColoursOn(FILL)} />
      <View style={styles.words}>
        <Text size="hero" style={styles.text}>
          11,000 km
        </Text>
        <Text style={styles.text}>Each year the bar-tailed godwit crosses the Pacific without landing.</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, margin: 16, borderRadius: CORNERS.panel, overflow: 'hidden', backgroundColor: FILL },
  words: { position: 'absolute', right: 32, bottom: 32, width: 220, gap: 4 },
  text: { color: ON_FILL, textAlign: 'right' },
});
