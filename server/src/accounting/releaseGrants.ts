import { and, eq, lt, notExists } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { getInstant } from '../leasedJobs/leasedJob';
import { enqueueTask, type Task } from '../tasks/task';
import { hasReason, requireProvider, runWithAccessToken } from './grants';
import {
  accountingAuthorizations as authorizations,
  accountingConnections as connections,
  accountingGrants as grants,
} from './tables';

async function isOrganisationInUse({ db }: ServerContext, grantId: string, tenantId: string) {
  // An authorization that holds the grant is about to choose one of its organisations.
  const authorizationCount = await db.$count(authorizations, eq(authorizations.grantId, grantId));
  const isConnection = and(eq(connections.grantId, grantId), eq(connections.tenantId, tenantId));
  return authorizationCount + (await db.$count(connections, isConnection)) > 0;
}

function matchUnusedGrants({ db }: ServerContext) {
  return and(
    notExists(db.select().from(connections).where(eq(connections.grantId, grants.id))),
    notExists(db.select().from(authorizations).where(eq(authorizations.grantId, grants.id))),
  );
}

/** Gives up access to each organisation that no business uses, then deletes unused tokens. */
export const releaseGrantTask: Task<{ grantId: string }> = {
  name: 'releaseAccountingGrant',
  async run(context, { grantId }) {
    const provider = requireProvider(context);
    try {
      await runWithAccessToken(context, grantId, async (accessToken) => {
        for (const organisation of await provider.listOrganisations(accessToken)) {
          if (await isOrganisationInUse(context, grantId, organisation.tenantId)) continue;
          await provider.disconnectOrganisation(accessToken, organisation);
        }
      });
    } catch (error) {
      if (!hasReason(error, 'revoked')) throw error;
    }
    await context.db.delete(grants).where(and(eq(grants.id, grantId), matchUnusedGrants(context)));
  },
};

/** Releases what abandoned authorizations, closed businesses and deleted accounts left behind. */
export const pruneGrantsTask: Task<unknown> = {
  name: 'pruneAccountingGrants',
  schedule: '23 * * * *',
  async run(context) {
    const { db } = context;
    await db.delete(authorizations).where(lt(authorizations.expiresAt, getInstant(context)));
    const unusedGrants = await db
      .select({ grantId: grants.id })
      .from(grants)
      .where(matchUnusedGrants(context));
    for (const { grantId } of unusedGrants) {
      await enqueueTask(db, releaseGrantTask, { grantId }, { jobKey: `releaseGrant ${grantId}` });
    }
  },
};
