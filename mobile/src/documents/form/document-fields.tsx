import { WORDING } from '@godwit/core/documents';
import { DOCUMENT_TYPES, type DocumentType } from '@godwit/core/records';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { ChoiceField } from '@/components/choice-field';
import { DateField } from '@/components/date-field';
import { FieldGroup, SideBySide } from '@/components/form-layout';
import { TextField } from '@/components/text-field';
import { TripField } from '@/components/trip-field';
import { useField } from '@/components/use-field';

import type { CheckedDraft, Draft } from './draft';

const TYPE_NAMES = Object.fromEntries(DOCUMENT_TYPES.map((type) => [type, WORDING[type].name]));

type Props = { control: Control<Draft, unknown, CheckedDraft>; attachment: ReactNode };

export function DocumentFields({ control, attachment }: Props): ReactNode {
  const type = useField(control, 'type');
  const validFrom = useField(control, 'validFrom');
  const words = WORDING[type.value];
  return (
    <>
      <FieldGroup title="Document" detail="The file is encrypted, and kept for offline use.">
        <ChoiceField {...type} label="Type" options={TYPE_NAMES as Record<DocumentType, string>} />
        <TextField {...useField(control, 'title')} label="Title" example={words.examples.title} />
        {attachment}
      </FieldGroup>
      <FieldGroup title="Details" detail="Godwit flags it 30 days before it ends.">
        <TextField
          {...useField(control, 'reference')}
          label={words.reference}
          optional
          example={words.examples.reference}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          {...useField(control, 'provider')}
          label={words.provider}
          optional
          example={words.examples.provider}
          autoCapitalize="words"
        />
        <SideBySide least={200}>
          <DateField {...validFrom} label={words.validFrom} optional />
          <DateField {...useField(control, 'validTo')} label={words.validTo} optional near={validFrom.value} />
        </SideBySide>
        <TripField {...useField(control, 'tripId')} />
        <TextField
          {...useField(control, 'notes')}
          label="Notes"
          optional
          multiline
          example="Emergency line: +44 20 7946 0123"
        />
      </FieldGroup>
    </>
  );
}
