import { getOrCreate } from '@daycomb/core/collections';
import express from 'express';
import { listenOnFreePort, type StandIn } from '../standIn';
import { addControlPage } from './controlPage';
import { handleNexoRequest } from './nexoEndpoint';
import { TerminalSimulator } from './terminalSimulator';

export interface TerminalStandIn extends StandIn {
  getTerminal(poiId: string): TerminalSimulator;
}

/** An acquirer's nexo endpoint, behind which every terminal id exists. */
export async function startTerminalStandIn(): Promise<TerminalStandIn> {
  const terminals = new Map<string, TerminalSimulator>();

  function getTerminal(poiId: string) {
    return getOrCreate(terminals, poiId, () => new TerminalSimulator());
  }

  const app = express().use(express.json());
  app.post('/v1/merchants/:merchantAccount/devices/:poiId/sync', (request, response) =>
    handleNexoRequest(getTerminal(request.params.poiId), request, response),
  );
  const { url, stop } = await listenOnFreePort(app);
  return {
    environment: {
      CARD_TERMINAL_URL: `${url}/v1/merchants/{merchantAccount}/devices/{terminalId}/sync`,
    },
    addRoutes: (router) => addControlPage(router, terminals),
    getTerminal,
    stop,
  };
}
