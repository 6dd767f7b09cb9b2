import type { paths } from '@/api/schema';

import type { Account } from './accounts';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWithMethod<RouteMethod extends Method> = {
  [Path in keyof paths]: paths[Path][RouteMethod] extends undefined ? never : Path;
}[keyof paths];

type UrlParameters<Operation, Location extends string> = Operation extends {
  parameters: { [Key in Location]?: infer Values };
}
  ? { [Name in keyof NonNullable<Values>]: string }
  : never;

type RequestBody<Operation> = Operation extends { requestBody?: { content: infer Content } }
  ? Content[keyof Content]
  : undefined;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends {
      content: { 'application/json': infer Body };
    }
    ? Body
    : void
  : never;

export type RouteRequest<Operation = unknown> = {
  params: UrlParameters<Operation, 'path'>;
  /** Values are strings, as in the URL. */
  query: UrlParameters<Operation, 'query'>;
  /** The JSON body, or the fields of a form. */
  body: RequestBody<Operation>;
  viewer: Account | null;
  /** Returns the viewer, or answers 401 to a guest. */
  requireMember(): Account;
};

export type Route = { method: Method; path: string; handle(request: never): unknown };

/** Declares a route of the OpenAPI file. `handle` returns the success body, or any Response. */
export function defineRoute<RouteMethod extends Method, Path extends PathWithMethod<RouteMethod>>(
  method: RouteMethod,
  path: Path,
  handle: (
    request: RouteRequest<paths[Path][RouteMethod]>,
  ) => ResponseBody<paths[Path][RouteMethod]> | Response,
): Route {
  return { method, path, handle };
}
