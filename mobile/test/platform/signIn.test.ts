import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createSignInService } from '@/platform/signIn';
import { postWithoutToken } from '@/services/api/http';

jest.mock('expo-web-browser');
jest.mock('@/services/api/http');

const service = createSignInService('https://daycomb.test');

test('exchanges the code with the verifier of the challenge that it sent', async () => {
  let authorizationQuery;
  openAuthSessionAsync.mockImplementationOnce(async (url, redirectUri) => {
    authorizationQuery = new URL(url).searchParams;
    return {
      type: 'success',
      url: `${redirectUri}?code=abc&state=${authorizationQuery.get('state')}`,
    };
  });

  await service.signIn();

  const [, exchange] = postWithoutToken.mock.lastCall;
  expect(exchange).toMatchObject({ code: 'abc', redirectUri: 'daycomb://sign-in' });
  expect(createHash('sha256').update(exchange.codeVerifier).digest('base64url')).toBe(
    authorizationQuery.get('code_challenge'),
  );
});

test('resolves to null when the user closes the browser', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });

  expect(await service.signIn()).toBeNull();
});
