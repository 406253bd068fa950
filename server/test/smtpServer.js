import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export const REJECTED_EMAIL = 'rejected@example.com';

/** Starts a loopback SMTP server that records each message as `{ from, to, source }`. */
export async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address === REJECTED_EMAIL ? new Error(`No mailbox for ${address}`) : null);
    },
    async onData(stream, { envelope }, callback) {
      const source = await text(stream);
      messages.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, source });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
