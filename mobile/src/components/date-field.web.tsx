import {
  addDays,
  localDate,
  readTypedDate,
  readTypedTime,
  type RoughDate,
  writeRoughDate,
} from '@godwit/core/calendar';
import { formatDate, formatRoughDate } from '@godwit/core/format';
import { type ReactNode, useState } from 'react';

import { Calendar } from './calendar';
import type { DateFieldProps, TimeFieldProps } from './date-field.types';
import { IconButton } from './icon-button';
import { closeSheet, showSheet } from './sheet';
import { TextField, type TextFieldProps } from './text-field';

// A date with no year is the one within half a year of so many days from today:
// eleven months back and one ahead for the past, and otherwise three back and nine ahead.
const USUAL_DAY = { past: -152, plans: 91 };

type TidiedProps = TextFieldProps & { read: (typed: string) => string | undefined; unreadable: string };

/** Shows text as it is typed, and once the focus leaves, the tidy value or that it can't be read. */
function TidiedField({ value, onChange, read, unreadable, error, ...props }: TidiedProps): ReactNode {
  const [typed, setTyped] = useState<string>();
  return (
    <TextField
      {...props}
      value={typed ?? value}
      error={error ?? (typed === undefined && value?.trim() && !read(value) ? unreadable : undefined)}
      onChange={(text) => {
        setTyped(text);
        onChange(read(text) ?? text);
      }}
      onBlur={() => setTyped(undefined)}
    />
  );
}

export function DateField({ value, rough, near, past, ...props }: DateFieldProps): ReactNode {
  const today = localDate();
  const nearDate = readTypedDate(near ?? '', today)?.date;
  const around = nearDate ?? addDays(today, USUAL_DAY[past ? 'past' : 'plans']);
  const read = (text: string | null | undefined): RoughDate | undefined => {
    const date = readTypedDate(text ?? '', today, around);
    return rough || date?.precision === 'day' ? date : undefined;
  };
  const current = read(value);

  function openCalendar(): void {
    const onPick = (date: string): void => {
      closeSheet();
      props.onChange(date);
    };
    showSheet({
      title: props.label,
      content: <Calendar start={current?.date ?? nearDate ?? today} chosen={value} rough={rough} onPick={onPick} />,
    });
  }

  return (
    <TidiedField
      {...props}
      example={formatDate(nearDate ?? today)}
      unreadable="Enter a date such as 12 Oct 2026."
      value={current ? formatRoughDate(current) : value}
      read={(text) => {
        const date = read(text);
        return date && writeRoughDate(date);
      }}
      trailing={
        <IconButton kind="bare" icon="calendar" colour="secondary" label="Open the calendar" onPress={openCalendar} />
      }
    />
  );
}

export function TimeField(props: TimeFieldProps): ReactNode {
  const clear = (
    <IconButton
      kind="bare"
      icon="x"
      colour="secondary"
      label="Clear the time"
      tabIndex={-1}
      onPress={() => props.onChange('')}
    />
  );
  return (
    <TidiedField
      {...props}
      inputMode="decimal"
      read={readTypedTime}
      unreadable="Enter a time such as 08:25."
      trailing={Boolean(props.value) && clear}
    />
  );
}
