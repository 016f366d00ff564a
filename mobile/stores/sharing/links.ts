import { isWebUrl } from '@daycomb/core/linkPreviews';
import { idSchema } from '@daycomb/core/validation';
import { registerCustomProtocol, tokenize } from 'linkifyjs';
import { openLink, openScreen } from '../navigation';
import { getServices } from '../runtime';

const INVITATION_PATH = '/invitations/';

registerCustomProtocol('daycomb');

export interface TextSegment {
  text: string;
  /** Set if the segment is a web link or a link to an invitation. */
  url?: string;
}

export function createInvitationUrl(invitationId: string): string {
  return getServices().links.createUrl(INVITATION_PATH + invitationId);
}

/** No other in-app link is recognised in text, because some of them perform an action. */
function findInvitationId(url: string): string | undefined {
  const id = url.slice(url.lastIndexOf('/') + 1);
  return !idSchema.validate(id).error && url === createInvitationUrl(id) ? id : undefined;
}

export function splitTextByLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    const isOpenable = isWebUrl(url) || (url !== '' && findInvitationId(url) !== undefined);
    return { text: token.toString(), url: isOpenable ? url : undefined };
  });
}

export function findFirstWebUrl(text: string): string | undefined {
  return splitTextByLinks(text).find(({ url }) => url && !findInvitationId(url))?.url;
}

export function openUrlInApp(url: string): void {
  const invitationId = findInvitationId(url);
  if (invitationId) openLink(INVITATION_PATH + invitationId);
  else if (isWebUrl(url)) openScreen('Browser', { url });
}

/** The host that a browser connects to, without any user name. Empty if `url` is invalid. */
export function getDisplayHost(url: string): string {
  return URL.canParse(url) ? new URL(url).host.replace(/^www\./, '') : '';
}
