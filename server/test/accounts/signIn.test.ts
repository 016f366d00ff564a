import { MINUTE_MS } from '@daycomb/core/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ApiClient } from '../../../dev/server/apiClient';
import { emailCodes } from '../../src/accounts/tables';
import { createSignInFlow } from '../support/signInFlow';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

function createFlow(email?) {
  return createSignInFlow(server.url, server.standIns.mailbox, email);
}

function exchangeCode(exchange) {
  return new ApiClient(server.url).request('POST', '/auth/session', exchange);
}

test('a new address gets an account without a handle', async () => {
  const flow = createFlow();

  expect((await flow.signIn()).user).toMatchObject({
    email: flow.email,
    handle: null,
    plan: 'free',
  });
});

test('an address in other letter case signs in to the same account', async () => {
  const first = await createFlow('kim@example.com').signIn();
  const second = await createFlow('Kim@Example.com').signIn();

  expect(second.user.id).toBe(first.user.id);
});

test('the page is the same whether or not the address has an account', async () => {
  const { session } = await server.createUser();
  async function getPageWithoutIds(email) {
    const { html, codeId } = await createFlow(email).requestCode();
    return html.replaceAll(email, '').replace(codeId, '');
  }

  expect(await getPageWithoutIds(session.user.email)).toBe(
    await getPageWithoutIds('unknown@example.com'),
  );
});

test('a redirect that is not on the list is refused', async () => {
  const response = await fetch(createFlow().pageUrl.replace('daycomb%3A', 'other%3A'));

  expect(response.status).toBe(400);
});

test('an invalid address is shown again as text, with its error', async () => {
  const { html } = await createFlow('"><b>kim').requestCode();

  expect(html).toContain('value="&quot;&gt;&lt;b&gt;kim"');
  expect(html).toContain('Email must be an address such as name@example.com.');
});

test('the code is not stored in plain text', async () => {
  const flow = createFlow();
  await flow.requestCode();

  const [row] = await server.context.db
    .select()
    .from(emailCodes)
    .where(eq(emailCodes.email, flow.email));

  expect(Object.values(row)).not.toContain(flow.readMailedCode());
});

test('a code is accepted with a space in it', async () => {
  const flow = createFlow();
  await flow.requestCode();

  const { location } = await flow.submitCode(flow.readMailedCode().replace(/^.../, '$& '));

  expect(location).toMatch(/^daycomb:\/\/sign-in\?code=.+&state=state-1$/);
});

test('a code works once', async () => {
  const flow = createFlow();
  await flow.authorize();

  expect((await flow.submitCode()).html).toContain('This code no longer works');
});

test('a code expires after ten minutes', async () => {
  const flow = createFlow();
  await flow.requestCode();

  server.advanceClock(10 * MINUTE_MS);

  expect((await flow.submitCode()).html).toContain('This code no longer works');
});

test('five wrong attempts use up the code', async () => {
  const flow = createFlow();
  await flow.requestCode();

  for (let attempt = 0; attempt < 5; attempt++) await flow.submitCode('1');

  expect((await flow.submitCode()).html).toContain('This code no longer works');
});

test('an authorization code needs its own PKCE verifier', async () => {
  const exchange = await createFlow().authorize();

  expect((await exchangeCode({ ...exchange, codeVerifier: 'x'.repeat(43) })).status).toBe(401);
});

test('an authorization code works once', async () => {
  const exchange = await createFlow().authorize();
  await exchangeCode(exchange);

  expect((await exchangeCode(exchange)).status).toBe(401);
});
