import { createAdapters } from './adapters';
import { features } from './features';
import { startServer } from './server';
import { readSettings } from './settings';

const settings = readSettings(process.env);
const server = await startServer(settings, createAdapters(process.env), features);
server.context.logger.info({ host: settings.host, port: settings.port }, 'listening');

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.stop());
