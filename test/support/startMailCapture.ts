import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CapturedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: number;
}

export interface MailCapture {
  smtpUrl: string;
  /** In order of arrival. */
  messages: CapturedMail[];
  /** Resolves with the first message, already received or not, that satisfies `predicate`. */
  waitForMessage(
    predicate: (message: CapturedMail, index: number) => boolean,
  ): Promise<CapturedMail>;
  /** While false, every connection is refused with SMTP status 421. */
  setAvailable(isAvailable: boolean): void;
  close(): Promise<void>;
}

const MESSAGE_TIMEOUT_MS = 30_000;

/** An SMTP server on loopback that keeps messages in memory. */
export async function startMailCapture({
  port = 0,
}: { port?: number } = {}): Promise<MailCapture> {
  const messages: CapturedMail[] = [];
  const emitter = new EventEmitter().setMaxListeners(0);
  let acceptsConnections = true;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(
        acceptsConnections
          ? null
          : Object.assign(new Error('Unavailable'), { responseCode: 421 }),
      ),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(mail => {
        messages.push({
          to: envelope.rcptTo.map(({ address }) => address).join(', '),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          receivedAt: Date.now(),
        });
        emitter.emit('message');
        callback();
      }, callback);
    },
  });
  // A sender that resets its connection raises 'error'; a listen failure rejects `once` below.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    async waitForMessage(predicate) {
      const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
      for (;;) {
        const message = messages.find(predicate);
        if (message) {
          return message;
        }
        await once(emitter, 'message', { signal });
      }
    },
    setAvailable(isAvailable) {
      acceptsConnections = isAvailable;
    },
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
