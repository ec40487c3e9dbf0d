import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { type MailContent, renderMailHtml, renderMailText } from './mail.layout.ts';

/** Below the app's 10-second request timeout, since sign-in waits for its email to be accepted. */
const SMTP_TIMEOUT_MS = 8_000;

export interface Mail extends MailContent {
  to: string;
  /** Becomes the Message-ID, so that a mailbox can discard the duplicate of a retried email. */
  idempotencyKey?: string;
}

@Injectable()
export class MailService {
  private readonly transport: Transporter;

  constructor(@InjectConfig() private readonly config: Config) {
    this.transport = createTransport({
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  /** Rejects unless the SMTP server accepts a connection and its credentials. */
  async verifyConnection(): Promise<void> {
    await this.transport.verify();
  }

  /** Resolves once the SMTP server has accepted the email, and rejects otherwise. */
  async sendMail(mail: Mail): Promise<void> {
    const { hostname } = new URL(this.config.PUBLIC_URL);
    await this.transport.sendMail({
      from: this.config.MAIL_FROM,
      to: { name: '', address: mail.to },
      subject: mail.subject,
      text: renderMailText(mail),
      html: renderMailHtml(mail),
      messageId: mail.idempotencyKey && `<${mail.idempotencyKey}@${hostname}>`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  }
}
