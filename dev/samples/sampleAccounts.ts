import type { UserClient } from '../server/apiClient';

export interface SampleAccounts {
  /** Has a full week: events, habits, to-dos, countdowns and chats. On Pro. */
  robin: UserClient;
  /** Robin's contact. On Free. */
  sam: UserClient;
  /** Owns a business. On Max. */
  morgan: UserClient;
  /** Works for Morgan. On Free. */
  alex: UserClient;
  zone: string;
  /** ISO instant. Sample dates are relative to it. */
  now: string;
}
