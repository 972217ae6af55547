import { formatCount } from '@godwit/core/format';
import type { Point } from '@godwit/core/geo';
import type { Trip } from '@godwit/core/records';
import { inTrip, legsInTrip, placesOf } from '@godwit/core/trips';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Chip } from '@/components/chips';
import { EmptyState } from '@/components/empty-state';
import { FormFrame } from '@/components/form-frame';
import { useLeaveGuard } from '@/components/leave-guard';
import { MissingScreen } from '@/components/missing-screen';
import { goBack } from '@/components/navigation';
import { Notice } from '@/components/notice';
import { Paged } from '@/components/paged';
import { askForPin } from '@/components/place/pin-picker';
import { Column, Row } from '@/components/stack';
import { attempt, showToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useLog } from '@/data/log';
import { useRecord, useRecords } from '@/data/records';
import { pictures } from '@/device/pictures';

import { LabelledProgress } from '../upload-progress';
import { DraftRow } from './draft-row';
import { type Draft, useDrafts } from './use-drafts';

const PAGE_SIZE = 24;

const SOURCES = [
  { source: 'library', label: 'Choose photos', icon: 'image' },
  { source: 'camera', label: 'Take one', icon: 'camera' },
] as const;

const REFUSALS = {
  library: 'Godwit isn’t allowed to see your photos. Allow it in Settings, then try again.',
  camera: 'Godwit isn’t allowed to use the camera. Allow it in Settings, then try again.',
};

function askWhere(unplaced: number, ticked: number): string {
  if (unplaced === 1) return 'One photo has no location. Where was it taken?';
  const which = ticked > 0 ? `the ${ticked} ticked` : 'them all, or tick some first';
  return `${unplaced} photos have no location. Choose a place for ${which}.`;
}

function AddPhotos({ trip }: { trip: Trip }): ReactNode {
  const { drafts, progress, leftOut, refused, choose, change, discard, saveAll } = useDrafts(trip.id);
  const places = placesOf(inTrip(useRecords('stops'), trip.id), legsInTrip(useLog(), trip.id));
  const leaving = useLeaveGuard(drafts.length > 0);
  const saving = useAction(async () => {
    if (!(await saveAll())) return;
    showToast(`${formatCount(drafts.length, 'photo')} added`);
    await leaving(() => goBack(`/trips/${trip.id}/photos`));
  });

  const unplaced = drafts.filter(({ place }) => !place);
  const ticked = unplaced.filter((draft) => draft.ticked);
  const next = ticked.length > 0 ? ticked : unplaced;
  const working = progress !== undefined;

  const placeAll = (some: Draft[], { lat, lon }: Point): void =>
    change(
      some.map(({ id }) => id),
      { place: { lat, lon } },
    );
  const dropPinFor = (some: Draft[]): void =>
    askForPin({
      title: some.length > 1 ? `Where were these ${some.length} taken?` : 'Where was it taken?',
      start: some[0].place ?? drafts.findLast(({ place }) => place)?.place,
      places,
      onDrop: (point) => placeAll(some, point),
    });

  const sources = SOURCES.map(({ source, ...button }, index) => (
    <Button
      key={source}
      {...button}
      kind={index === 0 && drafts.length === 0 ? 'filled' : 'outlined'}
      disabled={working}
      onPress={() => attempt(() => choose(source))}
      style={{ flexGrow: 1 }}
    />
  ));

  return (
    <FormFrame
      title="Add photos"
      subtitle={progress ? <LabelledProgress {...progress} /> : trip.name}
      saveLabel={drafts.length > 0 ? `Save ${formatCount(drafts.length, 'photo')}` : 'Save photos'}
      saving={saving.busy}
      disabled={!saving.busy && (drafts.length === 0 || unplaced.length > 0 || working)}
      error={saving.error}
      onSave={saving.run}
    >
      {drafts.length > 0 ? (
        <Row gap={8} wrap>
          {sources}
        </Row>
      ) : (
        <EmptyState
          icon="image"
          title="Put them on the map"
          message="Each photo is pinned where it was taken. If one doesn’t say where that was, you can place it yourself."
        >
          {sources}
        </EmptyState>
      )}
      {refused && (
        <Notice message={REFUSALS[refused]}>
          <Button
            compact
            kind="outlined"
            label="Open Settings"
            onPress={() => attempt(() => pictures.openSettings?.())}
          />
        </Notice>
      )}
      {leftOut.map((message) => (
        <Notice key={message} message={message} />
      ))}
      {unplaced.length > 0 && (
        <Notice tone="amber" message={askWhere(unplaced.length, ticked.length)}>
          {places.map((place) => (
            <Chip key={place.name} label={place.name} onPress={() => placeAll(next, place)} />
          ))}
          <Chip icon="map-pin" label="Drop a pin" onPress={() => dropPinFor(next)} />
        </Notice>
      )}
      <Column gap={8} style={saving.busy && { pointerEvents: 'none' }}>
        <Paged rows={drafts} pageSize={PAGE_SIZE}>
          {(shown) =>
            shown.map((draft, index) => (
              <DraftRow
                key={draft.id}
                draft={draft}
                name={`photo ${index + 1}`}
                tickable={!draft.place && unplaced.length > 1}
                onChange={(fields) => change([draft.id], fields)}
                onPlace={() => dropPinFor([draft])}
                onDiscard={() => discard(draft.id)}
              />
            ))
          }
        </Paged>
      </Column>
    </FormFrame>
  );
}

export function AddPhotosScreen(): ReactNode {
  const trip = useRecord('trips', useLocalSearchParams<{ tripId: string }>().tripId);
  return trip ? <AddPhotos trip={trip} /> : <MissingScreen noun="trip" />;
}
