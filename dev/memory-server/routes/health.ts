import { defineRoute, type Route } from '../defineRoute';

export const routes: Route[] = [
  defineRoute('get', '/health', () => ({ status: 'ok' as const, forecast: null })),
];
