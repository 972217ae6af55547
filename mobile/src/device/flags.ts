/** Whether this device draws a flag emoji as a flag. Every phone does. */
export const drawsFlags = (): boolean => true;
