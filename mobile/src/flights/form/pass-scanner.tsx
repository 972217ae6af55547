import { readBoardingPass } from '@godwit/core/boarding-pass';
import type { Draft } from '@godwit/core/flights';
import { RefusedError } from '@godwit/core/records';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { closeSheet, showSheet } from '@/components/sheet';
import { useAction } from '@/components/use-action';
import { readBarcodes } from '@/device/barcode-reader';
import { feel } from '@/device/haptics';
import { passCamera } from '@/device/pass-camera';
import { pictures } from '@/device/pictures';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

const LONGEST_SIDE = 2400;
const SHARP_QUALITY = 0.95;
const NOT_A_PASS = 'That barcode isn’t a boarding pass.';
const NO_BARCODE = 'No barcode could be read in that picture. Try a sharper one, with the whole code in view.';

type Props = { today: string; onRead: (legs: Draft[]) => void };

function PassScanner({ today, onRead }: Props): ReactNode {
  const styles = useStyles();
  const [allowed, setAllowed] = useState<boolean>();
  const [sawOtherCode, setSawOtherCode] = useState(false);
  useEffect(() => void passCamera?.ask().then(setAllowed), []);

  function accepts(barcode: string): boolean {
    const legs = readBoardingPass(barcode, today);
    if (legs.length === 0) return false;
    feel('success');
    closeSheet();
    onRead(legs);
    return true;
  }

  const picking = useAction(async () => {
    const picked = await pictures.pick(1);
    if (picked.refused)
      throw new RefusedError({ code: 'permission', message: 'Allow Godwit to use your photos in Settings.' });
    if (picked.pictures.length === 0) return;
    const [{ uri }] = picked.pictures;
    const barcodes = await readBarcodes({ uri, jpeg: (await pictures.toJpeg(uri, LONGEST_SIDE, SHARP_QUALITY)).bytes });
    if (!barcodes.some(accepts))
      throw new RefusedError({ code: 'picture', message: barcodes.length > 0 ? NOT_A_PASS : NO_BARCODE });
  });
  const problem = picking.error ?? (sawOtherCode ? NOT_A_PASS : undefined);

  return (
    <>
      {passCamera && allowed !== false && (
        <View style={styles.viewfinder}>
          {allowed && <passCamera.Viewfinder onRead={(barcode) => setSawOtherCode(!accepts(barcode))} />}
        </View>
      )}
      {allowed === false && (
        <Notice
          tone="amber"
          message="Godwit isn’t allowed to use the camera. Allow it in Settings, or choose a picture."
        >
          <Button compact kind="outlined" label="Open Settings" onPress={pictures.openSettings} />
        </Notice>
      )}
      {problem !== undefined && <Notice message={problem} />}
      <Button
        kind={passCamera ? 'outlined' : 'filled'}
        icon="image"
        label="Choose a picture"
        busy={picking.busy}
        onPress={picking.run}
      />
    </>
  );
}

export function scanBoardingPass(props: Props): void {
  showSheet({
    title: 'Scan a boarding pass',
    detail: 'A photo or a screenshot works. Its barcode is read on this device, and the picture isn’t kept.',
    content: <PassScanner {...props} />,
  });
}

const useStyles = themedStyles((colours) => ({
  viewfinder: { height: 280, borderRadius: CORNERS.dialog, overflow: 'hidden', backgroundColor: colours.quiet },
}));
