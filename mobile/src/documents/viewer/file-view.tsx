import { type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/button';
import { Glass } from '@/components/glass';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { share } from '@/device/share';
import { themedStyles, useColours } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { FileTrouble } from './file-trouble';
import { PasswordForm } from './password-form';
import { PdfView } from './pdf-view';
import { PictureView } from './picture-view';
import type { Opening } from './use-opened-file';
import type { Trouble } from './viewer.types';

const TROUBLES: Record<Exclude<Trouble, 'password'>, string> = {
  damaged: 'This file seems to be damaged.',
  unknown: 'Godwit couldn’t show this file just now.',
};
const WAY_OUT = `You can still ${share.hasSheet ? 'share' : 'download'} it and open it in another app.`;

/** Fills its parent with a file. Given `onEnlarge`, it is a still preview that can be pressed. */
export function FileView({ file, error, retry, onEnlarge }: Opening & { onEnlarge?: () => void }): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const [trouble, setTrouble] = useState<Trouble>();
  const [password, setPassword] = useState<string>();

  function tryPassword(typed: string): void {
    setPassword(typed);
    setTrouble(undefined);
  }

  if (error !== undefined) {
    return (
      <FileTrouble message={error}>
        <Button compact kind="outlined" label="Try again" onPress={retry} />
      </FileTrouble>
    );
  }
  if (trouble === 'password') {
    return (
      <FileTrouble icon="key" message="This PDF needs a password.">
        {onEnlarge ? (
          <Button compact kind="outlined" label="Enter password" onPress={onEnlarge} />
        ) : (
          <PasswordForm wasWrong={password !== undefined} onEnter={tryPassword} />
        )}
      </FileTrouble>
    );
  }
  if (trouble) return <FileTrouble message={`${TROUBLES[trouble]} ${WAY_OUT}`} />;
  if (!file) {
    return (
      <View style={[styles.ground, styles.centred]}>
        <ActivityIndicator aria-label="Opening the file" color={colours.primary} />
      </View>
    );
  }

  const Viewer = file.mime === 'application/pdf' ? PdfView : PictureView;
  const viewer = <Viewer file={file} password={password} preview={onEnlarge !== undefined} onTrouble={setTrouble} />;
  if (!onEnlarge) return <View style={styles.ground}>{viewer}</View>;
  return (
    <Touchable
      aria-label="Open full screen"
      shrink={1}
      style={styles.ground}
      activeStyle={styles.pressed}
      onPress={onEnlarge}
    >
      <View style={styles.still}>{viewer}</View>
      <Glass style={styles.hint}>
        <Icon name="maximize-2" size={16} />
      </Glass>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: colours.divider, outlineOffset: -2 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.85 },
  still: { flex: 1, pointerEvents: 'none' },
  hint: { position: 'absolute', right: 18, bottom: 12, padding: 9, borderRadius: CORNERS.pill },
}));
