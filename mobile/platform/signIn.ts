import type { SignInResult } from '@daycomb/core/accounts';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { postWithoutToken } from '@/services/api/http';
import type { SignInService } from '@/services/interfaces/device';

/** Runs the OAuth authorization code flow, with PKCE, against the server's own sign-in page. */
export function createSignInService(apiUrl: string): SignInService {
  return {
    async signIn() {
      const redirectUri = makeRedirectUri({ native: 'daycomb://sign-in', path: 'sign-in' });
      const request = new AuthRequest({ clientId: 'daycomb', redirectUri, usePKCE: true });
      const result = await request.promptAsync(
        { authorizationEndpoint: `${apiUrl}/auth/authorize` },
        { preferEphemeralSession: true },
      );
      if (result.type === 'error') throw result.error ?? new Error('Authorization failed');
      if (result.type !== 'success') return null;

      const exchange = {
        code: result.params.code,
        codeVerifier: request.codeVerifier,
        redirectUri,
      };
      return postWithoutToken<SignInResult>(`${apiUrl}/auth/session`, exchange);
    },
  };
}
