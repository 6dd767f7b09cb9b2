import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import type { Environment } from './commands';

export type SmtpSink = { environment: Environment; stop(): void };

/** Accepts mail on a free local port, delivers none, and reports the code in each message. */
export async function startSmtpSink(
  onCode: (recipient: string, code: string) => void,
): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, finish) {
      text(stream).then((message) => {
        const code = message.match(/code is (\d{6})/)?.[1];
        if (code) onCode(envelope.rcptTo[0].address, code);
        finish();
      }, finish);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP sink: ${error.message}`));
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    environment: { SMTP_HOST: '127.0.0.1', SMTP_PORT: String(port), SMTP_USERNAME: '' },
    stop: () => void server.close(),
  };
}
