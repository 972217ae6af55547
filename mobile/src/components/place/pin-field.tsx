import type { Point } from '@godwit/core/geo';
import type { ReactNode } from 'react';

import { Button } from '../button';
import { Field, type Labelled } from '../field';
import { Row } from '../stack';
import { MiniMap } from './mini-map';
import { askForPin } from './pin-picker';

type Props = Labelled & {
  value: Point | undefined;
  /** Where the map opens while there is no pin. */
  near: Point | undefined;
  onChange: (point: Point) => void;
  onClear?: () => void;
};

export function PinField({ value, near, onChange, onClear, ...field }: Props): ReactNode {
  const ask = (): void => askForPin({ title: 'Where is it?', start: value ?? near, onDrop: onChange });
  return (
    <Field {...field}>
      {value && <MiniMap point={value} />}
      <Row gap={8} wrap>
        <Button kind="outlined" compact icon="map-pin" label={value ? 'Move the pin' : 'Drop a pin'} onPress={ask} />
        {value && onClear && <Button kind="text" compact label="Remove the pin" onPress={onClear} />}
      </Row>
    </Field>
  );
}
