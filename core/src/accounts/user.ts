import { defineKind } from '../records';

export const PLANS = ['free', 'pro', 'max'] as const;
export type Plan = (typeof PLANS)[number];

export const MESSAGE_POLICIES = ['everyone', 'contacts', 'nobody'] as const;
export type MessagePolicy = (typeof MESSAGE_POLICIES)[number];

/** The signed-in user's own account. */
export interface User {
  id: string;
  email: string;
  /** Null until onboarding is complete. */
  handle: string | null;
  displayName: string;
  avatarKey: string | null;
  plan: Plan;
  planExpiresAt: string | null;
  messagePolicy: MessagePolicy;
  readReceipts: boolean;
  holidayCountry: string | null;
  /** Minutes before a new event, or null for no reminder. */
  defaultReminder: number | null;
  createdAt: string;
}

export const userKind = defineKind<User>('user');
