import { formatDateAs, formatDateRange, joinDetails } from '@godwit/core/format';
import { countdownOf, isDuring, placesOf } from '@godwit/core/trips';
import type { ReactNode } from 'react';

import { CalendarTile } from '@/components/calendar-tile';
import { Divider } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { TouchableProps } from '@/components/touchable.types';
import { useIsAtLeast } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { openTrip } from '../actions';
import { useTripColours } from '../trip-colours';
import { useTripMenu } from '../trip-menu';
import { TripBanner } from './trip-banner';
import { countsOf, type TripSummary } from './trip-summary';

// A name of more letters takes the card's whole width.
const MOST_BESIDE_COUNTDOWN = 20;

function TripButton({ trip, style, ...props }: TouchableProps & Pick<TripSummary, 'trip'>): ReactNode {
  const showTripMenu = useTripMenu();
  return (
    <Touchable
      {...props}
      shrink={0.98}
      onPress={() => openTrip(trip.id)}
      onLongPress={() => showTripMenu(trip)}
      style={[useStyles().card, style]}
    />
  );
}

/** The trip that is under way or comes next, with its countdown. */
export function LeadTripCard(summary: TripSummary): ReactNode {
  const styles = useStyles();
  const wide = useIsAtLeast('tablet');
  const { trip, today, stops, legs } = summary;
  const { ink } = useTripColours(trip.id);
  const { figure, unit } = countdownOf(trip, today);
  const places = placesOf(stops, legs).map(({ name }) => name);
  // The stops are named above, so they aren't counted too.
  const counts = countsOf({ ...summary, stops: [] });
  const longName = trip.name.length > MOST_BESIDE_COUNTDOWN;
  const heading = (
    <Column gap={6} align="flex-start">
      {isDuring(trip, today) ? <Tag tone="amber" label="Under way" /> : <Tag label="Next trip" />}
      <Text size={wide ? 'heading' : 'title'} numberOfLines={3} style={styles.leadName}>
        {trip.name}
      </Text>
    </Column>
  );
  return (
    <TripButton trip={trip} style={[styles.lead, wide && styles.across]}>
      <TripBanner {...summary} style={wide ? styles.sideBanner : styles.leadBanner} />
      <Column gap={14} style={[styles.leadBody, wide && styles.sideBody]}>
        {longName && heading}
        <Row gap={12} align={longName ? 'center' : 'flex-end'}>
          <Column grow gap={2}>
            {!longName && heading}
            <Text size="label" colour="secondary" numberOfLines={2}>
              {joinDetails(formatDateRange(trip.startDate, trip.endDate), places.join(', '))}
            </Text>
          </Column>
          <Column align="flex-end">
            <Text size={figure.length > 3 ? 'heading' : 'hero'} style={{ color: ink }}>
              {figure}
            </Text>
            <Text size="detail" colour="secondary">
              {unit}
            </Text>
          </Column>
        </Row>
        {counts.length > 0 && (
          <>
            <Divider />
            <Row wrap style={styles.counts}>
              {counts.map(({ icon, text }) => (
                <Row key={icon} gap={6}>
                  <Icon name={icon} size={15} colour="secondary" />
                  <Text size="label" colour="secondary">
                    {text}
                  </Text>
                </Row>
              ))}
            </Row>
          </>
        )}
      </Column>
    </TripButton>
  );
}

export function TripCard(summary: TripSummary): ReactNode {
  const styles = useStyles();
  const wide = useIsAtLeast('tablet');
  const { trip, photos } = summary;
  const counts = countsOf(summary).map(({ icon, text }) => (icon === 'check-square' ? `${text} ticked` : text));
  return (
    <TripButton trip={trip}>
      <TripBanner {...summary} style={[styles.banner, (wide || photos.length > 0) && styles.tall]} />
      <Row gap={12} style={styles.body}>
        <CalendarTile top={formatDateAs(trip.startDate, 'MMM')} main={formatDateAs(trip.startDate, 'd')} />
        <Column grow>
          <Text weight={600} numberOfLines={1}>
            {trip.name}
          </Text>
          <Text size="detail" colour="secondary" numberOfLines={1}>
            {formatDateRange(trip.startDate, trip.endDate)}
          </Text>
          <Text size="detail" colour="secondary" numberOfLines={1}>
            {joinDetails(...counts) || 'Nothing in it yet'}
          </Text>
        </Column>
      </Row>
    </TripButton>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { borderRadius: CORNERS.dialog, backgroundColor: colours.card, boxShadow: colours.cardShadow },
  banner: { height: 96, borderTopLeftRadius: CORNERS.dialog, borderTopRightRadius: CORNERS.dialog },
  tall: { height: 140 },
  body: { paddingHorizontal: 14, paddingVertical: 12 },
  lead: { borderRadius: CORNERS.lead },
  leadBanner: { height: 150, borderTopLeftRadius: CORNERS.lead, borderTopRightRadius: CORNERS.lead },
  leadBody: { padding: 20, paddingVertical: 18 },
  leadName: { maxWidth: '100%' },
  across: { minHeight: 230, flexDirection: 'row' },
  sideBanner: { flex: 1, borderTopLeftRadius: CORNERS.lead, borderBottomLeftRadius: CORNERS.lead },
  sideBody: { flex: 1, paddingHorizontal: 32, justifyContent: 'center' },
  counts: { columnGap: 20, rowGap: 4 },
}));
