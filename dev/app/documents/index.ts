import type { DocumentsServices } from '@/services/interfaces/documents';

export const documentsServices: DocumentsServices = {};
