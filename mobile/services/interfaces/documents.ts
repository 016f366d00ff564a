import type { ComponentType } from 'react';

export interface PdfViewProps {
  /** A local file. */
  uri: string;
  /** Read by screen readers. */
  label: string;
  onError(error: unknown): void;
}

export interface DocumentsServices {
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
}
