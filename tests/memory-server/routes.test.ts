import { allRoutes } from '../../dev/memory-server/allRoutes';
import { openApiPaths } from '../../dev/memory-server/app';

test('the in-memory server has exactly the routes of the OpenAPI file', () => {
  const expectedRoutes = Object.entries(openApiPaths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method} ${path}`),
  );

  const actualRoutes = allRoutes.map(({ method, path }) => `${method} ${path}`);

  expect(actualRoutes.sort()).toEqual(expectedRoutes.sort());
});
