import { DOCUMENT_TYPES } from '@godwit/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Form } from '@/components/form';
import { MissingScreen } from '@/components/missing-screen';
import { goBack, useLeaveDeleted } from '@/components/navigation';
import { showToast } from '@/components/toast';
import { useField } from '@/components/use-field';
import { useData } from '@/data/context';

import { deleteDocument } from '../actions';
import { LockGate } from '../lock/lock-gate';
import { useLockState } from '../lock/lock-state';
import { AttachmentField } from './attachment-field';
import { DocumentFields } from './document-fields';
import { type CheckedDraft, draftOf, draftSchema, saveDraft } from './draft';

/** `id` edits a document. `tripId` and `type` start a new one in a trip, or of a type. */
type Params = { id?: string; tripId?: string; type?: string };

export function DocumentFormScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const leaveDeleted = useLeaveDeleted('documents/[id]', '/documents');
  const data = useData();
  const [edited] = useState(() => data.engine.find('documents', params.id ?? ''));
  const [preparing, setPreparing] = useState(false);

  const tripId = data.engine.find('trips', params.tripId ?? '')?.id;
  const type = DOCUMENT_TYPES.find((name) => name === params.type);
  // Held outside the gate, so that what has been typed is still there after the lock has closed and been opened.
  const form = useForm({ defaultValues: draftOf(edited ?? { tripId, type }), resolver: zodResolver(draftSchema) });
  const attachmentField = useField(form.control, 'attachment');
  const { isDirty } = useFormState({ control: form.control });
  // A document can be added without unlocking. Any other form hides when the lock closes.
  const [gated] = useState(!useLockState().locked || edited !== undefined);

  async function save(draft: CheckedDraft): Promise<void> {
    await saveDraft(data, draft, edited);
    showToast('Document saved');
    goBack('/documents');
  }

  async function remove(): Promise<void> {
    if (edited && (await deleteDocument(data, edited))) leaveDeleted();
  }

  if (params.id && !edited) return <MissingScreen noun="document" />;
  const screen = (
    <Form
      form={form}
      title={edited ? 'Edit document' : 'Add document'}
      saveLabel="Save document"
      disabled={preparing}
      unsaved={preparing}
      onSave={save}
      remove={edited && { label: 'Delete document', onPress: remove }}
    >
      <DocumentFields
        control={form.control}
        attachment={<AttachmentField {...attachmentField} preparing={preparing} onPreparing={setPreparing} />}
      />
    </Form>
  );
  if (!gated) return screen;
  return (
    <LockGate title={edited?.title ?? 'Add document'} unsaved={isDirty}>
      {screen}
    </LockGate>
  );
}
