import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  // Nodemailer reads transport options from the URL's query string; the operator's own take priority.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return {
    async send({ senderName = 'Daycomb', ...mail }) {
      await transport.sendMail({ ...mail, from: { name: senderName, address: senderAddress } });
    },
  };
}
