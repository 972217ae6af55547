import type { PassCamera } from './pass-camera.types';

/** A browser reads passes from pictures. On a phone, its file chooser offers the camera. */
export const passCamera: PassCamera | undefined = undefined;
