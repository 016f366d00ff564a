export const MAX_URL_LENGTH = 2048;

export interface LinkPreview {
  title: string;
  description: string | null;
  /** A data URI, so that showing a preview makes no request to the linked site. */
  imageUri: string | null;
}

/** The response of `POST /link-previews`. Every failure gives null, whatever its cause. */
export interface LinkPreviewResponse {
  preview: LinkPreview | null;
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\/[^\s/]/i.test(url);
}
