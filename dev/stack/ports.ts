import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;

async function tryPort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Returns `preferredPort` if it is free, and otherwise any free port. */
export function findFreePort(preferredPort = 0): Promise<number> {
  return tryPort(preferredPort).catch(() => tryPort(0));
}

export async function waitUntilServing(url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) return;
    await sleep(250);
  }
  throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms.`);
}
