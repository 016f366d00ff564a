import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { ApiClient } from '../../../dev/server/apiClient';

const REDIRECT_URI = 'daycomb://sign-in';

/** Drives the two pages that verify an email address, as a browser would. */
export function createVerificationFlow(pageUrl, mailbox, email) {
  let codeId;

  async function submitForm(fields) {
    const response = await fetch(pageUrl, {
      method: 'POST',
      body: new URLSearchParams(fields),
      redirect: 'manual',
    });
    return {
      status: response.status,
      html: await response.text(),
      location: response.headers.get('location'),
    };
  }

  function readMailedCode() {
    return mailbox.listMail(email.toLowerCase()).at(-1).subject.slice(0, 6);
  }

  return {
    readMailedCode,
    async requestCode() {
      const page = await submitForm({ email });
      codeId = /name="codeId" value="([^"]+)"/.exec(page.html)?.[1];
      return { ...page, codeId };
    },
    submitCode: (code = readMailedCode()) => submitForm({ email, codeId, code }),
  };
}

export function createSignInFlow(serverUrl, mailbox, email = `${randomUUID()}@example.com`) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    redirect_uri: REDIRECT_URI,
    state: 'state-1',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const pageUrl = `${serverUrl}/auth/authorize?${query}`;
  const flow = createVerificationFlow(pageUrl, mailbox, email);

  /** Resolves to the body of `POST /auth/session`. */
  async function authorize() {
    await flow.requestCode();
    const { location } = await flow.submitCode();
    return {
      code: new URL(location).searchParams.get('code'),
      codeVerifier,
      redirectUri: REDIRECT_URI,
    };
  }

  async function signIn() {
    return new ApiClient(serverUrl).call('POST', '/auth/session', await authorize());
  }
  return { ...flow, email, pageUrl, authorize, signIn };
}
