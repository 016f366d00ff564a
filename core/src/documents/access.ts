import { requireWriteAccess, type Business } from '../business';
import { requireRecord, type CommandContext } from '../records';
import { toLocalDate, type LocalDate } from '../time';
import { documentKind, type BusinessDocument } from './document';

interface WritableDocument {
  document: BusinessDocument;
  business: Business;
  /** In the business's zone. */
  today: LocalDate;
}

export function requireWritableDocument(context: CommandContext, id: string): WritableDocument {
  const document = requireRecord(context.records, documentKind, id);
  const { business } = requireWriteAccess(context, document.businessId, 'admin');
  return { document, business, today: toLocalDate(context.now, business.timeZone) };
}
