import {
  memberIdsSchema,
  messageBodySchema,
  MIN_HANDLE_QUERY_LENGTH,
  newConversationSchema,
  newReportSchema,
  normalizeHandleQuery,
  REACTION_EMOJIS,
  seqSchema,
  type MessageEdit,
  type NewConversation,
} from '@daycomb/core/chat';
import { createInputError } from '@daycomb/core/errors';
import { idInputSchema, idSchema, textSchema, validateInput } from '@daycomb/core/validation';
import type { Response, Router } from 'express';
import Joi from 'joi';
import type { ServerContext } from '../context';
import type { RateLimit } from '../ports';
import { readIdempotency, readInput, respondWithWrite } from '../sync/commandRoute';
import { runUserWrite } from '../sync/runWrite';
import type { UserWrite } from '../sync/write';
import { searchProfiles } from './contacts';
import { openDirectConversation } from './directConversations';
import { editMessage, requireReadableMessage } from './editMessage';
import { consumeFrame } from '../realtime/frameLimiter';
import {
  addGroupMembers,
  createGroup,
  loadConversation,
  removeGroupMember,
  setGroupAdmin,
} from './groups';
import { readChanges, readMessagePage, readSummaries, type PageQuery } from './history';
import { createReport, REPORT_LIMIT } from './reports';

const SEARCH_LIMIT: RateLimit = { name: 'handleSearch', maxCount: 120, windowSeconds: 60 };
const INVITATION_LIMIT: RateLimit = { name: 'chatInvitations', maxCount: 200, windowSeconds: 3600 };

const id = idSchema.required();
const searchSchema = Joi.object<{ q: string }>({ q: textSchema.max(100).allow('').default('') });
const summariesSchema = Joi.object<{ offset: number }>({ offset: seqSchema.default(0) });
const pageSchema = Joi.object<PageQuery>({
  id,
  after: seqSchema,
  before: seqSchema.empty(''),
  limit: Joi.number().integer().min(1).max(200).default(50),
});
const changesSchema = Joi.object<{ id: string; after?: number }>({ id, after: seqSchema });
const newMembersSchema = Joi.object<{ id: string; memberIds: string[] }>({
  id,
  memberIds: memberIdsSchema.required(),
});
const memberSchema = Joi.object<{ id: string; userId: string }>({ id, userId: id });
const adminSchema = Joi.object<{ id: string; userId: string; isAdmin: boolean }>({
  id,
  userId: id,
  isAdmin: Joi.boolean().required(),
});
const bodySchema = Joi.object<{ id: string; body: string }>({
  id,
  body: messageBodySchema.required(),
});
const reactionSchema = Joi.object<{ id: string; emoji: string | null }>({
  id,
  emoji: Joi.valid(...REACTION_EMOJIS, null).required(),
});

function createConversation(write: UserWrite, input: NewConversation): Promise<string> {
  const { type, name = null, memberIds } = input;
  if (type === 'group') return createGroup(write, input.id, name, memberIds);
  const [peerId] = memberIds;
  if (!peerId || memberIds.length > 1) {
    throw createInputError({ memberIds: 'A direct conversation is with one other person.' });
  }
  return openDirectConversation(write, write.userId, peerId, input.id);
}

function addReadRoutes(router: Router, { db, adapters }: ServerContext): void {
  router.get('/users', async (request, response) => {
    const { userId } = response.locals;
    const prefix = normalizeHandleQuery(validateInput(searchSchema, request.query).q);
    await adapters.rateLimiter.consume(SEARCH_LIMIT, userId);
    const isTooShort = prefix.length < MIN_HANDLE_QUERY_LENGTH;
    response.json({ profiles: isTooShort ? [] : await searchProfiles(db, userId, prefix) });
  });

  router.get('/conversations', async (request, response) => {
    const { offset } = validateInput(summariesSchema, request.query);
    response.json(await readSummaries(db, response.locals.userId, offset));
  });

  router.get('/conversations/:id/messages', async ({ query, params }, response) => {
    // Like an empty feed cursor, an empty `after` means from the start.
    const after = query.after === '' ? 0 : query.after;
    const input = validateInput(pageSchema, { ...query, ...params, after });
    response.json(await readMessagePage(db, response.locals.userId, input));
  });

  router.get('/conversations/:id/changes', async ({ query, params }, response) => {
    const input = validateInput(changesSchema, { ...query, ...params });
    response.json(await readChanges(db, response.locals.userId, input.id, input.after));
  });
}

function addMemberRoutes(router: Router, context: ServerContext): void {
  const { rateLimiter } = context.adapters;

  router.post('/conversations', async (request, response) => {
    const input = readInput(request, newConversationSchema);
    await rateLimiter.consume(INVITATION_LIMIT, response.locals.userId);
    await respondWithWrite(context, response, async (write) =>
      loadConversation(write, await createConversation(write, input)),
    );
  });

  router.post('/conversations/:id/members', async (request, response) => {
    const input = readInput(request, newMembersSchema);
    await rateLimiter.consume(INVITATION_LIMIT, response.locals.userId);
    await respondWithWrite(context, response, async (write) => {
      await addGroupMembers(write, input.id, input.memberIds);
      return loadConversation(write, input.id);
    });
  });

  router.patch('/conversations/:id/members/:userId', (request, response) => {
    const input = readInput(request, adminSchema);
    return respondWithWrite(context, response, async (write) => {
      await setGroupAdmin(write, input.id, input.userId, input.isAdmin);
      return loadConversation(write, input.id);
    });
  });

  router.delete('/conversations/:id/members/:userId', (request, response) => {
    const input = readInput(request, memberSchema);
    return respondWithWrite(context, response, (write) =>
      removeGroupMember(write, input.id, input.userId),
    );
  });
}

function addMessageRoutes(router: Router, context: ServerContext): void {
  // The message is read after the write, so that no stored response keeps a copy of its text.
  async function respondWithEdit(response: Response, messageId: string, edit: MessageEdit) {
    const { userId } = response.locals;
    const idempotency = readIdempotency(response.req);
    await consumeFrame(context, userId);
    await runUserWrite(
      context,
      userId,
      (write) => editMessage(write, messageId, edit),
      idempotency,
    );
    response.json(await requireReadableMessage(context.db, userId, messageId));
  }

  router.patch('/messages/:id', (request, response) => {
    const input = readInput(request, bodySchema);
    return respondWithEdit(response, input.id, { type: 'edit', body: input.body });
  });

  router.put('/messages/:id/reaction', (request, response) => {
    const input = readInput(request, reactionSchema);
    return respondWithEdit(response, input.id, { type: 'react', emoji: input.emoji });
  });

  router.delete('/messages/:id', (request, response) =>
    respondWithEdit(response, readInput(request, idInputSchema).id, { type: 'delete' }),
  );

  router.post('/reports', async (request, response) => {
    const input = readInput(request, newReportSchema);
    await context.adapters.rateLimiter.consume(REPORT_LIMIT, response.locals.userId);
    await respondWithWrite(context, response, (write) => createReport(write, input));
  });
}

export function addChatRoutes(router: Router, context: ServerContext): void {
  addReadRoutes(router, context);
  addMemberRoutes(router, context);
  addMessageRoutes(router, context);
}
