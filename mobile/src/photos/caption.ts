import { photoSchema, RefusedError, refusalFrom } from '@godwit/core/records';

import { askForText } from '@/components/questions';

/** A blank answer removes the caption. */
export function askForCaption(caption: string | null, onSave: (caption: string | null) => unknown): void {
  askForText({
    title: caption ? 'Edit the caption' : 'Add a caption',
    label: 'Caption',
    placeholder: 'Fuji, out of the cloud at last',
    initial: caption ?? '',
    confirm: 'Save caption',
    onSave(text) {
      const checked = photoSchema.shape.caption.safeParse(text);
      if (!checked.success) throw new RefusedError(refusalFrom(checked.error));
      return onSave(checked.data);
    },
  });
}
