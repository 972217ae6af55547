import { formatBytes } from '@godwit/core/files';
import { type ReactNode, useState } from 'react';

import { messageOf, refusalIn } from '@/api/errors';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { type Bound, Field } from '@/components/field';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { showMenu } from '@/components/menu';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { pictures } from '@/device/pictures';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { IconTile } from '../icon-tile';
import { type Attachment, type Choose, NOT_ALLOWED, SOURCES } from './attachments';

type Props = Bound<Attachment | null> & { preparing: boolean; onPreparing: (preparing: boolean) => void };

export function AttachmentField({ value, onChange, preparing, onPreparing }: Props): ReactNode {
  const styles = useStyles();
  const [failure, setFailure] = useState<unknown>();

  async function attach(choose: Choose): Promise<void> {
    setFailure(undefined);
    onPreparing(true);
    await choose().then((chosen) => chosen && onChange(chosen), setFailure);
    onPreparing(false);
  }

  const sources = SOURCES.map(({ choose, ...source }) => ({ ...source, onPress: () => attach(choose) }));
  return (
    <Column gap={8}>
      <Field
        label="File"
        optional
        hint={preparing ? 'Getting the file…' : 'A PDF or a picture, up to 20 MB.'}
        error={failure ? messageOf(failure) : undefined}
      >
        {value ? (
          <Card style={styles.chosen}>
            <IconTile icon={value.name.endsWith('.pdf') ? 'file-text' : 'image'} />
            <Column grow style={styles.name}>
              <Text weight={500} numberOfLines={2}>
                {value.name}
              </Text>
              {value.read && (
                <Text size="detail" colour="secondary">
                  {formatBytes(value.read().length)}
                </Text>
              )}
            </Column>
            <IconButton
              kind="bare"
              icon="refresh-cw"
              label="Replace file"
              onPress={() => showMenu({ title: 'Replace the file', actions: sources })}
            />
            <IconButton kind="bare" icon="x" label="Remove file" onPress={() => onChange(null)} />
          </Card>
        ) : (
          <Row gap={8} align="stretch">
            {sources.map(({ label, icon, onPress }) => (
              <Touchable
                key={label}
                aria-label={label}
                style={styles.source}
                activeStyle={styles.active}
                onPress={onPress}
              >
                <Icon name={icon} colour="primary" />
                <Text size="detail" weight={600} colour="primary" style={styles.label}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </Row>
        )}
      </Field>
      {refusalIn(failure)?.refusal.code === NOT_ALLOWED && (
        <Button compact kind="outlined" label="Open Settings" onPress={pictures.openSettings} />
      )}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  chosen: { padding: 12, paddingRight: 4, flexDirection: 'row', alignItems: 'center' },
  name: { paddingLeft: 12 },
  source: {
    flex: 1,
    paddingHorizontal: 4,
    paddingVertical: 12,
    gap: 6,
    alignItems: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.primaryFaded,
    borderRadius: CORNERS.card,
  },
  active: { backgroundColor: colours.primaryTint },
  label: { textAlign: 'center' },
}));
