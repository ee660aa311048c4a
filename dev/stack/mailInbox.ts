import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback, LOOPBACK_HOST, waitForValue } from './network';

export interface Email {
  recipient: string;
  subject: string;
  text: string;
}

export interface MailInbox {
  smtpPort: number;
  /** `GET` lists the received emails as JSON, oldest first; `?recipient=` filters them. */
  url: string;
  stop(): void;
}

interface MailInboxOptions {
  smtpPort?: number;
  httpPort?: number;
  onEmail?(email: Email): void;
}

/** An SMTP server on loopback that keeps what it receives in memory and delivers nothing. */
export async function startMailInbox(options: MailInboxOptions = {}): Promise<MailInbox> {
  const emails: Email[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          const email = { recipient: address, subject, text };
          emails.push(email);
          options.onEmail?.(email);
        }
        callback();
      }, callback);
    },
  });
  // A server process that is killed while it sends resets its connection.
  smtpServer.on('error', (error) => console.error(`Mail inbox: ${error.message}`));

  const httpServer = createServer((request, response) => {
    const recipient = new URL(request.url ?? '/', 'http://inbox').searchParams.get('recipient');
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(
      JSON.stringify(emails.filter((email) => !recipient || email.recipient === recipient)),
    );
  });

  const smtpPort = await listenOnLoopback(smtpServer.server, options.smtpPort ?? 0);
  const httpPort = await listenOnLoopback(httpServer, options.httpPort ?? 0);
  return {
    smtpPort,
    url: `http://${LOOPBACK_HOST}:${httpPort}`,
    stop() {
      smtpServer.close();
      httpServer.close();
    },
  };
}

async function listEmails(inboxUrl: string, recipient: string): Promise<Email[]> {
  const response = await fetch(`${inboxUrl}/?${new URLSearchParams({ recipient })}`);
  return (await response.json()) as Email[];
}

/** Runs `sendEmail` and returns the next email that reaches `recipient`. */
export async function receiveEmail(
  inboxUrl: string,
  recipient: string,
  sendEmail: () => Promise<unknown>,
): Promise<Email> {
  const earlierCount = (await listEmails(inboxUrl, recipient)).length;
  await sendEmail();
  return waitForValue(
    `an email to ${recipient}`,
    async () => (await listEmails(inboxUrl, recipient))[earlierCount],
  );
}

export function getSignInCode(email: Email): string {
  const code = /\b\d{8}\b/.exec(email.text)?.[0];
  if (code === undefined) throw new Error(`The email "${email.subject}" has no sign-in code.`);
  return code;
}
