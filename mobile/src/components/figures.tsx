import { formatNumber } from '@godwit/core/format';
import { Fragment, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { themedStyles } from '@/theme/theme';

import { Row } from './stack';
import { Text } from './text';

// Rough widths: a digit at each size, a letter of a unit, and the least gap between figures.
const WIDTHS = { title: 12.5, body: 9, letter: 6.2, gap: 16 };
/** What a phone's page and card leave of its width, which stands in until the row is measured. */
const MARGINS = 66;
const MOST_IN_SMALL_TYPE = 4;

/** A number with its unit for one, and for any other amount where that isn't made by adding an s. */
export type Figure = [value: number, one: string, many?: string];

const shortened = (value: number): string => (value < 1e6 ? formatNumber(value) : `${(value / 1e6).toFixed(1)}M`);

/** Totals side by side, each a number over its unit. Short of room, a few shrink, and more go three to a line. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [room = width - MARGINS, setRoom] = useState<number>();
  const units = figures.map(([value, one, many]) => (value === 1 ? one : (many ?? `${one}s`)));
  const fits = (digit: number): boolean =>
    figures.reduce(
      (sum, [value], index) =>
        sum + Math.max(formatNumber(value).length * digit, units[index].length * WIDTHS.letter) * fontScale,
      (figures.length - 1) * WIDTHS.gap,
    ) <= room;
  const thirds = !fits(WIDTHS.title) && figures.length > MOST_IN_SMALL_TYPE;
  const small = !fits(WIDTHS.title) && !thirds;
  const write = small && !fits(WIDTHS.body) ? shortened : formatNumber;

  return (
    <Row
      wrap
      align="stretch"
      style={[styles.row, !thirds && styles.spread]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
    >
      {figures.map(([value], index) => (
        <Fragment key={index}>
          {small && index > 0 && <View style={styles.rule} />}
          <View
            accessible
            role="group"
            aria-label={`${formatNumber(value)} ${units[index]}`}
            style={thirds && styles.third}
          >
            <Text size={small ? 'body' : 'title'} weight={600}>
              {write(value)}
            </Text>
            <Text size="detail" colour="secondary">
              {units[index]}
            </Text>
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { rowGap: 12 },
  spread: { justifyContent: 'space-between', columnGap: 4 },
  rule: { width: 1, marginVertical: 4, backgroundColor: colours.divider },
  third: { minWidth: '33%', paddingRight: 8 },
}));
