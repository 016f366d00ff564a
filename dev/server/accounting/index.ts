import { addPageAssetRoutes, sendPage } from '@daycomb/server/http/pages';
import express from 'express';
import Handlebars from 'handlebars';
import { listenOnFreePort, type StandIn } from '../standIn';
import { createGateway } from './gateway';
import { CLIENT_ID, CLIENT_SECRET, createIdentityRouter } from './identityRoutes';
import { Organisation, XeroUser } from './organisation';

const MAX_REQUEST_SIZE = '3.5mb';

export interface AccountingStandIn extends StandIn {
  createOrganisation(name: string, user?: XeroUser): Organisation;
}

const renderBooks = Handlebars.compile(`
{{#each organisations}}
  <h2>{{name}}</h2>
  <p class="secondary">Contacts: {{contactCount}}</p>
  <table>
    <tr><th>Invoice</th><th>Status</th><th class="amount">Total</th><th class="amount">Due</th></tr>
    {{#each invoices}}
      <tr>
        <td>{{InvoiceNumber}}</td><td>{{Status}}</td>
        <td class="amount">{{Total}}</td><td class="amount">{{AmountDue}}</td>
      </tr>
    {{/each}}
  </table>
{{/each}}`);

/** Xero's login, identity and API hosts on one port. Its data lasts until it stops. */
export async function startAccountingStandIn(): Promise<AccountingStandIn> {
  const organisations = [new Organisation('Sample Books', new XeroUser())];
  const identityRouter = createIdentityRouter(organisations);
  addPageAssetRoutes(identityRouter);
  const { url, stop } = await listenOnFreePort(
    express()
      .use(identityRouter)
      .use('/api.xro/2.0', express.json({ limit: MAX_REQUEST_SIZE }), createGateway(organisations)),
  );

  return {
    environment: {
      XERO_CLIENT_ID: CLIENT_ID,
      XERO_CLIENT_SECRET: CLIENT_SECRET,
      XERO_LOGIN_URL: url,
      XERO_IDENTITY_URL: url,
      XERO_API_URL: url,
    },
    addRoutes(router) {
      router.get('/xero', (_request, response) => {
        const summaries = organisations.map(({ name, books }) => ({
          name,
          contactCount: books.listContacts().length,
          invoices: books.listInvoices(),
        }));
        sendPage(response, 'Stand-in Xero', renderBooks({ organisations: summaries }));
      });
    },
    createOrganisation(name, user = new XeroUser()) {
      const organisation = new Organisation(name, user);
      organisations.push(organisation);
      return organisation;
    },
    stop,
  };
}
