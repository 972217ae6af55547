import { detailLevelOf } from '@godwit/core/map';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { InnerHeader } from '@/components/header';
import { useDetail } from '@/components/map/use-detail';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { shareFile } from '@/components/share-file';
import { useAction } from '@/components/use-action';
import { useUnits } from '@/data/units';
import { share } from '@/device/share';
import { themedStyles } from '@/theme/theme';
import { CORNERS, WIDTHS } from '@/theme/tokens';

import { NoStats } from '../no-stats';
import { useScope } from '../scope';
import { YearChips } from '../year-chips';
import { artworkOf, CARD_SIZE, cardMapOf, type PictureHandle } from './artwork';
import { Picture } from './picture';

export function CardScreen(): ReactNode {
  const styles = useStyles();
  const { legs, year, years } = useScope();
  const units = useUnits();
  const picture = useRef<PictureHandle>(null);
  const map = cardMapOf(legs);
  const detail = useDetail(Math.min(1, detailLevelOf(map.view)));
  const { run, busy, error } = useAction(async () => {
    const contents = await picture.current?.png();
    if (contents) await shareFile({ name: `godwit-${year ?? 'all-time'}.png`, mime: 'image/png', contents });
  });

  const header = <InnerHeader title="Share your map" onBack={() => goBack('/stats')} />;
  if (legs.length === 0) return <NoStats header={header} />;
  const artwork = artworkOf({ ...map, legs, year, units, detail });
  const footer = (
    <ActionBar error={error}>
      <Button
        icon={share.hasSheet ? 'share' : 'download'}
        label={share.hasSheet ? 'Share picture' : 'Download picture'}
        busy={busy}
        onPress={run}
      />
    </ActionBar>
  );
  return (
    <Screen width="page" header={header} footer={footer} contentStyle={styles.content}>
      <YearChips years={years} year={year} />
      <View style={styles.frame}>
        <View accessible role="img" aria-label={artwork.label} style={styles.picture}>
          <Picture ref={picture} artwork={artwork} />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  content: { gap: 16, paddingBottom: 24 },
  frame: {
    width: '100%',
    maxWidth: WIDTHS.form,
    alignSelf: 'center',
    borderRadius: CORNERS.lead,
    boxShadow: colours.floatShadow,
  },
  picture: { aspectRatio: CARD_SIZE.width / CARD_SIZE.height, borderRadius: CORNERS.lead, overflow: 'hidden' },
}));
