import { Refusal } from '@daycomb/core/errors';
import { emailSchema, idSchema, textSchema, validateInput } from '@daycomb/core/validation';
import { Router, type Request, type Response } from 'express';
import Handlebars from 'handlebars';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { createPageErrorHandler, parseForm, sendPage } from '../http/pages';
import { sendEmailCode, verifyEmailCode, type CodePurpose } from './emailCodes';

interface VerificationFlow<Query> {
  purpose: CodePurpose;
  title: string;
  introduction: string;
  confirmLabel: string;
  /** Validates the query string, which every step of the flow repeats. */
  readQuery(request: Request): Query;
  onVerified(email: string, query: Query, response: Response): Promise<void>;
}

interface VerificationForm {
  email: string;
  codeId?: string;
  code: string;
}

const formSchema = Joi.object<VerificationForm>({
  email: textSchema.allow('').default(''),
  codeId: idSchema,
  code: textSchema.allow('').default(''),
});

// The forms have no action, so each posts to the current URL and keeps its query string.
const renderForm = Handlebars.compile(`
{{#if codeId}}
  <p>We sent a 6-digit code to {{email}}.</p>
  <form method="post">
    <input type="hidden" name="email" value="{{email}}">
    <input type="hidden" name="codeId" value="{{codeId}}">
    <label for="code">Code</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
    {{#if error}}<p class="error" role="alert">{{error}}</p>{{/if}}
    <button>{{confirmLabel}}</button>
  </form>
  <form method="post">
    <input type="hidden" name="email" value="{{email}}">
    <button class="plain">Send a new code</button>
    <a class="button plain" href="">Use another address</a>
  </form>
{{else}}
  <p>{{introduction}}</p>
  <form method="post">
    <label for="email">Email</label>
    <input id="email" name="email" type="email" autocomplete="email" value="{{email}}" required autofocus>
    {{#if error}}<p class="error" role="alert">{{error}}</p>{{/if}}
    <button>Send code</button>
  </form>
{{/if}}`);

/** Two pages that prove ownership of an email address: one asks for it, one for the mailed code. */
export function createVerificationRouter<Query>(
  context: ServerContext,
  flow: VerificationFlow<Query>,
): Router {
  const { purpose, title, introduction, confirmLabel } = flow;

  function sendForm(response: Response, values: Partial<VerificationForm> & { error?: string }) {
    sendPage(response, title, renderForm({ introduction, confirmLabel, ...values }));
  }

  async function submitForm(request: Request, response: Response) {
    const query = flow.readQuery(request);
    const form = validateInput(formSchema, request.body);
    try {
      if (form.codeId) {
        const email = await verifyEmailCode(context, {
          codeId: form.codeId,
          code: form.code,
          purpose,
        });
        await flow.onVerified(email, query, response);
      } else {
        const email = validateInput(emailSchema.label('Email'), form.email);
        const codeId = await sendEmailCode(context, { email, purpose, ip: request.ip });
        sendForm(response, { email, codeId });
      }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      sendForm(response.status(error.status), { ...form, error: error.message });
    }
  }

  return Router()
    .get('/', (request, response) => {
      flow.readQuery(request);
      sendForm(response, {});
    })
    .post('/', parseForm, submitForm)
    .use(createPageErrorHandler(context.logger));
}
