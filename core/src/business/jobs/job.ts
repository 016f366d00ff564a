import type { TravelMode } from '../../calendar';
import { defineKind } from '../../records';
import type { Instant } from '../../time';
import type { AddressFields } from '../clients/client';

export const JOB_STATUSES = ['scheduled', 'in_progress', 'completed', 'cancelled'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export interface JobFields extends AddressFields {
  clientId: string;
  title: string;
  scheduledAt: Instant | null;
  durationMinutes: number;
  /** User ids. */
  assigneeIds: string[];
  /** Instructions for the assignees. What they write on site is a `JobNote`. */
  notes: string | null;
  /** Minutes before the start. */
  reminders: number[];
  travelAlert: boolean;
  travelMode: TravelMode;
}

export interface Job extends JobFields {
  id: string;
  businessId: string;
  status: JobStatus;
  /** When the job was completed or cancelled; null while it is open. */
  closedAt: Instant | null;
  /** The user who last moved, assigned, closed or reopened the job. They are not notified of it. */
  scheduledById: string;
  createdAt: Instant;
}

export const jobKind = defineKind<Job>('job', ({ status, scheduledAt, closedAt }) =>
  status === 'in_progress' ? null : ((scheduledAt ?? closedAt)?.slice(0, 7) ?? null),
);

export function isOpenStatus(status: JobStatus): boolean {
  return status === 'scheduled' || status === 'in_progress';
}
