import { formatCount } from '@godwit/core/format';
import { type Attraction, RefusedError, RULES, type Stop } from '@godwit/core/records';
import { atStop } from '@godwit/core/trips';
import { router } from 'expo-router';

import { askToConfirm } from '@/components/questions';
import { showToast } from '@/components/toast';
import type { Data } from '@/data/open-data';

export function addStop(tripId: string): void {
  router.push({ pathname: '/stops/edit', params: { tripId } });
}

export function editStop(id: string): void {
  router.push({ pathname: '/stops/edit', params: { id } });
}

export function addAttraction(stopId: string, day?: string): void {
  router.push({ pathname: '/attractions/edit', params: { stopId, day } });
}

export function editAttraction(id: string): void {
  router.push({ pathname: '/attractions/edit', params: { id } });
}

/** Asks first, and resolves to whether the stop was deleted. */
export async function deleteStop({ engine, remove }: Data, { id, city }: Stop): Promise<boolean> {
  const { length } = atStop(engine.list('attractions'), id);
  const agreed = await askToConfirm({
    title: `Delete the stop at ${city}?`,
    detail: `${length > 0 ? `Its ${formatCount(length, 'attraction')} will go too. ` : ''}This can’t be undone.`,
    confirm: 'Delete stop',
    cancel: 'Keep it',
  });
  if (agreed) await remove('stops', id);
  return agreed;
}

export async function deleteAttraction({ remove, save }: Data, { id }: Attraction): Promise<void> {
  await remove('attractions', id);
  showToast('Attraction deleted', { label: 'Undo', onPress: () => save('attractions', { id }) });
}

/** A form outlasts what it adds to, if another device deletes that. Whatever it saved would then be deleted too. */
export function refuseIfGone({ engine }: Data, entity: 'trips' | 'stops', id: string): void {
  if (!engine.find(entity, id))
    throw new RefusedError({ code: 'not_found', message: `This ${RULES[entity].noun} has been deleted elsewhere.` });
}
