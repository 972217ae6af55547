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

/** The value as its schema tidies it. Throws a RefusedError that names its first fault. */
export function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) throw new RefusedError(refusalFrom(result.error));
  return result.data;
}
