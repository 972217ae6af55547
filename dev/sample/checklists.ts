import { starterTemplates } from '@godwit/core/checklists';
import { orderAtEnd } from '@godwit/core/records';

import type { ApiClient } from '../api-client.ts';

const ON_SAFARI = [
  'Binoculars',
  'Malaria tablets',
  'Sun hat',
  'A fleece for dawn drives',
  'Insect repellent',
  'Spare camera battery',
];

export async function seedChecklists(api: ApiClient): Promise<void> {
  const starters = starterTemplates();
  await api.save('templates', ...starters);

  const trip = (await api.list('trips')).find(({ name }) => name === 'Kenya safari');
  const [{ id: checklistId }] = await api.save('checklists', { name: 'Safari packing', tripId: trip?.id });
  const lines = [...starters[1].items, ...ON_SAFARI.map((text) => ({ text, category: 'On safari' }))];
  await api.save(
    'items',
    ...lines.map((line, index) => ({
      ...line,
      checklistId,
      order: orderAtEnd([], index),
      checked: index < 3 || index % 5 === 0,
    })),
  );
}
