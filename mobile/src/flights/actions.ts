import { type FollowUp, type Leg, routeLabel } from '@godwit/core/flights';
import { formatDate } from '@godwit/core/format';
import { router } from 'expo-router';

import type { IconName } from '@/components/icon';
import { showMenu } from '@/components/menu';
import { askToConfirm } from '@/components/questions';
import { showToast } from '@/components/toast';
import type { Data } from '@/data/open-data';

export const FOLLOW_UP_ACTIONS: { kind: FollowUp; label: string; icon: IconName }[] = [
  { kind: 'return', label: 'Add return flight', icon: 'corner-down-left' },
  { kind: 'onward', label: 'Add next leg', icon: 'arrow-right' },
  { kind: 'again', label: 'Fly again', icon: 'repeat' },
];

export function addFlight(): void {
  router.push('/flights/edit');
}

export function openFlight({ flight }: Leg): void {
  router.push(`/flights/${flight.id}`);
}

export function editFlight({ flight }: Leg): void {
  router.push({ pathname: '/flights/edit', params: { id: flight.id } });
}

export function followUp(kind: FollowUp, { flight }: Leg): void {
  router.push({ pathname: '/flights/edit', params: { kind, after: flight.id } });
}

/** Asks first, then offers Undo. Resolves to whether the flight was deleted. */
export async function deleteFlight({ remove, save }: Data, leg: Leg): Promise<boolean> {
  const { id, date, datePrecision } = leg.flight;
  const detail = `${routeLabel(leg)}, ${formatDate(date, datePrecision)}, leaves your map, timeline and statistics.`;
  if (!(await askToConfirm({ title: 'Delete this flight?', detail, confirm: 'Delete flight', cancel: 'Keep it' })))
    return false;
  await remove('flights', id);
  showToast('Flight deleted', { label: 'Undo', onPress: () => save('flights', { id }) });
  return true;
}

export function showFlightMenu(data: Data, leg: Leg): void {
  showMenu({
    title: routeLabel(leg),
    detail: formatDate(leg.flight.date, leg.flight.datePrecision),
    actions: [
      { label: 'Edit flight', icon: 'edit-2', onPress: () => editFlight(leg) },
      ...FOLLOW_UP_ACTIONS.map(({ kind, ...action }) => ({ ...action, onPress: () => followUp(kind, leg) })),
      { label: 'Delete flight', icon: 'trash-2', danger: true, onPress: () => deleteFlight(data, leg) },
    ],
  });
}
