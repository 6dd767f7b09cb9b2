import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { appendFileSync, mkdirSync, mkdtempSync, openSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FullConfig } from '@playwright/test';

import {
  type Environment,
  getVenvProgram,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from '../../dev/stack/commands';
import { findFreePort, waitUntilServing } from '../../dev/stack/ports';
import { buildPreview, servePreview } from '../../dev/stack/preview';
import {
  DATABASE_URL,
  dropDatabase,
  getUvicornArguments,
  loadSampleData,
  prepareDatabase,
  writeSampleForecast,
} from '../../dev/stack/server';
import { startSmtpSink } from '../../dev/stack/smtpSink';
import type { Stack } from './stack';

const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, '.cache/e2e-server.log');

type Cleanup = () => unknown;

function createDatabaseUrl(): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/roadstead_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

async function startServer(env: Environment, cleanups: Cleanup[]): Promise<string> {
  const port = await findFreePort();
  mkdirSync(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const log = openSync(SERVER_LOG_PATH, 'w');
  const server = spawn(getVenvProgram('uvicorn'), [...getUvicornArguments(port), '--workers=2'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', log, log],
  });
  const exited = once(server, 'exit');
  cleanups.push(() => server.kill() && exited);

  const apiUrl = `http://127.0.0.1:${port}`;
  await Promise.race([
    waitUntilServing(`${apiUrl}/health`),
    exited.then(() => Promise.reject(new Error(`The server exited. See ${SERVER_LOG_PATH}.`))),
  ]);
  return apiUrl;
}

async function startServices(hasSampleData: boolean, cleanups: Cleanup[]): Promise<Stack> {
  const directory = mkdtempSync(path.join(tmpdir(), 'roadstead-e2e-'));
  cleanups.push(() => rmSync(directory, { recursive: true }));
  const mailLogPath = path.join(directory, 'mail.log');
  writeFileSync(mailLogPath, '');
  const smtpSink = await startSmtpSink((recipient, code) =>
    appendFileSync(mailLogPath, `${recipient} ${code}\n`),
  );
  const preview = await servePreview();
  cleanups.push(smtpSink.stop, preview.stop);

  const serverEnvironment = {
    DATABASE_URL: createDatabaseUrl(),
    DATABASE_POOL_SIZE: '5',
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    FORECAST_DIRECTORY: path.join(directory, 'forecast'),
    CORS_ORIGINS: preview.url,
    CONTACT_EMAIL: 'contact@example.com',
    ...smtpSink.environment,
  };
  cleanups.push(() => dropDatabase(serverEnvironment));
  await prepareDatabase(serverEnvironment);
  await writeSampleForecast(serverEnvironment.FORECAST_DIRECTORY);
  if (hasSampleData) await loadSampleData(serverEnvironment);

  const apiUrl = await startServer(serverEnvironment, cleanups);
  return { apiUrl, previewUrl: preview.url, mailLogPath, serverEnvironment };
}

/** Starts the preview and the real server on a new database. Returns the function that stops. */
export default async function startStack(config: FullConfig): Promise<() => Promise<void>> {
  const cleanups: Cleanup[] = [];
  async function stopStack(): Promise<void> {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }

  const services = startServices(config.metadata.hasSampleData === true, cleanups);
  const build = process.env.SKIP_PREVIEW_BUILD ? undefined : buildPreview();
  await Promise.allSettled([services, build]);
  try {
    await build;
    process.env.E2E_STACK = JSON.stringify(await services);
  } catch (error) {
    await stopStack().catch(console.warn);
    throw error;
  }
  return stopStack;
}
