import { fileURLToPath } from 'node:url';
import { DatabaseUnreachableError, getDatabaseUrl } from './database';
import { startDevServer, unlimitedRateLimiter } from './devServer';

try {
  const server = await startDevServer({
    databaseUrl: getDatabaseUrl(),
    port: Number(process.env.PORT ?? 3000),
    mediaDirectory: fileURLToPath(new URL('../.data/media', import.meta.url)),
    adapters: process.env.RATE_LIMITS === 'off' ? { rateLimiter: unlimitedRateLimiter } : {},
  });
  console.log(`API:     ${server.url}`);
  console.log(`Mailbox: ${server.url}/dev/mailbox`);
  console.log(`Cards:   ${server.url}/dev/terminal`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.stop());
} catch (error) {
  if (!(error instanceof DatabaseUnreachableError)) throw error;
  console.error(error.message);
  process.exit(1);
}
