const KB = 1024;
export const MB = 1024 * KB;
const GB = 1024 * MB;

/** Such as 340 kB, 1.2 MB or 5 GB. */
export function formatBytes(bytes: number): string {
  if (bytes < 1000 * KB) return `${Math.ceil(bytes / KB)} kB`;
  const [size, unit] = bytes < 1000 * MB ? [MB, 'MB'] : [GB, 'GB'];
  return `${Number((bytes / size).toFixed(1))} ${unit}`;
}
