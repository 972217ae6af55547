import { type Starter, starterTemplates } from '@godwit/core/checklists';
import { formatCount } from '@godwit/core/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { InnerHeader } from '@/components/header';
import { ListRow } from '@/components/list-row';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { attempt } from '@/components/toast';
import { useData } from '@/data/context';
import { useRecords } from '@/data/records';
import { usePullToRefresh } from '@/data/syncing';

import { addChecklist, askForTemplate, byName, createTemplate } from './actions';
import { ChecklistRow } from './checklist-row';

const sizeOf = ({ items }: Starter): string =>
  items.length > 0 ? formatCount(items.length, 'item') : 'Nothing on it yet';

/** More → Travel Checklist: the templates, and beneath them every checklist. */
export function ChecklistsScreen(): ReactNode {
  const data = useData();
  const templates = [...useRecords('templates')].sort(byName);
  const checklists = [...useRecords('checklists')].sort(byName);
  const tripNames = new Map(useRecords('trips').map(({ id, name }) => [id, name]));
  const starters = starterTemplates().filter(({ name }) => !templates.some((own) => own.name === name));
  const newTemplate = (): void => askForTemplate(data, 'New template', { name: '', items: [] });

  return (
    <Screen
      refresh={usePullToRefresh()}
      header={<InnerHeader title="Travel Checklist" onBack={() => goBack('/more')} />}
    >
      {templates.length === 0 ? (
        <EmptyState
          icon="check-square"
          title="No templates yet"
          message="Write down what you take once, and start each trip’s checklist from it."
        >
          <Button label="New template" onPress={newTemplate} />
        </EmptyState>
      ) : (
        <RowGroup label="Templates">
          {templates.map((template) => (
            <ListRow
              key={template.id}
              icon="list"
              title={template.name}
              detail={sizeOf(template)}
              onPress={() => router.push(`/templates/${template.id}`)}
            />
          ))}
          <ListRow icon="plus" title="New template" chevron={false} onPress={newTemplate} />
        </RowGroup>
      )}
      <RowGroup label={templates.length === 0 ? 'Or start from one of these' : 'Ready-made templates'}>
        {starters.map((starter) => (
          <ListRow
            key={starter.name}
            icon="list"
            title={starter.name}
            detail={sizeOf(starter)}
            chevron={false}
            trailing={
              <Text size="label" weight={600} colour="primary">
                Copy
              </Text>
            }
            onPress={() => attempt(() => createTemplate(data, starter))}
          />
        ))}
      </RowGroup>
      <RowGroup label="Checklists">
        {checklists.map((checklist) => (
          <ChecklistRow key={checklist.id} checklist={checklist} tripName={tripNames.get(checklist.tripId ?? '')} />
        ))}
        <ListRow icon="plus" title="Add checklist" chevron={false} onPress={() => addChecklist(data, null)} />
      </RowGroup>
    </Screen>
  );
}
