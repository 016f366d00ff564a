import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { tokenStorage } from '@/platform/storage';
import { addBusinessRecords } from './businessRecords';
import { addChatRecords, INVITE_MESSAGE, MESSAGES } from './chatRecords';
import { FeedBuilder, TODAY, USER } from './fixtures';
import { addPersonalRecords } from './personalRecords';

const MEDIA_URL = 'https://daycomb.test/signed';
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

function buildFeedChanges() {
  const feed = new FeedBuilder();
  addPersonalRecords(feed);
  addChatRecords(feed);
  addBusinessRecords(feed);
  return feed.changes;
}

/** Pairs of a path pattern and a response body. The first match is used. */
function listResponses() {
  const { id, conversationId, senderId, invite, body, rev } = INVITE_MESSAGE;
  const summary = { lastMessage: INVITE_MESSAGE, rev, readSeq: 3, unreadCount: 2 };
  const card = { id, conversationId, senderId, ...invite, role: null, status: 'open' };
  return [
    [/^\/sync\?cursor=0/, { epoch: 'first', cursor: 1, more: false, changes: buildFeedChanges() }],
    [/^\/sync/, { epoch: 'first', cursor: 1, more: false, changes: [] }],
    [/^\/capabilities/, { accounting: true, cardPayments: true }],
    [/^\/conversations\?/, { summaries: [summary], more: false }],
    [/^\/conversations\/.+\/changes/, { messages: [], more: false, rev, readSeqs: {} }],
    [/^\/conversations\/.+\/messages/, { messages: MESSAGES, more: false }],
    [/^\/invitations/, { ...card, details: { title: body, participantCount: 3 } }],
    [/^\/link-previews/, { preview: { title: 'Seeds', description: null, imageUri: null } }],
    [/^\/media/, { url: MEDIA_URL, thumbnailUrl: MEDIA_URL, contentType: 'image/jpeg' }],
    [/^\/holidays\/countries/, { countries: [{ code: 'GB', name: 'Britain', regions: [] }] }],
    [/^\/holidays/, { holidays: [{ date: TODAY, name: 'Spring holiday' }] }],
    [/^\/route/, { durationSeconds: 1200 }],
    [/^\/auth\/refresh/, TOKENS],
  ];
}

class MockWebSocket {
  constructor() {
    setTimeout(() => this.onopen?.());
  }

  send(text) {
    const type = JSON.parse(text).type === 'auth' ? 'ready' : 'pong';
    setTimeout(() => this.onmessage?.({ data: JSON.stringify({ type }) }));
  }

  close() {}
}

/** Replaces the network with the read-only responses of one account. */
export function installMockServer() {
  const responses = listResponses();
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: true });
    return jest.fn();
  });
  globalThis.WebSocket = MockWebSocket;
  axios.defaults.adapter = async ({ url }) => {
    const { pathname, search } = new URL(url);
    const [, body] = responses.find(([pattern]) => pattern.test(pathname + search)) ?? [];
    if (!body) console.error(`No mock response matches path ${pathname}`);
    return { status: 200, headers: {}, data: JSON.stringify(body) };
  };
}

export function storeCredentials() {
  return tokenStorage.write(JSON.stringify({ userId: USER.id, tokens: TOKENS }));
}
