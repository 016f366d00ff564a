import {
  assertAnswerable,
  documentKind,
  quoteAnswerSchema,
  type DocumentStatus,
  type QuoteAnswer,
} from '@daycomb/core/documents';
import { createNotFoundError } from '@daycomb/core/errors';
import { updateRecord } from '@daycomb/core/records';
import { validateInput } from '@daycomb/core/validation';
import { Router, type Request } from 'express';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { createPageErrorHandler, parseForm, sendPage } from '../http/pages';
import type { RateLimit } from '../ports';
import { runSystemWrite } from '../sync/runWrite';
import type { Write } from '../sync/write';
import { CLIENT_LINK_ROUTE, createClientLink, isValidClientLink } from './clientLink';
import { renderClientPage } from './clientPageTemplate';
import { createDocumentView } from './documentView';
import { lockDocument } from './loadDocument';
import { renderPdf } from './pdf/renderPdf';
import { findDocumentDetails } from './readDocument';

const LINK_LIMIT: RateLimit = { name: 'document-link', maxCount: 60, windowSeconds: 60 };
const INVALID_LINK_MESSAGE = 'This link is not valid. Check that all of it was copied.';

const STATUS_NOTICES: Partial<Record<DocumentStatus, string>> = {
  accepted: 'This quote is accepted. Thank you.',
  declined: 'This quote was declined.',
  expired: 'This quote has expired. Ask the sender for a new one.',
  paid: 'This invoice is paid in full. Thank you.',
  void: 'The sender has withdrawn this document.',
};

const answerFormSchema = Joi.object<{ status: QuoteAnswer }>({ status: quoteAnswerSchema });

async function readLinkedDocument(context: ServerContext, { params }: Request) {
  const id = String(params.id);
  if (!isValidClientLink(context.settings, id, String(params.signature))) {
    throw createNotFoundError(INVALID_LINK_MESSAGE);
  }
  await context.adapters.rateLimiter.consume(LINK_LIMIT, id);
  const details = await findDocumentDetails(context, id);
  if (!details) throw createNotFoundError();
  return details;
}

async function answerAsClient(write: Write, id: string, answer: QuoteAnswer): Promise<void> {
  const { document, today } = await lockDocument(write, id);
  assertAnswerable(document, answer, today);
  if (document.status === answer) return;
  await write.apply([
    updateRecord(documentKind, id, { status: answer, clientAnsweredAt: write.now }),
  ]);
}

export function addClientPageRoutes(rootRouter: Router, context: ServerContext): void {
  const router = Router({ mergeParams: true });

  // Mail scanners open links, so a GET changes nothing.
  router.get('/', async (request, response) => {
    const details = await readLinkedDocument(context, request);
    const { id, kind, status } = details.document;
    const view = createDocumentView(details);
    const content = renderClientPage({
      ...view,
      link: createClientLink(context.settings, id),
      notice: STATUS_NOTICES[status],
      canAnswer: kind === 'quote' && status === 'sent',
    });
    sendPage(response, `${view.title} ${view.number}`, content);
  });

  router.get('/pdf', async (request, response) => {
    const pdf = await renderPdf(context, await readLinkedDocument(context, request));
    response.set('Cache-Control', 'no-store').attachment(pdf.filename).send(pdf.content);
  });

  router.post('/', parseForm, async (request, response) => {
    const { id } = (await readLinkedDocument(context, request)).document;
    const { status } = validateInput(answerFormSchema, request.body);
    await runSystemWrite(context, (write) => answerAsClient(write, id, status));
    response.redirect(303, createClientLink(context.settings, id));
  });

  rootRouter.use(CLIENT_LINK_ROUTE, router.use(createPageErrorHandler(context.logger)));
}
