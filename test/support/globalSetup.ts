import { buildWebApp } from '../../dev/web/expo';

/** Set REUSE_BUILD=1 to skip the build when only tests or the server have changed. */
export default async function setUpJourneys() {
  if (!process.env.REUSE_BUILD) await buildWebApp();
}
