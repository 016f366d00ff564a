import type { User } from './user';

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignInResult extends SessionTokens {
  user: User;
}
