import { sql, type SQL } from 'drizzle-orm';
import { jobAssignees, jobs } from '../tables';

/** A condition on `jobs`. */
export function isAssignedTo(userId: string): SQL {
  return sql`${jobs.id} in (
    select ${jobAssignees.jobId} from ${jobAssignees} where ${jobAssignees.userId} = ${userId})`;
}
