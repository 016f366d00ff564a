import type { DocumentsServices } from '@/services/interfaces/documents';
import { PdfView } from './PdfView';

export const documentsServices: DocumentsServices = { PdfView };
