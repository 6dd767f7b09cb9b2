import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { DEV_DIRECTORY, EXPO_ENVIRONMENT, ROOT_DIRECTORY, runCommand } from './commands';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/preview');

/** An empty page on the preview's origin, from which to fill its storage before the app starts. */
export const BLANK_PAGE_PATH = '/blank';

/** Exports the preview's production bundle. Minifying doubles the time, so it is optional. */
export async function buildPreview({ isMinified = false } = {}): Promise<void> {
  await runCommand(['npm', 'run', 'build:map-page']);
  const options = ['--output-dir', OUTPUT_DIRECTORY, ...(isMinified ? [] : ['--no-minify'])];
  await runCommand(['npx', 'expo', 'export', '--platform', 'web', ...options], {
    cwd: DEV_DIRECTORY,
    env: EXPO_ENVIRONMENT,
  });
}

/** Serves the exported preview on a free port. */
export async function servePreview(): Promise<{ url: string; stop(): void }> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const app = new Hono()
    .get(BLANK_PAGE_PATH, (context) => context.html('<!doctype html>'))
    .use(serveStatic({ root: OUTPUT_DIRECTORY }))
    .use(serveStatic({ root: OUTPUT_DIRECTORY, path: 'index.html' }));
  const server = serve({
    fetch: app.fetch,
    hostname: '127.0.0.1',
    port: 0,
    overrideGlobalObjects: false,
  }) as Server;
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
