import { type Starter, starterTemplates } from '@godwit/core/checklists';
import { formatCount } from '@godwit/core/format';
import { type Item, orderAtEnd } from '@godwit/core/records';
import type { Edit } from '@godwit/core/sync';
import { router } from 'expo-router';

import { showMenu } from '@/components/menu';
import { askForText } from '@/components/questions';
import type { Data } from '@/data/open-data';
import { newId } from '@/device/ids';

export const byName = (a: { name: string }, b: { name: string }): number => a.name.localeCompare(b.name);

/** Copies of lines, as new items at the end of a list. */
export function newItems(checklistId: string, lines: Starter['items'], existing: readonly Item[] = []): Edit[] {
  return lines.map(({ text, category }, index) => ({
    entity: 'items',
    record: { id: newId(), checklistId, text, category, order: orderAtEnd(existing, index) },
  }));
}

export async function startChecklist(
  { saveAll }: Data,
  { name, items }: Starter,
  tripId: string | null,
): Promise<void> {
  const id = newId();
  await saveAll([{ entity: 'checklists', record: { id, name, tripId } }, ...newItems(id, items)]);
  router.push(`/checklists/${id}`);
}

/** Offers a blank list or a template. Someone with no templates of their own is offered the starters. */
export function addChecklist(data: Data, tripId: string | null): void {
  const own = [...data.engine.list('templates')].sort(byName);
  const startBlank = (): void =>
    askForText({
      title: 'New checklist',
      label: 'Name',
      example: 'Packing',
      confirm: 'Create checklist',
      onSave: (name) => startChecklist(data, { name, items: [] }, tripId),
    });
  showMenu({
    title: 'Add checklist',
    actions: [
      { label: 'Blank checklist', icon: 'plus', onPress: startBlank },
      ...(own.length > 0 ? own : starterTemplates()).map((template) => ({
        label: template.name,
        detail: formatCount(template.items.length, 'item'),
        icon: 'copy' as const,
        onPress: () => startChecklist(data, template, tripId),
      })),
    ],
  });
}

export async function createTemplate({ save }: Data, { name, items }: Starter): Promise<void> {
  const id = newId();
  await save('templates', { id, name, items });
  router.push(`/templates/${id}`);
}

export function askForTemplate(data: Data, title: string, { name, items }: Starter): void {
  askForText({
    title,
    label: 'Name',
    initial: name,
    example: 'Summer holiday',
    confirm: 'Create template',
    onSave: (typed) => createTemplate(data, { name: typed, items }),
  });
}

export function askToRename(
  { save }: Data,
  entity: 'checklists' | 'templates',
  { id, name }: { id: string; name: string },
): void {
  askForText({
    title: 'Rename',
    label: 'Name',
    initial: name,
    confirm: 'Save name',
    onSave: (typed) => save(entity, { id, name: typed }),
  });
}
