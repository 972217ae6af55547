import { searchAirports } from '@godwit/core/reference';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSlice } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { columnStyle } from '@/components/screen';
import { closeSheet, showSheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { Tag } from '@/components/tag';
import { GroupLabel } from '@/components/text';
import { AirportSearch } from '@/flights/form/airport-search';

import type { ReviewItem } from './review-items';

function pickAirport(written: string, onPick: (id: number) => void): void {
  const likely = searchAirports(written.split(/[/(,]/)[0].slice(0, 40)).map(({ id }) => id);
  const pick = (id: number): void => {
    closeSheet();
    onPick(id);
  };
  showSheet({
    title: `Which airport is “${written}”?`,
    detail: 'Your choice goes for every row that names it.',
    content: <AirportSearch label="Airport" onPick={pick} visits={new Map()} likely={likely} offered />,
  });
}

type Props = {
  item: ReviewItem;
  onPickAirport: (written: string, id: number) => void;
  onWant: (line: number, wanted: boolean) => void;
};

export function ReviewRow({ item, onPickAirport, onWant }: Props): ReactNode {
  const { title, detail, heading, closes } = item;
  return (
    <View style={columnStyle()}>
      {heading !== undefined && (
        <View style={styles.heading}>
          <GroupLabel>{heading}</GroupLabel>
        </View>
      )}
      <CardSlice opens={heading !== undefined} closes={closes}>
        {item.kind === 'airport' ? (
          <ListRow
            title={title}
            detail={detail}
            trailing={<Tag label={item.code ?? 'Choose'} tone={item.code ? 'primary' : 'amber'} />}
            onPress={() => pickAirport(title, (id) => onPickAirport(item.written, id))}
          />
        ) : item.kind === 'near' ? (
          <SwitchRow
            title={title}
            detail={detail}
            value={item.wanted}
            onChange={(wanted) => onWant(item.line, wanted)}
          />
        ) : (
          <ListRow title={title} detail={detail} />
        )}
      </CardSlice>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 20, paddingBottom: 8 } });
