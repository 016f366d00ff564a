import Joi from 'joi';
import { handleSchema, userKind } from '../../accounts';
import { createConflictError, createForbiddenError, createNotFoundError } from '../../errors';
import { assertWithinLimit, getActivePlan, PLAN_LIMITS } from '../../plans';
import {
  createRecord,
  defineCommand,
  requireRecord,
  updateRecord,
  type CommandContext,
} from '../../records';
import { idInputSchema, idSchema } from '../../validation';
import { businessKind } from '../business';
import { isOpenStatus, jobKind } from '../jobs/job';
import { stopRunningEntries } from '../time/timerCommands';
import {
  listCountedMembers,
  requireMembership,
  requireWriteAccess,
  type Membership,
} from './membership';
import {
  findTeamMember,
  getTeamMemberId,
  teamMemberKind,
  type TeamMember,
  type TeamRole,
} from './teamMember';

export const ASSIGNABLE_ROLES = ['worker', 'admin'] as const;
export type AssignableRole = (typeof ASSIGNABLE_ROLES)[number];

const roleSchema = Joi.valid(...ASSIGNABLE_ROLES).label('Role');

/** The lowest role that may invite or remove a member who has `role`. */
export function getManagingRole(role: TeamRole): TeamRole {
  return role === 'worker' ? 'admin' : 'owner';
}

function requireTeamMember({ records }: CommandContext, id: string): TeamMember {
  const member = requireRecord(records, teamMemberKind, id);
  if (member.status === 'removed') throw createNotFoundError();
  return member;
}

function assertNotOwner({ role }: TeamMember): void {
  if (role === 'owner') throw createConflictError('Transfer the business to someone else first.');
}

function assertTeamCapacity({ records, now }: CommandContext, { business, role }: Membership) {
  const plan = getActivePlan(business, now);
  const memberCount = listCountedMembers(records, business.id).length + 1;
  if (role !== 'owner' && memberCount > PLAN_LIMITS[plan].teamMembers) {
    const message = 'The team is full. Ask the owner to upgrade their plan.';
    throw createForbiddenError(message, 'owner_plan_limit');
  }
  assertWithinLimit(plan, 'teamMembers', memberCount);
}

interface InvitationInput {
  businessId: string;
  handle: string;
  role: AssignableRole;
}

/** Online only, because only the server can resolve `handle`. */
export const inviteTeamMember = defineCommand<InvitationInput, 'role'>({
  method: 'POST',
  path: '/team-members',
  schema: Joi.object({
    businessId: idSchema.required(),
    handle: handleSchema.required(),
    role: roleSchema.default('worker'),
  }),
  getChanges({ businessId, handle, role }, context) {
    const { records, now } = context;
    const membership = requireWriteAccess(context, businessId, getManagingRole(role));
    const [invitee] = records.listBy(userKind, 'handle', handle);
    if (!invitee) throw createNotFoundError(`Nobody has the handle @${handle}.`);

    const existingMember = findTeamMember(records, businessId, invitee.id);
    if (existingMember && existingMember.status !== 'removed') {
      const state = existingMember.status === 'invited' ? 'invited' : 'in the team';
      throw createConflictError(`${invitee.displayName} is already ${state}.`);
    }
    assertTeamCapacity(context, membership);

    const fields = {
      role,
      status: 'invited',
      invitedAt: now,
      invitedById: context.userId,
    } as const;
    if (existingMember) return [updateRecord(teamMemberKind, existingMember.id, fields)];
    return [
      createRecord(teamMemberKind, {
        ...fields,
        id: getTeamMemberId(businessId, invitee.id),
        businessId,
        userId: invitee.id,
        displayName: invitee.displayName,
        handle,
        businessName: membership.business.name,
      }),
    ];
  },
});

export const acceptTeamInvitation = defineCommand({
  method: 'POST',
  path: '/team-members/:id/accept',
  schema: idInputSchema,
  getChanges({ id }, context) {
    if (requireTeamMember(context, id).userId !== context.userId) throw createNotFoundError();
    return [updateRecord(teamMemberKind, id, { status: 'active' })];
  },
});

export const updateTeamMember = defineCommand<{ id: string; role: AssignableRole }>({
  method: 'PATCH',
  path: '/team-members/:id',
  schema: Joi.object({ id: idSchema.required(), role: roleSchema.required() }),
  getChanges({ id, role }, context) {
    const member = requireTeamMember(context, id);
    // Withdrawing access works on any plan.
    const requireAccess = role === 'worker' ? requireMembership : requireWriteAccess;
    requireAccess(context, member.businessId, 'owner');
    assertNotOwner(member);
    return [updateRecord(teamMemberKind, id, { role })];
  },
});

/** Removes a member or cancels an invitation. On the caller's own record, it leaves or declines. */
export const removeTeamMember = defineCommand({
  method: 'DELETE',
  path: '/team-members/:id',
  schema: idInputSchema,
  getChanges({ id }, context) {
    const { records, now } = context;
    const member = requireTeamMember(context, id);
    const { businessId, userId, role } = member;
    if (userId !== context.userId) requireMembership(context, businessId, getManagingRole(role));
    assertNotOwner(member);

    const unassignments = records
      .listBy(jobKind, 'businessId', businessId)
      .filter(({ status, assigneeIds }) => isOpenStatus(status) && assigneeIds.includes(userId))
      .map((job) => {
        const assigneeIds = job.assigneeIds.filter((assigneeId) => assigneeId !== userId);
        return updateRecord(jobKind, job.id, { assigneeIds });
      });
    return [
      updateRecord(teamMemberKind, id, { status: 'removed' }),
      ...stopRunningEntries(
        records,
        now,
        (entry) => entry.businessId === businessId && entry.userId === userId,
      ),
      ...unassignments,
    ];
  },
});

/** Online only. The previous owner becomes an admin, and the new owner's plan applies. */
export const transferBusiness = defineCommand<{ id: string; userId: string }>({
  method: 'POST',
  path: '/businesses/:id/transfer',
  schema: Joi.object({ id: idSchema.required(), userId: idSchema.required() }),
  getChanges({ id, userId }, context) {
    requireMembership(context, id, 'owner');
    const newOwner = findTeamMember(context.records, id, userId);
    if (newOwner?.status !== 'active' || newOwner.role === 'owner') {
      throw createConflictError('Choose someone else who has joined the team.');
    }
    return [
      updateRecord(businessKind, id, { ownerId: userId }),
      updateRecord(teamMemberKind, getTeamMemberId(id, context.userId), { role: 'admin' }),
      updateRecord(teamMemberKind, newOwner.id, { role: 'owner' }),
    ];
  },
});
