import { StyleSheet, View } from 'react-native';

import { CORNERS } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { closeSheet, showSheet } from './sheet';
import { attempt } from './toast';

export type Action = {
  label: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
  /** Makes the row one of a set of choices. */
  selected?: boolean;
  /** If it fails, the person is told. */
  onPress: () => unknown;
};

type Menu = { title: string; detail?: string; actions: (Action | false | null | undefined)[] };

/** Opens a sheet of actions or choices. */
export function showMenu({ title, detail, actions }: Menu): void {
  const rows = actions
    .flatMap((action) => action || [])
    .map(({ label, selected, onPress, ...row }, index) => (
      <ListRow
        key={index}
        {...row}
        title={label}
        role={selected === undefined ? 'button' : 'radio'}
        aria-checked={selected}
        haptic="choice"
        chevron={false}
        trailing={selected && <Icon name="check" colour="primary" />}
        style={styles.row}
        onPress={() => {
          closeSheet();
          void attempt(onPress);
        }}
      />
    ));
  showSheet({ title, detail, content: <View style={styles.rows}>{rows}</View> });
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -12, marginTop: -6, marginBottom: -12 },
  row: { paddingHorizontal: 12, borderRadius: CORNERS.dialog },
});
