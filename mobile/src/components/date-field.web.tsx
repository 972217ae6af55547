import { localDate, readTypedDate, readTypedTime, type RoughDate, writeRoughDate } from '@godwit/core/calendar';
import { formatRoughDate } from '@godwit/core/format';
import { type ReactNode, useState } from 'react';

import { Calendar } from './calendar';
import type { DateFieldProps, TimeFieldProps } from './date-field.types';
import { IconButton } from './icon-button';
import { closeSheet, showSheet } from './sheet';
import { TextField, type TextFieldProps } from './text-field';

type TidiedProps = TextFieldProps & { read: (typed: string) => string | undefined };

/** Shows text as it is typed, and the tidy value once the focus leaves. */
function TidiedField({ value, onChange, read, ...props }: TidiedProps): ReactNode {
  const [typed, setTyped] = useState<string>();
  return (
    <TextField
      {...props}
      value={typed ?? value}
      onChange={(text) => {
        setTyped(text);
        onChange(read(text) ?? text);
      }}
      onBlur={() => setTyped(undefined)}
    />
  );
}

export function DateField({ value, rough, near, ...props }: DateFieldProps): ReactNode {
  const read = (text: string | null | undefined): RoughDate | undefined => {
    const date = readTypedDate(text ?? '', localDate());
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
      content: (
        <Calendar start={(current ?? read(near))?.date ?? localDate()} chosen={value} rough={rough} onPick={onPick} />
      ),
    });
  }

  return (
    <TidiedField
      {...props}
      placeholder="12 Oct 2026"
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
  return <TidiedField {...props} inputMode="decimal" read={readTypedTime} trailing={Boolean(props.value) && clear} />;
}
