import { Children, type ReactNode } from 'react';

import { useIsWideBrowser } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';

import { Column, Row } from './stack';
import { Text } from './text';

type SectionProps = { title: string; detail?: string; children: ReactNode };

/** Fields that belong together. Only a dialog has room to show the title, in a column beside them. */
export function FieldGroup({ title, detail, children }: SectionProps): ReactNode {
  const styles = useStyles();
  const dialog = useIsWideBrowser();
  return (
    <Row gap={24} align="flex-start" style={dialog && styles.spaced}>
      {dialog && (
        <Column gap={2} style={styles.titles}>
          <Text role="heading" aria-level={2} weight={600}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text size="detail" colour="secondary">
              {detail}
            </Text>
          )}
        </Column>
      )}
      <Column grow gap={20}>
        {children}
      </Column>
    </Row>
  );
}

/** Short fields in equal columns. They go one under another where a column would be narrower than `least`. */
export function SideBySide({ least = 128, children }: { least?: number; children: ReactNode }): ReactNode {
  return (
    <Row wrap align="flex-start" style={useStyles().columns}>
      {Children.map(
        children,
        (child) => child && <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: least }}>{child}</Column>,
      )}
    </Row>
  );
}

const useStyles = themedStyles(() => ({
  spaced: { paddingVertical: 6 },
  titles: { width: 180 },
  columns: { columnGap: 12, rowGap: 20 },
}));
