// The phone's own date and time pickers. Both are run in UTC, so that a value never passes through the device's zone.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

export type Picking = { mode: 'date' | 'time'; value: Date; onPick: (value: Date) => void };

export function openAndroidPicker({ mode, value, onPick }: Picking): void {
  DateTimePickerAndroid.open({
    mode,
    value,
    is24Hour: true,
    timeZoneName: 'UTC',
    onValueChange: (_event, picked) => onPick(picked),
  });
}

export function ApplePicker({ mode, value, onPick, accent }: Picking & { accent: string }): ReactNode {
  return (
    <DateTimePicker
      testID="system-picker"
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale="en-GB"
      timeZoneName="UTC"
      accentColor={accent}
      value={value}
      onValueChange={(_event, picked) => onPick(picked)}
    />
  );
}
