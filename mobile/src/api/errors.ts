import { RefusedError, refusalSchema } from '@godwit/core/records';
import { AxiosError, isAxiosError } from 'axios';

/** For a reply that isn't what our server sends, such as a hotel's Wi-Fi page. It counts as no reply. */
export function notOurServer(): AxiosError {
  return new AxiosError('Something else answered in the server’s place.', AxiosError.ERR_BAD_RESPONSE);
}

/** The server's reason, if a failed request was answered in our error format and not by something in between. */
export function refusalIn(error: unknown): RefusedError | undefined {
  if (error instanceof RefusedError) return error;
  const response = isAxiosError<{ error?: unknown } | null>(error) ? error.response : undefined;
  const refusal = refusalSchema.safeParse(response?.data?.error).data;
  return refusal && new RefusedError(refusal, response?.status);
}

/** Any failure, as a sentence for a person. */
export function messageOf(error: unknown): string {
  const refused = refusalIn(error);
  if (refused) return refused.message;
  return isAxiosError(error)
    ? 'Godwit can’t reach its server. Check your connection and try again.'
    : 'That didn’t work. Try again.';
}
