import { localDate, readTypedDate, writeRoughDate } from '@godwit/core/calendar';
import { formatRoughDate } from '@godwit/core/format';
import { RefusedError } from '@godwit/core/records';
import { type ReactNode, useState } from 'react';

import { ApplePicker, openAndroidPicker, type Picking } from '@/device/system-picker';
import { useColours } from '@/theme/theme';

import { Button } from './button';
import type { DateFieldProps, TimeFieldProps } from './date-field.types';
import { PickerField } from './picker-field';
import { Answers, askForText } from './questions';
import { closeSheet, showSheet } from './sheet';
import { Column } from './stack';

function PickerSheet({ mode, value, onPick }: Picking): ReactNode {
  const [picked, setPicked] = useState(value);
  const { primary } = useColours();
  return (
    <>
      <Column align="center">
        <ApplePicker mode={mode} value={picked} onPick={setPicked} accent={primary} />
      </Column>
      <Answers
        confirm={`Set ${mode}`}
        onConfirm={() => {
          closeSheet();
          onPick(picked);
        }}
      />
    </>
  );
}

function openPicker(title: string, picking: Picking): void {
  if (process.env.EXPO_OS === 'android') openAndroidPicker(picking);
  else showSheet({ title, closeLabel: null, content: <PickerSheet {...picking} /> });
}

export function DateField({ value, onChange, rough, near, past: _past, ...field }: DateFieldProps): ReactNode {
  const current = readTypedDate(value ?? '', localDate());

  function pick(): void {
    const start = new Date(`${current?.date ?? (near || localDate())}T12:00Z`);
    openPicker(field.label, {
      mode: 'date',
      value: start,
      onPick: (date) => onChange(date.toISOString().slice(0, 10)),
    });
  }

  function setTyped(text: string): void {
    const typed = readTypedDate(text, localDate());
    if (!typed)
      throw new RefusedError({ code: 'invalid', message: 'Enter a month and year, such as Oct 1998, or just a year.' });
    onChange(writeRoughDate(typed));
  }

  const askRoughly = (): void =>
    askForText({
      title: 'Roughly when?',
      label: 'Month or year',
      example: 'Oct 1998',
      confirm: 'Set date',
      onSave: setTyped,
    });

  return (
    <Column>
      <PickerField
        {...field}
        icon="calendar"
        placeholder="Choose a date"
        shown={current && formatRoughDate(current)}
        onPress={pick}
        onClear={field.optional ? () => onChange('') : undefined}
      />
      {rough && (
        <Column align="flex-end">
          <Button kind="text" compact label="Only know the month or year?" onPress={askRoughly} />
        </Column>
      )}
    </Column>
  );
}

export function TimeField({ value, onChange, example: _example, ...field }: TimeFieldProps): ReactNode {
  function pick(): void {
    const start = new Date(`2000-01-01T${value || '12:00'}Z`);
    openPicker(field.label, {
      mode: 'time',
      value: start,
      onPick: (time) => onChange(time.toISOString().slice(11, 16)),
    });
  }
  return (
    <PickerField
      {...field}
      icon="clock"
      placeholder="Add time"
      shown={value ?? undefined}
      onPress={pick}
      onClear={() => onChange('')}
    />
  );
}
