export const LIMITS = {
  flights: 50_000,
  name: 200,
  notes: 5000,
  items: 500,
  photosPerTrip: 500,
  fileBytes: 20 * 1024 * 1024,
  changesPerPush: 500,
} as const;
