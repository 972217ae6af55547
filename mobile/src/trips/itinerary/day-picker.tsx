import { daysBetween } from '@godwit/core/calendar';
import { routeLabel } from '@godwit/core/flights';
import { formatDateAs } from '@godwit/core/format';
import { type Itinerary, itineraryOn } from '@godwit/core/trips';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { themedStyles } from '@/theme/theme';
import { CORNERS, LIST_PADDING } from '@/theme/tokens';

const CHIP = { width: 58, height: 68 };
const RAIL_ROW = 52;
const GAP = 8;

type Day = { date?: string; name: string; top: string; main: string; where: string; planned: boolean };

const WHOLE_TRIP: Day = { name: 'Whole trip', top: 'Whole', main: 'trip', where: '', planned: false };

function dayOf(itinerary: Itinerary, date: string, today: string, skipsDays: boolean): Day {
  const { stays, homeward } = itineraryOn(itinerary, date);
  const weekday = date === today ? 'Today' : formatDateAs(date, 'EEE');
  return {
    date,
    name: `${weekday} ${formatDateAs(date, 'd MMM')}`,
    top: skipsDays && date !== today ? formatDateAs(date, 'MMM') : weekday,
    main: formatDateAs(date, 'd'),
    where: (stays.length > 0 ? stays.map(({ city }) => city) : homeward.map(routeLabel)).join(', '),
    planned:
      homeward.length > 0 ||
      stays.some(({ legs, attractions }) => legs.length > 0 || attractions.some(({ day }) => day === date)),
  };
}

type ButtonProps = { day: Day; rail: boolean; chosen: boolean; onPress: () => void };

function DayButton({ day: { date, name, top, main, where, planned }, rail, chosen, onPress }: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={[name, where, planned && 'has plans'].filter(Boolean).join(', ')}
      haptic="choice"
      onPress={onPress}
      style={[styles.day, rail ? styles.row : styles.chip, chosen && styles.chosen]}
      activeStyle={!chosen && styles.active}
    >
      {rail ? (
        <Text size="label" weight={600} colour={chosen ? 'onPrimary' : 'text'}>
          {name}
        </Text>
      ) : (
        <>
          <Text size={date ? 'tag' : 'label'} weight={600} colour={chosen ? 'onPrimary' : date ? 'secondary' : 'text'}>
            {top}
          </Text>
          <Text size={date ? 'title' : 'label'} weight={600} colour={chosen ? 'onPrimary' : 'text'}>
            {main}
          </Text>
        </>
      )}
      {rail && where !== '' && (
        <Text size="detail" colour={chosen ? 'onPrimary' : 'secondary'} numberOfLines={1}>
          {where}
        </Text>
      )}
      {planned && <View style={[styles.dot, rail ? styles.beside : styles.below, chosen && styles.pale]} />}
    </Touchable>
  );
}

type Props = {
  itinerary: Itinerary;
  dates: string[];
  today: string;
  /** Nothing stands for the whole trip. */
  chosen: string | undefined;
  onChoose: (date: string | undefined) => void;
  /** A column at the side, in place of a line of chips. */
  rail?: boolean;
};

export function DayPicker({ itinerary, dates, today, chosen, onChoose, rail = false }: Props): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  // It opens on the chosen day, with the two before it still in sight.
  const [skipped] = useState(() => Math.max(0, dates.indexOf(chosen ?? '') - 1));
  const skipsDays = daysBetween(dates[0], dates[dates.length - 1]) >= dates.length;
  const offset = rail ? { y: skipped * RAIL_ROW } : { x: skipped * (CHIP.width + GAP) };
  return (
    <ScrollView
      ref={scroller}
      role="radiogroup"
      aria-label="Days"
      horizontal={!rail}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollTo({ ...offset, animated: false })}
      style={rail ? styles.rail : styles.strip}
      contentContainerStyle={rail ? styles.rows : styles.chips}
    >
      {[WHOLE_TRIP, ...dates.map((date) => dayOf(itinerary, date, today, skipsDays))].map((day) => (
        <DayButton
          key={day.date ?? day.name}
          day={day}
          rail={rail}
          chosen={day.date === chosen}
          onPress={() => onChoose(day.date)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { flexGrow: 0, marginHorizontal: -LIST_PADDING, marginVertical: -4 },
  chips: { gap: GAP, paddingHorizontal: LIST_PADDING, paddingVertical: 4 },
  rail: { flexGrow: 0, flexShrink: 0, width: 220, borderRightWidth: 1, borderRightColor: colours.divider },
  rows: { padding: 16 },
  day: { borderRadius: CORNERS.card, justifyContent: 'center' },
  chip: { minWidth: CHIP.width, minHeight: CHIP.height, alignItems: 'center', backgroundColor: colours.quiet },
  row: { minHeight: RAIL_ROW, paddingLeft: 14, paddingRight: 28 },
  chosen: { backgroundColor: colours.primary },
  active: { backgroundColor: colours.primaryTint },
  dot: { position: 'absolute', width: 5, height: 5, borderRadius: CORNERS.pill, backgroundColor: colours.primary },
  below: { bottom: 6 },
  beside: { right: 14 },
  pale: { backgroundColor: colours.onPrimary },
}));
