import type { SignInResult } from '@daycomb/core/accounts';
import { createSignInService } from '@/platform/signIn';
import { postWithoutToken } from '@/services/api/http';
import type { SignInService } from '@/services/interfaces/device';
import { useLocale } from '@/stores/clock';
import { askChoice } from '@/stores/dialog';
import { apiUrl } from './apiUrl';

function signInAs(handle: string): Promise<SignInResult> {
  return postWithoutToken(`${apiUrl}/dev/session`, { handle });
}

async function signInAsSample(handle: string): Promise<SignInResult> {
  await postWithoutToken(`${apiUrl}/dev/samples`, { zone: useLocale.getState().zone });
  return signInAs(handle);
}

export const testLogins: SignInService = {
  async signIn() {
    const runSignIn = await askChoice<SignInService['signIn']>({
      title: 'Test logins',
      message: `Email codes arrive at ${apiUrl}/dev/mailbox`,
      options: [
        {
          icon: 'hexagon',
          label: 'Empty account',
          value: () => signInAs(`new_${crypto.randomUUID().slice(0, 6)}`),
        },
        { icon: 'calendar', label: 'Robin: a lived-in week', value: () => signInAsSample('robin') },
        { icon: 'chat', label: "Sam: Robin's family", value: () => signInAsSample('sam') },
        {
          icon: 'briefcase',
          label: 'Morgan: business owner',
          value: () => signInAsSample('morgan'),
        },
        { icon: 'clock', label: "Alex: Morgan's worker", value: () => signInAsSample('alex') },
        {
          icon: 'mail',
          label: 'Email code: the real flow',
          value: createSignInService(apiUrl).signIn,
        },
      ],
    });
    return runSignIn ? runSignIn() : null;
  },
};
