import type { DocumentsServices } from '@/services/interfaces/documents';
import { BrowserPdfView } from './BrowserPdfView';

export const documentsServices: DocumentsServices = { PdfView: BrowserPdfView };
