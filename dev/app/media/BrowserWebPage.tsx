import type { WebPageProps } from '@/services/interfaces/media';

const FRAME_STYLE = { flex: 1, border: 0, background: 'white' };

/** A frame hides its history from the app, and a site that forbids framing stays blank. */
export function BrowserWebPage({ url, onStateChange }: WebPageProps) {
  return (
    <iframe
      title={url}
      src={url}
      sandbox="allow-scripts allow-forms"
      referrerPolicy="no-referrer"
      onLoad={() => onStateChange({ url, canGoBack: false, isLoading: false })}
      style={FRAME_STYLE}
    />
  );
}
