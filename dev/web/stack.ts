import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import express from 'express';
import {
  startScratchServer,
  type ScratchServer,
  type ScratchServerOptions,
} from '../server/scratchServer';
import { listenOnFreePort } from '../server/standIn';
import { BUILD_DIRECTORY } from './expo';

export interface Stack extends ScratchServer {
  appUrl: string;
}

/** Serves the built browser app beside a scratch server, both on free ports. */
export async function startStack(options: ScratchServerOptions = {}): Promise<Stack> {
  const app = express().use(express.static(BUILD_DIRECTORY, { index: false }));
  const appServer = await listenOnFreePort(app);
  const server = await startScratchServer({ ...options, appUrl: appServer.url });

  const html = await readFile(join(BUILD_DIRECTORY, 'index.html'), 'utf8');
  app.get(['/', '/sign-in'], (_request, response) => {
    response.send(html.replace('<head>', `<head><script>daycombApiUrl = "${server.url}"</script>`));
  });

  async function stop() {
    await appServer.stop();
    await server.stop();
  }
  return { ...server, appUrl: appServer.url, stop };
}
