import {
  MAX_URL_LENGTH,
  type LinkPreview,
  type LinkPreviewResponse,
} from '@daycomb/core/linkPreviews';
import { useEffect } from 'react';
import { create } from 'zustand';
import { reportError } from '../feedback';
import { getSession } from '../session';
import { useSyncStatus } from '../syncStatus';

const usePreviewsByUrl = create<Record<string, LinkPreview | null>>(() => ({}));

async function loadPreview(url: string): Promise<void> {
  const { body } = await getSession().api.request<LinkPreviewResponse>('POST', '/link-previews', {
    url,
  });
  usePreviewsByUrl.setState({ [url]: body.preview });
}

/** Undefined until it is loaded, and null for a page that has none. */
export function useLinkPreview(url: string): LinkPreview | null | undefined {
  const preview = usePreviewsByUrl((previewsByUrl) => previewsByUrl[url]);
  const isOnline = useSyncStatus((status) => status.isOnline);
  const needsLoad = preview === undefined && isOnline && url.length <= MAX_URL_LENGTH;
  useEffect(() => {
    if (needsLoad) loadPreview(url).catch(reportError);
  }, [needsLoad, url]);
  return preview;
}

export function clearLinkPreviews(): void {
  usePreviewsByUrl.setState({}, true);
}
