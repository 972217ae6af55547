import type { Leg } from '@godwit/core/flights';
import type { Edit } from '@godwit/core/sync';
import { router } from 'expo-router';

export function addTrip(): void {
  router.push('/trips/edit');
}

export function openTrip(id: string): void {
  router.push(`/trips/${id}`);
}

export function editTrip(id: string): void {
  router.push({ pathname: '/trips/edit', params: { id } });
}

/** The edits that put flights in a trip. */
export function linking(legs: readonly Leg[], tripId: string): Edit[] {
  return legs.map(({ flight: { id } }) => ({ entity: 'flights', record: { id, tripId } }));
}
