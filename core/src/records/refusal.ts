import { z } from 'zod';

export const refusalSchema = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });

/** Why something was not accepted. The message is written for a person. */
export type Refusal = z.output<typeof refusalSchema>;

export class RefusedError extends Error {
  readonly refusal: Refusal;
  /** The HTTP status that the server answers it with. */
  readonly status: number;

  constructor(refusal: Refusal, status = 400) {
    super(refusal.message);
    this.refusal = refusal;
    this.status = status;
  }
}

export function refusalFrom({ issues: [{ message, path }] }: z.ZodError): Refusal {
  return { code: 'invalid', message, field: path.length > 0 ? path.join('.') : undefined };
}
