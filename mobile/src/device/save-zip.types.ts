/** Fetches a zip that may be far too large for memory, and hands it to the person. */
export type SaveZip = (zip: { url: string; headers: Record<string, string>; name: string }) => Promise<void>;
