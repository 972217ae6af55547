import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable.types';

export type ListRowProps = TouchableProps & {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Takes the icon's place. */
  leading?: ReactNode;
  /** Shown at the right. It can't be a button, since buttons don't nest. */
  trailing?: ReactNode;
  /** Set it false on a row that acts in place and opens nothing. */
  chevron?: boolean;
  danger?: boolean;
};

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  danger,
  chevron = !danger,
  style,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} colour={danger ? 'redText' : 'primary'} />)}
      <Column grow>
        <Text weight={500} colour={danger ? 'redText' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text size="detail" colour="secondary">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable shrink={1} style={[styles.row, style]} activeStyle={styles.active} {...props}>
      {content}
      {chevron && <Icon name="chevron-right" colour="secondary" />}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    outlineOffset: -2,
  },
  active: { backgroundColor: colours.quiet },
}));
