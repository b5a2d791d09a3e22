import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMessage(message: MailMessage): Promise<void>;
}

export class SmtpMailer implements Mailer {
  private readonly transport: ReturnType<typeof createTransport>;

  constructor(smtpUrl: string, senderAddress: string) {
    this.transport = createTransport(
      {
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: senderAddress },
    );
  }

  async sendMessage(message: MailMessage): Promise<void> {
    await this.transport.sendMail(message);
  }
}
