import { createConflictError, createNotFoundError } from '@daycomb/core/errors';
import { idInputSchema } from '@daycomb/core/validation';
import { and, eq } from 'drizzle-orm';
import type { Response, Router } from 'express';
import type { ServerContext } from '../context';
import type { RateLimit } from '../ports';
import { readInput } from '../sync/commandRoute';
import { includesUser } from '../sync/syncedTable';
import { createClientLink } from './clientLink';
import { renderPdf } from './pdf/renderPdf';
import { findDocumentDetails, type DocumentDetails } from './readDocument';
import { syncedDocuments } from './synced';
import { documents } from './tables';

const PDF_LIMIT: RateLimit = { name: 'document-pdf', maxCount: 120, windowSeconds: 60 };

async function readRequestedDocument(
  context: ServerContext,
  response: Response,
): Promise<DocumentDetails> {
  const { id } = readInput(response.req, idInputSchema);
  const isVisible = includesUser(syncedDocuments.viewers, response.locals.userId);
  const rowCount = await context.db.$count(documents, and(eq(documents.id, id), isVisible));
  const details = rowCount > 0 && (await findDocumentDetails(context, id));
  if (!details) throw createNotFoundError();
  return details;
}

export function addReadRoutes(router: Router, context: ServerContext): void {
  router.get('/documents/:id', async (_request, response) => {
    response.json((await readRequestedDocument(context, response)).document);
  });

  router.get('/documents/:id/pdf', async (_request, response) => {
    await context.adapters.rateLimiter.consume(PDF_LIMIT, response.locals.userId);
    const pdf = await renderPdf(context, await readRequestedDocument(context, response));
    response.attachment(pdf.filename).send(pdf.content);
  });

  router.get('/documents/:id/link', async (_request, response) => {
    const { id, status } = (await readRequestedDocument(context, response)).document;
    if (status === 'draft') throw createConflictError('A draft has no link. Send it first.');
    response.json({ url: createClientLink(context.settings, id) });
  });
}
