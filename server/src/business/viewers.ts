import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { jobAssignees, jobs, teamMembers } from './tables';

// Every table is aliased, so that an argument can be a column of the same table in the outer query.

/** Selects the user ids of the active members of a business. */
export function selectMembers(businessId: SQLWrapper): SQL {
  return sql`select member.user_id from ${teamMembers} as member
    where member.business_id = ${businessId} and member.status = 'active'`;
}

/** Selects the user ids of the owner and the admins of a business. */
export function selectAdmins(businessId: SQLWrapper): SQL {
  return sql`${selectMembers(businessId)} and member.role <> 'worker'`;
}

function selectAdminsAndWorkers(businessId: SQLWrapper, workerCondition: SQL): SQL {
  return sql`${selectMembers(businessId)} and (member.role <> 'worker' or ${workerCondition})`;
}

export function selectAdminsAndUser(businessId: SQLWrapper, userId: SQLWrapper): SQL {
  return selectAdminsAndWorkers(businessId, sql`member.user_id = ${userId}`);
}

/** Selects the admins of a job's business, and the job's assignees. */
export function selectJobViewers(
  jobId: SQLWrapper,
  businessId: SQLWrapper = sql`(select job.business_id from ${jobs} as job where job.id = ${jobId})`,
): SQL {
  return selectAdminsAndWorkers(
    businessId,
    sql`member.user_id in (
      select assignee.user_id from ${jobAssignees} as assignee where assignee.job_id = ${jobId})`,
  );
}

/** Selects the admins of a client's business, and the assignees of the client's jobs. */
export function selectClientViewers(clientId: SQLWrapper, businessId: SQLWrapper): SQL {
  return selectAdminsAndWorkers(
    businessId,
    sql`member.user_id in (
      select assignee.user_id from ${jobs} as job
      join ${jobAssignees} as assignee on assignee.job_id = job.id
      where job.client_id = ${clientId})`,
  );
}
