import { sortBy } from '../../collections';
import { defineKind, deriveId, type RecordReader } from '../../records';
import type { Instant } from '../../time';

/** In descending order of privilege. */
export const TEAM_ROLES = ['owner', 'admin', 'worker'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];

/** A removed member has no access. The record remains so that timesheets keep their name. */
export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export interface TeamMember {
  id: string;
  businessId: string;
  userId: string;
  role: TeamRole;
  status: MemberStatus;
  invitedAt: Instant;
  /** Null for the founder, and once the inviter's account is deleted. */
  invitedById: string | null;
  displayName: string;
  handle: string | null;
  /** For an invited user, who does not receive the business record. */
  businessName: string;
}

export const teamMemberKind = defineKind<TeamMember>('teamMember');

export function getTeamMemberId(businessId: string, userId: string): string {
  return deriveId('teamMember', businessId, userId);
}

export function hasRole(role: TeamRole, minimumRole: TeamRole): boolean {
  return TEAM_ROLES.indexOf(role) <= TEAM_ROLES.indexOf(minimumRole);
}

/** The user's membership, whatever its status. */
export function findTeamMember(
  records: RecordReader,
  businessId: string,
  userId: string | null,
): TeamMember | undefined {
  if (userId === null) return undefined;
  return records
    .listBy(teamMemberKind, 'userId', userId)
    .find((member) => member.businessId === businessId);
}

/** The active and invited members: the owner, then the others in order of invitation. */
export function listTeamMembers(records: RecordReader, businessId: string): TeamMember[] {
  const members = records.listBy(teamMemberKind, 'businessId', businessId);
  return sortBy(
    members.filter(({ status }) => status !== 'removed'),
    ({ role }) => (role === 'owner' ? 0 : 1),
    ({ invitedAt }) => invitedAt,
    ({ id }) => id,
  );
}

export function getMemberName(
  records: RecordReader,
  businessId: string,
  userId: string | null,
): string {
  return findTeamMember(records, businessId, userId)?.displayName ?? 'Former member';
}
