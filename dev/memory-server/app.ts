import { type Context, Hono } from 'hono';
import { cors } from 'hono/cors';

import openApi from '../../server/openapi.json';
import { type Account, findAccountByToken } from './accounts';
import { allRoutes } from './allRoutes';
import type { Method, Route } from './defineRoute';
import { createErrorResponse, throwError } from './errors';

export const openApiPaths: Record<string, { [Key in Method]?: { responses: object } }> =
  openApi.paths;

function getSuccessStatus({ method, path }: Route): number {
  const statuses = Object.keys(openApiPaths[path][method]?.responses ?? {});
  return Number(statuses.find((status) => status.startsWith('2')));
}

function findViewer({ req }: Context): Account | null {
  const token = req.header('Authorization')?.replace('Bearer ', '');
  return token ? (findAccountByToken(token) ?? throwError(401, 'invalid_token')) : null;
}

function readBody({ req }: Context): Promise<unknown> | undefined {
  const contentType = req.header('Content-Type');
  if (!contentType) return undefined;
  return contentType.includes('json') ? req.json() : req.parseBody();
}

async function handleRequest(route: Route, context: Context): Promise<Response> {
  const viewer = findViewer(context);
  const request = {
    params: context.req.param(),
    query: context.req.query(),
    body: await readBody(context),
    viewer,
    requireMember: () => viewer ?? throwError(401, 'invalid_token'),
  };
  const result = route.handle(request as never);
  if (result instanceof Response) return result;
  const status = getSuccessStatus(route);
  return result === undefined ? new Response(null, { status }) : Response.json(result, { status });
}

/** The API's routes over fixtures, with plain CRUD and no business rule. */
export const memoryServer = new Hono();

memoryServer.use(cors());
memoryServer.notFound(() => createErrorResponse(404, 'not_found'));

// Hono takes the first match, so /places/index must come before /places/{place_id}.
const countParameters = ({ path }: Route) => path.split('{').length;
for (const route of [...allRoutes].sort((a, b) => countParameters(a) - countParameters(b))) {
  const pattern = route.path.replace(/\{(\w+)\}/g, ':$1');
  memoryServer.on(route.method, pattern, (context) => handleRequest(route, context));
}
