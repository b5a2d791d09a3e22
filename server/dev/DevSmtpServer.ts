import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../src/adapters/SmtpMailer.ts';
import type { Service } from '../src/shutdown.ts';
import { getListeningPort } from '../src/startApiServer.ts';

/** A real SMTP server on loopback that hands each message to `onMessage` instead of delivering it. */
export class DevSmtpServer implements Service {
  private readonly smtpServer: SMTPServer;

  constructor(onMessage: (message: MailMessage) => void) {
    this.smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData(stream, { envelope }, callback) {
        simpleParser(stream).then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) onMessage({ to: address, subject, text });
          callback();
        }, callback);
      },
    });
  }

  /** Listens on a free port, and resolves with the value for SMTP_URL. */
  async start(): Promise<string> {
    const server = this.smtpServer.listen(0, '127.0.0.1');
    await once(server, 'listening');
    return `smtp://127.0.0.1:${getListeningPort(server)}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(resolve));
  }
}
