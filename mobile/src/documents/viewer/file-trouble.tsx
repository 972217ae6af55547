import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { themedStyles } from '@/theme/theme';

type Props = { icon?: IconName; message: string; children?: ReactNode };

/** Stands in a file's place, with why it isn't showing and what can be done. */
export function FileTrouble({ icon = 'alert-circle', message, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.ground} contentContainerStyle={styles.centred}>
      <Column gap={12} align="center" style={styles.column}>
        <Icon name={icon} size={28} colour="secondary" />
        <Text role="alert" size="label" style={styles.message}>
          {message}
        </Text>
        {children}
      </Column>
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  ground: { flex: 1, backgroundColor: colours.quiet },
  centred: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: 320 },
  message: { textAlign: 'center' },
}));
