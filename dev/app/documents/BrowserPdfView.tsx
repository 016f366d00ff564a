import { RADIUS } from '@/constants/theme';
import type { PdfViewProps } from '@/services/interfaces/documents';

const FRAME_STYLE = { flex: 1, border: 0, borderRadius: RADIUS };

/** Uses the browser's own PDF viewer. */
export function BrowserPdfView({ uri, label }: PdfViewProps) {
  return <iframe title={label} src={`${uri}#toolbar=0&navpanes=0&view=FitH`} style={FRAME_STYLE} />;
}
