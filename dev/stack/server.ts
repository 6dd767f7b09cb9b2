import { existsSync } from 'node:fs';

import {
  DEV_DIRECTORY,
  type Environment,
  getVenvProgram,
  runCommand,
  SERVER_DIRECTORY,
} from './commands';

/** PostgreSQL's Unix socket, as the current user. */
export const DATABASE_URL = process.env.DATABASE_URL || 'postgresql:///roadstead_dev';

function runPython(args: string[], env: Environment = {}): Promise<string> {
  if (!existsSync(getVenvProgram('uvicorn'))) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  return runCommand([getVenvProgram('python'), ...args], { cwd: DEV_DIRECTORY, env });
}

export function runServerCommand([name, ...args]: string[], env: Environment): Promise<string> {
  return runCommand([getVenvProgram(name), ...args], { cwd: SERVER_DIRECTORY, env });
}

/** Creates the database of `env.DATABASE_URL` if it is missing, then migrates and seeds it. */
export async function prepareDatabase(env: Environment): Promise<void> {
  await runPython(['stack/database.py', 'create'], env);
  await runServerCommand(['alembic', 'upgrade', 'head'], env);
  await runServerCommand(['roadstead', 'seed'], env);
}

export async function dropDatabase(env: Environment): Promise<void> {
  await runPython(['stack/database.py', 'drop'], env);
}

/** Returns a line that gives the test logins, or says why there are none. */
export function loadSampleData(env: Environment): Promise<string> {
  return runPython(['-m', 'sample_data'], env);
}

export async function writeSampleForecast(outputDirectory: string): Promise<void> {
  await runPython(['-m', 'sample_data.forecast', outputDirectory]);
}

export function getUvicornArguments(port: number): string[] {
  // Without a timeout, open event streams would hold up a shutdown or a reload.
  return ['roadstead.main:app', '--port', String(port), '--timeout-graceful-shutdown', '1'];
}
