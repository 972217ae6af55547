import { joinDetails } from '@godwit/core/format';
import { COLUMN_FIELDS, COLUMN_LABELS, type Columns, type TableLayout, withColumn } from '@godwit/core/import';
import { type ReactNode, useState } from 'react';

import { RowGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { showMenu } from '@/components/menu';
import { Notice } from '@/components/notice';
import { Tag } from '@/components/tag';

const UNUSED = 'Not imported';

/** A spreadsheet's columns, each with what it is read as. It starts open when it needs the person's help. */
export function ColumnMatcher({
  table,
  onChange,
}: {
  table: TableLayout;
  onChange: (columns: Columns) => void;
}): ReactNode {
  const { headings, samples, columns, complete } = table;
  const [open, setOpen] = useState(!complete);
  const found = headings
    .map((heading, place) => ({
      place,
      name: heading || `Column ${place + 1}`,
      field: COLUMN_FIELDS.find((field) => columns[field] === place),
    }))
    .filter(({ place }) => headings[place] || samples[place]);
  const unused = found.filter(({ field }) => !field).map(({ name }) => name);

  const choose = ({ place, name, field: current }: (typeof found)[number]): void =>
    showMenu({
      title: `What does “${name}” hold?`,
      detail: samples[place] && `For example, ${samples[place]}`,
      actions: [undefined, ...COLUMN_FIELDS].map((field) => ({
        label: field ? COLUMN_LABELS[field] : UNUSED,
        selected: field === current,
        onPress: () => onChange(withColumn(columns, place, field)),
      })),
    });

  return (
    <>
      {!complete && <Notice tone="amber" message="Choose the columns that hold the date and the two airports." />}
      <RowGroup>
        <ListRow
          icon="columns"
          title="Columns"
          detail={joinDetails(
            `${found.length - unused.length} of ${found.length} matched`,
            !open && unused.length > 0 && `${UNUSED}: ${unused.join(', ')}`,
          )}
          aria-expanded={open}
          chevron={false}
          trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} colour="secondary" />}
          onPress={() => setOpen(!open)}
        />
        {open &&
          found.map((column) => (
            <ListRow
              key={column.place}
              title={column.name}
              detail={samples[column.place]}
              trailing={
                <Tag
                  label={column.field ? COLUMN_LABELS[column.field] : UNUSED}
                  tone={column.field ? 'primary' : 'quiet'}
                />
              }
              onPress={() => choose(column)}
            />
          ))}
      </RowGroup>
    </>
  );
}
