import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { Schemas } from '@/api/types';

type ErrorExtras = Partial<Pick<Schemas['ErrorResponse'], 'fieldErrors' | 'details'>>;

export function createErrorResponse(status: number, code: string, extras?: ErrorExtras): Response {
  const body: Schemas['ErrorResponse'] = {
    code,
    message: code,
    fieldErrors: [],
    details: null,
    ...extras,
  };
  return Response.json(body, { status });
}

export function throwError(status: ContentfulStatusCode, code: string): never {
  throw new HTTPException(status, { res: createErrorResponse(status, code) });
}

/** Returns the row with this `id`, or answers 404 with `code`. */
export function getRow<Row extends { id: string }>(
  rows: Row[],
  id: string,
  code = 'not_found',
): Row {
  return rows.find((row) => row.id === id) ?? throwError(404, code);
}
