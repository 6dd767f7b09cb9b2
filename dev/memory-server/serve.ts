import { serve } from '@hono/node-server';

import { EMAIL_CODE, MEMBER, MODERATOR, PASSWORD } from './accounts';
import { memoryServer } from './app';

serve({ fetch: memoryServer.fetch, port: Number(process.env.API_PORT ?? 8000) }, ({ port }) => {
  console.log(`In-memory server: http://localhost:${port}`);
  console.log(`Sign in as ${MEMBER.email} or ${MODERATOR.email} with "${PASSWORD}".`);
  console.log(`Every mailed code is ${EMAIL_CODE}.`);
});
