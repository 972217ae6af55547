import { type Leg, serviceLabel } from '@godwit/core/flights';
import { formatDate, formatDateAs, joinDetails } from '@godwit/core/format';
import type { Attraction } from '@godwit/core/records';
import { describeStay, type Stay } from '@godwit/core/trips';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Checkbox } from '@/components/checkbox';
import { Icon } from '@/components/icon';
import { showMenu } from '@/components/menu';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { attempt } from '@/components/toast';
import { Touchable } from '@/components/touchable';
import { useData } from '@/data/context';
import { openFlight } from '@/flights/actions';
import { RouteCodes } from '@/flights/route-codes';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { deleteAttraction, deleteStop, editAttraction, editStop } from './actions';
import { PlanRow } from './plan-row';

type CardProps = {
  noun: 'stop' | 'attraction';
  name: string;
  handle: ReactNode;
  onEdit: () => void;
  onDelete: () => unknown;
  children: ReactNode;
};

function MovableCard({ noun, name, handle, onEdit, onDelete, children }: CardProps): ReactNode {
  const styles = useStyles();
  const showActions = (): void =>
    showMenu({
      title: name,
      actions: [
        { label: `Edit ${noun}`, icon: 'edit-2', onPress: onEdit },
        { label: `Delete ${noun}`, icon: 'trash-2', danger: true, onPress: onDelete },
      ],
    });
  return (
    <Row align="flex-start" style={styles[noun]}>
      <Touchable
        accessibilityHint={`Edits the ${noun}`}
        shrink={1}
        onPress={onEdit}
        onLongPress={showActions}
        style={[styles.padded, styles.text, Boolean(handle) && styles.beside]}
        activeStyle={styles.active}
      >
        {children}
      </Touchable>
      <View style={styles.handle}>{handle}</View>
    </Row>
  );
}

export function StopCard({ stay, handle }: { stay: Stay; handle: ReactNode }): ReactNode {
  const styles = useStyles();
  const data = useData();
  const details = describeStay(stay) || stay.country;
  const disc = (
    <View style={styles.disc}>
      <Text size="tag" colour="onPrimary" allowFontScaling={false}>
        {stay.number}
      </Text>
    </View>
  );
  return (
    <PlanRow mark={disc}>
      <MovableCard
        noun="stop"
        name={stay.city}
        handle={handle}
        onEdit={() => editStop(stay.id)}
        onDelete={() => deleteStop(data, stay)}
      >
        <Text weight={700} colour="primaryDeep">
          {stay.city}
        </Text>
        {Boolean(details) && (
          <Text size="detail" colour="primaryDeep">
            {details}
          </Text>
        )}
      </MovableCard>
    </PlanRow>
  );
}

type AttractionProps = { attraction: Attraction; handle: ReactNode; /** The day on show, if just one. */ on?: string };

export function AttractionCard({ attraction, handle, on }: AttractionProps): ReactNode {
  const styles = useStyles();
  const data = useData();
  const { id, name, day, placeId, note, done } = attraction;
  const details = joinDetails(on ? !day && 'Any day' : day && formatDateAs(day, 'EEE d MMM'), placeId);
  const tick = (
    <>
      <View style={styles.gap} />
      <Checkbox
        label={`Done: ${name}`}
        checked={done}
        onChange={(checked) => attempt(() => data.save('attractions', { id, done: checked }))}
      />
    </>
  );
  return (
    <PlanRow mark={tick}>
      <MovableCard
        noun="attraction"
        name={name}
        handle={handle}
        onEdit={() => editAttraction(id)}
        onDelete={() => deleteAttraction(data, attraction)}
      >
        <Text weight={500} colour={done ? 'secondary' : 'text'}>
          {name}
        </Text>
        {details !== '' && (
          <Text size="detail" colour="secondary">
            {details}
          </Text>
        )}
        {note !== null && (
          <Text size="label" colour={done ? 'secondary' : 'text'} numberOfLines={on ? 12 : 3} style={styles.note}>
            {note}
          </Text>
        )}
      </MovableCard>
    </PlanRow>
  );
}

export function FlightCard({ leg }: { leg: Leg }): ReactNode {
  const styles = useStyles();
  const { flight, from, to } = leg;
  const details = joinDetails(formatDate(flight.date, flight.datePrecision), serviceLabel(leg));
  const time = (
    <View style={styles.time}>
      {flight.depLocal === null ? (
        <Icon name="plane" size={16} colour="primary" />
      ) : (
        <Text size="detail" weight={600} maxFontSizeMultiplier={1.2}>
          {flight.depLocal}
        </Text>
      )}
    </View>
  );
  return (
    <PlanRow mark={time}>
      <Touchable
        aria-label={`${from.code} to ${to.code}, ${details}`}
        shrink={0.98}
        onPress={() => openFlight(leg)}
        style={[styles.padded, styles.flight]}
        activeStyle={styles.active}
      >
        <RouteCodes leg={leg} />
        <Text size="detail" colour="secondary">
          {details}
        </Text>
      </Touchable>
    </PlanRow>
  );
}

const useStyles = themedStyles((colours) => ({
  stop: { borderRadius: CORNERS.card, backgroundColor: colours.primaryTint },
  attraction: { borderRadius: CORNERS.card, backgroundColor: colours.card, boxShadow: colours.cardShadow },
  flight: { borderWidth: 1.5, borderColor: colours.primaryFaded, backgroundColor: colours.page },
  padded: { paddingHorizontal: 14, paddingVertical: 12, borderRadius: CORNERS.card },
  text: { flex: 1 },
  beside: { paddingRight: 4 },
  active: { backgroundColor: colours.quiet },
  handle: { paddingTop: 2 },
  note: { paddingTop: 4 },
  disc: {
    minWidth: 22,
    height: 22,
    paddingHorizontal: 3,
    borderRadius: CORNERS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.primary,
  },
  // These two break the connecting line.
  gap: { position: 'absolute', width: 8, height: 32, backgroundColor: colours.page },
  time: { paddingVertical: 4, backgroundColor: colours.page },
}));
