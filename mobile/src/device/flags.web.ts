const SIZE = 16;
let known: boolean | undefined;

function drawsInColour(emoji: string): boolean {
  const context = Object.assign(document.createElement('canvas'), { width: SIZE, height: SIZE }).getContext('2d');
  if (!context) return false;
  context.font = `${SIZE}px sans-serif`;
  context.fillText(emoji, 0, SIZE);
  // Letters and empty boxes come out black, with no red in them.
  return context.getImageData(0, 0, SIZE, SIZE).data.some((value, index) => index % 4 === 0 && value > 128);
}

/** Whether this browser draws a flag emoji as a flag. Windows, and any system with no emoji font, doesn't. */
export const drawsFlags = (): boolean => (known ??= drawsInColour('🇨🇭'));
