import {
  answerQuote,
  convertQuoteToInvoice,
  convertQuoteToJob,
  createDocument,
  documentKind,
  invoiceJob,
  paymentKind,
  updateDocument,
} from '@daycomb/core/documents';
import { monitorClientAnswers } from '@/stores/documents/answerNotices';
import type { AppFeature } from '@/stores/feature';
import { createDocumentScreen } from './createDocumentScreen';
import { DocumentPdfScreen } from './DocumentPdfScreen';
import { DocumentScreen } from './DocumentScreen';
import { EditDocumentScreen } from './EditDocumentScreen';
import { MailDocumentScreen } from './MailDocumentScreen';
import { NewDocumentScreen } from './NewDocumentScreen';
import { OwedScreen } from './OwedScreen';
import { RecordPaymentScreen } from './RecordPaymentScreen';

export const documentsFeature: AppFeature = {
  kinds: [documentKind, paymentKind],
  commands: [
    createDocument,
    updateDocument,
    answerQuote,
    convertQuoteToJob,
    convertQuoteToInvoice,
    invoiceJob,
  ],
  screens: {
    Document: { Component: createDocumentScreen(DocumentScreen), path: 'documents/:id' },
    NewDocument: { Component: NewDocumentScreen },
    EditDocument: { Component: createDocumentScreen(EditDocumentScreen) },
    DocumentPdf: { Component: createDocumentScreen(DocumentPdfScreen) },
    MailDocument: { Component: createDocumentScreen(MailDocumentScreen) },
    RecordPayment: { Component: createDocumentScreen(RecordPaymentScreen) },
    Owed: { Component: OwedScreen, path: 'businesses/:businessId/owed' },
  },
  onSessionStart: monitorClientAnswers,
};
