import type { Photo } from '@godwit/core/records';
import { inTrip, placesOf } from '@godwit/core/trips';

import { showMenu } from '@/components/menu';
import { askForPin } from '@/components/place/pin-picker';
import { askToConfirm } from '@/components/questions';
import { showToast } from '@/components/toast';
import { chooseTrip } from '@/components/trip-field';
import type { Data } from '@/data/open-data';

import { askForCaption } from '../caption';

export function editCaption({ save }: Data, { id, caption }: Photo): void {
  askForCaption(caption, (next) => save('photos', { id, caption: next }));
}

export function movePin({ engine, save }: Data, photo: Photo): void {
  askForPin({
    title: 'Move the pin',
    start: photo,
    places: placesOf(inTrip(engine.list('stops'), photo.tripId), []),
    onDrop: (point) => save('photos', { id: photo.id, ...point }),
  });
}

function moveToTrip({ engine, save }: Data, { id, tripId }: Photo): void {
  chooseTrip({
    trips: engine.list('trips'),
    chosen: tripId,
    none: 'No trip',
    onChoose: (next) => save('photos', { id, tripId: next }),
  });
}

async function setAsCover({ save }: Data, tripId: string, coverPhotoId: string): Promise<void> {
  await save('trips', { id: tripId, coverPhotoId });
  showToast('It’s now the trip’s cover');
}

/** Asks first, and resolves to whether the photo was deleted. */
async function deletePhoto({ remove }: Data, { id }: Photo): Promise<boolean> {
  const agreed = await askToConfirm({
    title: 'Delete this photo?',
    detail: 'It leaves Godwit for good, on all your devices. Your photo library isn’t touched.',
    confirm: 'Delete photo',
    cancel: 'Keep it',
  });
  if (agreed) await remove('photos', id);
  return agreed;
}

export function showPhotoMenu(data: Data, photo: Photo, onDeleted: () => void): void {
  const { id, tripId, caption } = photo;
  showMenu({
    title: caption ?? 'This photo',
    actions: [
      { label: caption ? 'Edit caption' : 'Add caption', icon: 'edit-2', onPress: () => editCaption(data, photo) },
      tripId !== null && { label: 'Set as cover', icon: 'star', onPress: () => setAsCover(data, tripId, id) },
      { label: 'Move the pin', icon: 'map-pin', onPress: () => movePin(data, photo) },
      data.engine.list('trips').length > 0 && {
        label: tripId ? 'Move to another trip' : 'Add to a trip',
        icon: 'briefcase',
        onPress: () => moveToTrip(data, photo),
      },
      {
        label: 'Delete photo',
        icon: 'trash-2',
        danger: true,
        onPress: async () => (await deletePhoto(data, photo)) && onDeleted(),
      },
    ],
  });
}
