import { validateInput } from '@daycomb/core/validation';
import { parseForm, sendPage } from '@daycomb/server/http/pages';
import type { Router } from 'express';
import Handlebars from 'handlebars';
import Joi from 'joi';
import { TERMINAL_API_KEY } from './nexoEndpoint';
import { TAP_OUTCOMES, type TapOutcome, type TerminalSimulator } from './terminalSimulator';

const REFRESH_SECONDS = 2;

const actionSchema = Joi.object<{ poiId: string; action: TapOutcome | 'toggleOffline' }>({
  poiId: Joi.string().required(),
  action: Joi.valid(...TAP_OUTCOMES, 'toggleOffline').required(),
});

const renderTerminals = Handlebars.compile(`
<p class="secondary">Activate with any merchant account and the API key ${TERMINAL_API_KEY}.
  Enrol with any terminal ID.</p>
{{#each terminals}}
  <h2>{{poiId}}</h2>
  <form method="post" aria-label="{{poiId}}">
    <input type="hidden" name="poiId" value="{{poiId}}">
    {{#if amounts}}
      <p class="cell">Waiting for a card: {{amounts.RequestedAmount}} {{amounts.Currency}}</p>
      <button name="action" value="approve">Approve</button>
      <button name="action" value="decline">Decline</button>
      <button name="action" value="approveHalf" class="plain">Approve half</button>
      <button name="action" value="loseReply" class="plain">Approve and lose the reply</button>
      <button name="action" value="cancel" class="plain">Cancel on the terminal</button>
    {{else}}
      <p class="cell">No payment is waiting.</p>
    {{/if}}
    <button name="action" value="toggleOffline" class="plain">
      {{#if isOffline}}Go online{{else}}Go offline{{/if}}
    </button>
  </form>
{{/each}}`);

/** `/dev/terminal`, where a developer plays the card holder. */
export function addControlPage(router: Router, simulators: Map<string, TerminalSimulator>): void {
  router.get('/terminal', (_request, response) => {
    const terminals = [...simulators].map(([poiId, { isOffline, waitingTransaction }]) => ({
      poiId,
      isOffline,
      amounts: waitingTransaction?.request.PaymentTransaction.AmountsReq,
    }));
    if (terminals.every(({ amounts }) => !amounts)) response.set('Refresh', `${REFRESH_SECONDS}`);
    sendPage(response, 'Stand-in card terminal', renderTerminals({ terminals }));
  });

  router.post('/terminal', parseForm, (request, response) => {
    const { poiId, action } = validateInput(actionSchema, request.body);
    const terminal = simulators.get(poiId);
    if (action !== 'toggleOffline') terminal?.finishPayment(action);
    else if (terminal) terminal.isOffline = !terminal.isOffline;
    response.redirect(303, request.originalUrl);
  });
}
