import { z } from 'zod';

import type { Schemas } from '@/api/types';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z
    .array(z.object({ field: z.string(), code: z.string(), message: z.string() }))
    .catch([]),
  details: z.record(z.string(), z.unknown()).nullable().catch(null),
});

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly name = 'ApiError';
  readonly status: number;
  /** `unexpected_response` when the body is not the API's, as in a proxy's 502 page. */
  readonly code: string;
  readonly fieldErrors: Schemas['FieldError'][];
  readonly details: Record<string, unknown> | null;
  readonly retryAfterSeconds: number | null;

  constructor(status: number, body: unknown, retryAfterHeader?: string | null) {
    const errorBody = errorBodySchema.safeParse(body).data;
    super(errorBody?.message ?? `The server answered with status ${status}.`);
    this.status = status;
    this.code = errorBody?.code ?? 'unexpected_response';
    this.fieldErrors = errorBody?.fieldErrors ?? [];
    this.details = errorBody?.details ?? null;
    this.retryAfterSeconds = Number(retryAfterHeader) || null;
  }

  /** False when a proxy or a marina's Wi-Fi login page answered instead of the API. */
  get isFromApi(): boolean {
    return this.code !== 'unexpected_response';
  }
}

/** No complete response arrived. The server may still have received the request. */
export class NetworkError extends Error {
  readonly name = 'NetworkError';
}
