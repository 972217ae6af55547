import { RefusedError } from '@godwit/core/records';

export const DISK_FAILED = new RefusedError({
  code: 'disk',
  message: 'Godwit couldn’t save to this device. Free up some space and try again.',
});
