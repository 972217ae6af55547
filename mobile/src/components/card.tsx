import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { Column } from './stack';
import { GroupLabel } from './text';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** Rows on one card with a rule between them, under an optional label. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Column gap={8}>
      {label !== undefined && <GroupLabel>{label}</GroupLabel>}
      <Card>
        <View style={styles.clip}>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
        </View>
      </Card>
    </Column>
  );
}

type SliceProps = { opens: boolean; closes: boolean; dashed?: boolean; ruled?: boolean; children: ReactNode };

/** One row's share of a card, for a virtualised list. It has an edge in place of a shadow, which would fall on its neighbours. */
export function CardSlice({ opens, closes, dashed, ruled = !closes, children }: SliceProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, opens && styles.opens, closes && styles.closes, dashed && styles.dashed]}>
      {children}
      {ruled && <Divider />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { backgroundColor: colours.card, borderRadius: CORNERS.card, boxShadow: colours.cardShadow },
  clip: { borderRadius: CORNERS.card, overflow: 'hidden' },
  slice: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  opens: { borderTopWidth: 1, borderTopLeftRadius: CORNERS.card, borderTopRightRadius: CORNERS.card },
  closes: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNERS.card,
    borderBottomRightRadius: CORNERS.card,
    marginBottom: 8,
  },
  dashed: { borderStyle: 'dashed', borderColor: colours.primaryFaded },
  divider: { height: 1, backgroundColor: colours.divider },
}));
