import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

/**
 * "reject" answers 451. "timeout" neither stores the message nor answers.
 * "dropResponse" stores the message and never answers.
 */
export type MailFault = 'reject' | 'timeout' | 'dropResponse';

/** An SMTP server on the loopback interface that keeps every message in memory. */
export class MailServer {
  /** Oldest first. */
  readonly inbox: ReceivedEmail[] = [];
  /** Called once per message; tests replace it to inject faults. */
  selectFault: () => MailFault | null = () => null;

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, respond) => void this.receiveMessage(stream, session, respond).catch(respond),
  });

  static async start(): Promise<MailServer> {
    const mailServer = new MailServer();
    // smtp-server emits "error" when a sender disconnects mid-message, which a killed process does.
    mailServer.smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
    await once(mailServer.smtpServer.listen(0, '127.0.0.1'), 'listening');
    return mailServer;
  }

  get url(): string {
    return `smtp://127.0.0.1:${(this.smtpServer.server.address() as AddressInfo).port}`;
  }

  listEmails(recipient: string): ReceivedEmail[] {
    return this.inbox.filter((email) => email.to === recipient);
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(resolve));
  }

  private async receiveMessage(
    stream: SMTPServerDataStream,
    session: SMTPServerSession,
    respond: (error?: Error) => void,
  ): Promise<void> {
    const { subject = '', text = '', html } = await simpleParser(stream);
    const fault = this.selectFault();
    if (fault === 'reject')
      return respond(Object.assign(new Error('Temporarily unavailable'), { responseCode: 451 }));
    if (fault === 'timeout') return;

    for (const { address } of session.envelope.rcptTo) {
      this.inbox.push({ to: address, subject, text, html: html || '', receivedAt: new Date() });
    }
    if (fault === null) respond();
  }
}
