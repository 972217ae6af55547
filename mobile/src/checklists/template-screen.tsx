import { formatCount, joinDetails } from '@godwit/core/format';
import type { Template } from '@godwit/core/records';
import { oneAtATime } from '@godwit/core/sync';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { InnerHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { showMenu } from '@/components/menu';
import { MissingScreen } from '@/components/missing-screen';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useData } from '@/data/context';
import { useOpenRecord, useRecord } from '@/data/records';

import { askForTemplate, askToRename, startChecklist } from './actions';
import { AddLine } from './add-line';
import { LineList } from './line-list';
import type { Line } from './line-row';

/** A template's lines have no ids. These come from their words, so a line keeps its own when it is moved. */
function withIds(items: Template['items']): Line[] {
  const seen = new Map<string, number>();
  return items.map((item) => {
    const words = JSON.stringify([item.text, item.category]);
    seen.set(words, (seen.get(words) ?? 0) + 1);
    return { ...item, id: `${words}${seen.get(words)}` };
  });
}

const inserted = (lines: Line[], at: number, line: Line): Line[] => [...lines.slice(0, at), line, ...lines.slice(at)];

function OpenTemplate({ template }: { template: Template }): ReactNode {
  const { id, name, items } = template;
  const data = useData();
  const [inTurn] = useState(oneAtATime);
  const deleted = useRecord('templates', id) === undefined;
  const shown = withIds(items);

  // All the lines are one record, so each change waits for the last and builds on it.
  const change = (edit: (lines: Line[]) => Template['items']): Promise<void> =>
    inTurn(() =>
      data.save('templates', { id, items: edit(withIds(data.engine.find('templates', id)?.items ?? items)) }),
    );

  function move(lineId: string, toIndex: number, group: Line[]): Promise<void> {
    return change((lines) => {
      const [from, to] = [lineId, group[toIndex].id].map((wanted) => lines.findIndex((line) => line.id === wanted));
      return from < 0 || to < 0
        ? lines
        : inserted(
            lines.filter((line) => line.id !== lineId),
            to,
            lines[from],
          );
    });
  }

  async function removeLine(removed: Line): Promise<() => unknown> {
    await change((lines) => lines.filter((line) => line.id !== removed.id));
    return () => change((lines) => inserted(lines, shown.indexOf(removed), removed));
  }

  async function remove(): Promise<void> {
    await data.remove('templates', id);
    goBack('/checklists');
    showToast('Template deleted', { label: 'Undo', onPress: () => data.save('templates', { id }) });
  }

  function showActions(): void {
    showMenu({
      title: name,
      actions: [
        {
          label: 'Start a checklist from it',
          icon: 'check-square',
          onPress: () => startChecklist(data, template, null),
        },
        { label: 'Rename template', icon: 'edit-2', onPress: () => askToRename(data, 'templates', template) },
        {
          label: 'Duplicate template',
          icon: 'copy',
          onPress: () => askForTemplate(data, 'Duplicate template', { name: `${name} copy`, items }),
        },
        {
          label: 'Delete template',
          detail: 'Checklists made from it stay',
          icon: 'trash-2',
          danger: true,
          onPress: remove,
        },
      ],
    });
  }

  const header = (
    <InnerHeader
      title={name}
      subtitle={joinDetails('Template', items.length > 0 && formatCount(items.length, 'item'))}
      onBack={() => goBack('/checklists')}
    >
      <IconButton icon="more-horizontal" label="Template actions" onPress={showActions} />
    </InnerHeader>
  );

  return (
    <Screen
      header={header}
      footer={<AddLine lines={items} deleted={deleted} onAdd={(added) => change((lines) => [...lines, ...added])} />}
    >
      {items.length === 0 && (
        <Text colour="secondary">Add what you always take. Each checklist made from this gets its own copy.</Text>
      )}
      <LineList
        lines={shown}
        onChange={(lineId, changed) =>
          change((lines) => lines.map((line) => (line.id === lineId ? { ...line, ...changed } : line)))
        }
        onMove={move}
        onDelete={removeLine}
      />
    </Screen>
  );
}

export function TemplateScreen(): ReactNode {
  const template = useOpenRecord('templates', useLocalSearchParams<{ id: string }>().id);
  return template ? <OpenTemplate template={template} /> : <MissingScreen noun="template" />;
}
