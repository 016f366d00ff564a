import { handleSchema, PLANS, userKind, type Plan } from '@daycomb/core/accounts';
import { updateRecord } from '@daycomb/core/records';
import { validateInput } from '@daycomb/core/validation';
import { signInByEmail } from '@daycomb/server/accounts/accounts';
import type { ServerContext } from '@daycomb/server/context';
import type { ServerFeature } from '@daycomb/server/feature';
import { runUserWrite } from '@daycomb/server/sync/runWrite';
import { Router } from 'express';
import Joi from 'joi';
import { seedSampleAccounts } from '../samples';
import type { StandIn } from './standIn';

const sessionSchema = Joi.object<{ handle: string; plan?: Plan }>({
  handle: handleSchema.required(),
  plan: Joi.valid(...PLANS),
});

const samplesSchema = Joi.object<{ zone: string }>({ zone: Joi.string().required() });

async function signInByHandle(context: ServerContext, handle: string, plan?: Plan) {
  const session = await signInByEmail(context, `${handle}@daycomb.test`);
  const displayName = handle.charAt(0).toUpperCase() + handle.slice(1);
  const profileFields = session.user.handle ? {} : { handle, displayName };
  const planFields = plan ? { plan, planExpiresAt: null } : {};

  const { result: user } = await runUserWrite(context, session.user.id, async (write) => {
    await write.apply([updateRecord(userKind, write.userId, { ...profileFields, ...planFields })]);
    return write.user;
  });
  return { ...session, user };
}

/** The routes under `/dev`: test logins, sample accounts and the stand-ins' controls. */
export function createDevFeature(standIns: StandIn[]): ServerFeature {
  return {
    addPublicRoutes(rootRouter, context) {
      const router = Router();
      router.post('/session', async (request, response) => {
        const { handle, plan } = validateInput(sessionSchema, request.body);
        response.json(await signInByHandle(context, handle, plan));
      });
      router.post('/samples', async (request, response) => {
        await seedSampleAccounts(context, validateInput(samplesSchema, request.body).zone);
        response.json({});
      });
      for (const standIn of standIns) standIn.addRoutes?.(router);
      rootRouter.use('/dev', router);
    },
  };
}
