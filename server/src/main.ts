import { createAdapters } from './adapters';
import { features } from './features';
import { startServer } from './server';
import { readSettings, SettingsError } from './settings';

try {
  const settings = readSettings(process.env);
  const server = await startServer(settings, createAdapters(process.env), features);
  server.context.logger.info({ host: settings.host, port: settings.port }, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.stop());
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exit(1);
}
