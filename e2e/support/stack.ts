import type { Environment } from '../../dev/stack/commands';

export type Stack = {
  apiUrl: string;
  previewUrl: string;
  /** Has a line for each mailed code: the recipient, a space and the code. */
  mailLogPath: string;
  serverEnvironment: Environment;
};

/** Returns what `startStack` started. It reaches Playwright's workers through the environment. */
export function getStack(): Stack {
  return JSON.parse(process.env.E2E_STACK!);
}
