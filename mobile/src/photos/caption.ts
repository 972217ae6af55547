import { checked, photoSchema } from '@godwit/core/records';

import { askForText } from '@/components/questions';

/** A blank answer removes the caption. */
export function askForCaption(caption: string | null, onSave: (caption: string | null) => unknown): void {
  askForText({
    title: caption ? 'Edit the caption' : 'Add a caption',
    label: 'Caption',
    example: 'Fuji, out of the cloud at last',
    initial: caption ?? '',
    confirm: 'Save caption',
    onSave: (text) => onSave(checked(photoSchema.shape.caption, text)),
  });
}
