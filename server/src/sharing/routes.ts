import { newInvitationSchema } from '@daycomb/core/sharing';
import { idInputSchema } from '@daycomb/core/validation';
import type { Router } from 'express';
import type { ServerContext } from '../context';
import { readInput, respondWithWrite } from '../sync/commandRoute';
import { UserWrite } from '../sync/write';
import { answerInvitation, ANSWERS, postInvitation, readCard } from './invitations';

export function addInvitationRoutes(router: Router, context: ServerContext): void {
  router.post('/invitations', (request, response) => {
    const { conversationId, ...invite } = readInput(request, newInvitationSchema);
    return respondWithWrite(context, response, async (write) =>
      readCard(write, await postInvitation(write, conversationId, invite)),
    );
  });

  router.get('/invitations/:id', async (request, response) => {
    const { id } = readInput(request, idInputSchema);
    // Reading a card changes nothing, so it needs neither a transaction nor the user's lock.
    response.json(await readCard(new UserWrite(context, context.db, response.locals.userId), id));
  });

  for (const answer of ANSWERS) {
    router.post(`/invitations/:id/${answer}`, (request, response) => {
      const { id } = readInput(request, idInputSchema);
      return respondWithWrite(context, response, (write) => answerInvitation(write, id, answer));
    });
  }
}
