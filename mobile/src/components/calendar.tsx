import { addDays, type DatePrecision, localDate, yearOf } from '@godwit/core/calendar';
import { formatDateAs } from '@godwit/core/format';
import { type ReactNode, useState } from 'react';

import { themedStyles } from '@/theme/theme';
import { CORNERS, TOUCH_SIZE } from '@/theme/tokens';

import { Button } from './button';
import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const YEARS_SHOWN = 42;
const YEARS_AHEAD = 5;

type Props = { start: string; chosen: string | null | undefined; rough?: boolean; onPick: (date: string) => void };
type Cell = { value: string; text: string; name?: string; faint?: boolean; onPress: () => void };

const countTo = (length: number): number[] => Array.from({ length }, (_, index) => index);
/** The first day of a month that is counted from January of year 0. */
const firstOf = (months: number): string =>
  `${Math.floor(months / 12)}-${String((months % 12) + 1).padStart(2, '0')}-01`;

/** A browser's date picker. Its title opens the years, then the months, so any date is four taps away. */
export function Calendar({ start, chosen, rough, onPick }: Props): ReactNode {
  const styles = useStyles();
  const [months, setMonths] = useState(yearOf(start) * 12 + Number(start.slice(5, 7)) - 1);
  const [picking, setPicking] = useState<DatePrecision>('day');
  const first = firstOf(months);
  const year = yearOf(first);
  const firstYear = year + YEARS_AHEAD + 1 - YEARS_SHOWN;
  const monday = addDays(first, 1 - Number(formatDateAs(first, 'i')));

  function open(next: DatePrecision, at: number): void {
    setMonths(Math.max(1900 * 12, at));
    setPicking(next);
  }

  function cellAt(index: number): Cell {
    if (picking === 'year') {
      const value = String(firstYear + index);
      return { value, text: value, onPress: () => open('month', (firstYear + index) * 12) };
    }
    if (picking === 'month') {
      const date = firstOf(year * 12 + index);
      return {
        value: date.slice(0, 7),
        text: formatDateAs(date, 'MMM'),
        onPress: () => open('day', year * 12 + index),
      };
    }
    const date = addDays(monday, index);
    const faint = !date.startsWith(first.slice(0, 7));
    return {
      value: date,
      text: formatDateAs(date, 'd'),
      name: formatDateAs(date, 'd MMMM yyyy'),
      faint,
      onPress: () => onPick(date),
    };
  }

  const page = {
    day: { title: formatDateAs(first, 'MMMM yyyy'), cells: 42, columns: 7, step: 1, whole: first.slice(0, 7) },
    month: { title: String(year), cells: 12, columns: 3, step: 12, whole: String(year) },
    year: {
      title: `${firstYear}–${year + YEARS_AHEAD}`,
      cells: YEARS_SHOWN,
      columns: 6,
      step: YEARS_SHOWN * 12,
      whole: '',
    },
  }[picking];
  const width = `${100 / page.columns}%` as const;

  return (
    <Column gap={8}>
      <Row style={styles.spread}>
        <IconButton icon="chevron-left" label="Earlier" onPress={() => open(picking, months - page.step)} />
        <Button
          kind="text"
          icon={picking === 'year' ? 'chevron-up' : 'chevron-down'}
          label={page.title}
          onPress={() => setPicking(picking === 'year' ? 'day' : 'year')}
        />
        <IconButton icon="chevron-right" label="Later" onPress={() => open(picking, months + page.step)} />
      </Row>
      <Row wrap>
        {picking === 'day' &&
          WEEKDAYS.map((day) => (
            <Text key={day} size="tag" colour="secondary" style={[styles.weekday, { width }]}>
              {day}
            </Text>
          ))}
        {countTo(page.cells)
          .map(cellAt)
          .map(({ value, text, name, faint, onPress }, index) => {
            const selected = chosen?.startsWith(value);
            return (
              <Touchable
                key={index}
                aria-label={name}
                onPress={onPress}
                style={[
                  styles.cell,
                  { width },
                  localDate().startsWith(value) && styles.today,
                  selected && styles.chosen,
                ]}
                activeStyle={!selected && styles.today}
              >
                <Text
                  size="label"
                  weight={faint ? 400 : 600}
                  colour={selected ? 'onPrimary' : faint ? 'secondary' : 'text'}
                >
                  {text}
                </Text>
              </Touchable>
            );
          })}
      </Row>
      {rough && page.whole !== '' && (
        <Button kind="outlined" compact label={`Some time in ${page.title}`} onPress={() => onPick(page.whole)} />
      )}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  spread: { justifyContent: 'space-between' },
  weekday: { textAlign: 'center', paddingVertical: 4 },
  cell: { height: TOUCH_SIZE, borderRadius: CORNERS.card, alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: colours.primaryTint },
  chosen: { backgroundColor: colours.primary },
}));
