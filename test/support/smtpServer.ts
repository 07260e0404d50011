import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './waitUntil';

/** A real SMTP server on loopback that keeps the messages it receives. */
export async function startSmtpServer() {
  const messages: { to: string; source: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      const source = await readText(stream);
      messages.push(...envelope.rcptTo.map(({ address }) => ({ to: address, source })));
      acknowledge();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  const listMessages = (email: string) => messages.filter(({ to }) => to === email);

  async function waitForResetCode(email: string, messageIndex = 0) {
    const { source } = await waitUntil(() => listMessages(email)[messageIndex]);
    return source.match(/code is (\d{8})\b/)![1]!;
  }

  return {
    environment: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Trotwell <mail@example.com>' },
    listMessages,
    waitForResetCode,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
