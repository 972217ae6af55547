import { flagOf } from '@godwit/core/stats';
import type { ReactNode } from 'react';

import { Text } from '@/components/text';
import { drawsFlags } from '@/device/flags';
import { themedStyles } from '@/theme/theme';

/** A country's flag, or its code on a device that has no flags. */
export function CountryMark({ country }: { country: string }): ReactNode {
  const styles = useStyles();
  return drawsFlags() ? (
    <Text size="title">{flagOf(country)}</Text>
  ) : (
    <Text size="tag" weight="mono" colour="primaryDeep" style={styles.code}>
      {country}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  code: {
    flexShrink: 0,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 4,
    backgroundColor: colours.primaryTint,
  },
}));
