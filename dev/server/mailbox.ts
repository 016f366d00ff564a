import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { sendPage } from '@daycomb/server/http/pages';
import Handlebars from 'handlebars';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, type StandIn } from './standIn';

export interface ReceivedMail extends ParsedMail {
  recipients: string[];
}

export interface Mailbox extends StandIn {
  /** Oldest first. */
  listMail(recipient: string): ReceivedMail[];
}

const renderMailbox = Handlebars.compile(`
{{#each mails}}
  <h2>{{subject}}</h2>
  <p class="secondary">To {{recipients}}{{#each attachments}} | {{filename}}{{/each}}</p>
  <div class="cell">{{{textAsHtml}}}</div>
{{else}}
  <p>No mail yet. Reload this page after the server sends some.</p>
{{/each}}`);

/** A local SMTP server that keeps what it receives and shows it at `/dev/mailbox`. */
export async function startMailbox(): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, recipients });
        done();
      }, done);
    },
  });
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;

  return {
    environment: {
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${port}`,
      MAIL_FROM: 'hello@daycomb.test',
      OPERATOR_EMAIL: 'operator@daycomb.test',
    },
    listMail: (recipient) => mails.filter(({ recipients }) => recipients.includes(recipient)),
    addRoutes(router) {
      router.get('/mailbox', (_request, response) => {
        sendPage(response, 'Local mailbox', renderMailbox({ mails: mails.toReversed() }));
      });
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
