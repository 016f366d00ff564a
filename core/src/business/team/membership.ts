import type { Plan } from '../../accounts';
import { createForbiddenError, createNotFoundError, type Refusal } from '../../errors';
import { getActivePlan, getReadOnlyIds, PLAN_LIMITS } from '../../plans';
import type { CommandContext, RecordReader } from '../../records';
import { businessKind, type Business } from '../business';
import { findTeamMember, hasRole, listTeamMembers, type TeamRole } from './teamMember';

/** A user's active membership of a business. */
export interface Membership {
  business: Business;
  role: TeamRole;
  /** True for the owner too. */
  isAdmin: boolean;
}

const ROLE_MESSAGES: Record<TeamRole, string> = {
  owner: 'Only the owner of this business can do this.',
  admin: 'Only the owner or an admin can do this.',
  worker: 'Only the team can do this.',
};

export function findMembership(
  records: RecordReader,
  businessId: string,
  userId: string,
): Membership | undefined {
  const business = records.get(businessKind, businessId);
  const member = findTeamMember(records, businessId, userId);
  if (!business || member?.status !== 'active') return undefined;
  return { business, role: member.role, isAdmin: hasRole(member.role, 'admin') };
}

export function requireMembership(
  { records, userId }: CommandContext,
  businessId: string,
  minimumRole: TeamRole = 'worker',
): Membership {
  const membership = findMembership(records, businessId, userId);
  if (!membership) throw createNotFoundError();
  if (!hasRole(membership.role, minimumRole))
    throw createForbiddenError(ROLE_MESSAGES[minimumRole]);
  return membership;
}

/** The members that count towards the plan's limit: everyone but the owner. */
export function listCountedMembers(records: RecordReader, businessId: string) {
  return listTeamMembers(records, businessId).filter(({ role }) => role !== 'owner');
}

/** The user ids of the newest members, above the limit of `plan`. */
function getReadOnlyUserIds(records: RecordReader, businessId: string, plan: Plan) {
  const items = listCountedMembers(records, businessId).map(({ userId, invitedAt }) => ({
    id: userId,
    createdAt: invitedAt,
  }));
  return getReadOnlyIds(plan, 'teamMembers', items);
}

/**
 * The reason that a downgrade has left the business read-only for this user, if it has. Only the
 * owner gets the code `plan_limit`, which opens Plans, because nobody else's upgrade would help.
 */
export function findReadOnlyRefusal(
  { records, userId, now }: CommandContext,
  business: Business,
): Refusal | undefined {
  const plan = getActivePlan(business, now);
  const hasBusinessMode = PLAN_LIMITS[plan].businessMode;
  if (userId === business.ownerId) {
    const message = 'Your business is read-only on the Free plan. Upgrade to make changes.';
    return hasBusinessMode ? undefined : createForbiddenError(message, 'plan_limit');
  }
  if (hasBusinessMode && !getReadOnlyUserIds(records, business.id, plan).has(userId)) {
    return undefined;
  }
  const message = `${business.name} is read-only for you until its owner upgrades their plan.`;
  return createForbiddenError(message, 'owner_plan_limit');
}

/** For every write except deleting, exporting and stopping a timer, which work on any plan. */
export function requireWriteAccess(
  context: CommandContext,
  businessId: string,
  minimumRole?: TeamRole,
): Membership {
  const membership = requireMembership(context, businessId, minimumRole);
  const refusal = findReadOnlyRefusal(context, membership.business);
  if (refusal) throw refusal;
  return membership;
}
