import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export type Environment = Record<string, string>;

/** Keeps Expo's CLI from contacting Expo's servers or opening a browser. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

export function getVenvProgram(name: string): string {
  return path.join(SERVER_DIRECTORY, '.venv/bin', name);
}

/** Returns the command's output. On failure, throws an error whose message is that output. */
export async function runCommand(
  [program, ...args]: string[],
  { cwd = ROOT_DIRECTORY, env = {} }: { cwd?: string; env?: Environment } = {},
): Promise<string> {
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env } });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) throw new Error(output.trim() || `${program} exited with code ${exitCode}.`);
  return output.trim();
}
