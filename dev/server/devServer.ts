import { createAdapters } from '@daycomb/server/adapters/index';
import type { ServerContext } from '@daycomb/server/context';
import { features } from '@daycomb/server/features';
import type { Adapters, RateLimiter } from '@daycomb/server/ports';
import { startServer } from '@daycomb/server/server';
import { readSettings, type Environment } from '@daycomb/server/settings';
import { startAccountingStandIn } from './accounting';
import { createDatabaseIfMissing } from './database';
import { createDevFeature } from './devFeature';
import { createSampleWebFetcher, sampleWebsite } from './linkPreviews';
import { startMailbox } from './mailbox';
import { startPlansStandIn } from './plans';
import { LOOPBACK_HOST, type StandIn } from './standIn';
import { startTerminalStandIn } from './terminal';
import { startTravelStandIn } from './travel';

export const DEFAULT_APP_URL = 'http://localhost:8081';

export const unlimitedRateLimiter: RateLimiter = {
  consume: () => Promise.resolve(),
  close: () => Promise.resolve(),
};

export interface DevServerOptions {
  databaseUrl: string;
  port: number;
  mediaDirectory: string;
  /** The origin of the browser app. */
  appUrl?: string;
  /** Replaces settings, including those of the stand-ins. */
  environment?: Environment;
  adapters?: Partial<Adapters>;
}

export interface DevServer {
  url: string;
  context: ServerContext;
  standIns: Awaited<ReturnType<typeof startStandIns>>;
  stop(): Promise<void>;
}

async function startStandIns() {
  return {
    mailbox: await startMailbox(),
    accounting: await startAccountingStandIn(),
    plans: await startPlansStandIn(),
    terminal: await startTerminalStandIn(),
    travel: await startTravelStandIn(),
    sampleWebsite,
  };
}

/** Starts the server with its real adapters pointed at local stand-ins. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port, mediaDirectory, appUrl = DEFAULT_APP_URL } = options;
  await createDatabaseIfMissing(databaseUrl);
  const standIns = await startStandIns();
  const standInList: StandIn[] = Object.values(standIns);
  const url = `http://${LOOPBACK_HOST}:${port}`;

  const environment: Environment = {
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK_HOST,
    PORT: String(port),
    PUBLIC_URL: url,
    SECRET: 'development-only-secret-of-32-characters',
    ALLOWED_REDIRECTS: `daycomb://sign-in ${appUrl}/sign-in`,
    ALLOWED_ORIGINS: appUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: 'warn',
    ...Object.assign({}, ...standInList.map((standIn) => standIn.environment)),
    ...options.environment,
  };
  const adapters = {
    ...createAdapters(environment),
    webFetcher: createSampleWebFetcher(url),
    ...options.adapters,
  };
  const server = await startServer(readSettings(environment), adapters, [
    ...features,
    createDevFeature(standInList),
  ]);

  async function stop() {
    await server.stop();
    await Promise.all(standInList.map((standIn) => standIn.stop?.()));
  }
  return { url, context: server.context, standIns, stop };
}
