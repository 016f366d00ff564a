import Joi from 'joi';
import type { AccountingAdapters } from '../../accounting/ports';
import { readEnvironment, type Environment } from '../../settings';
import { createXeroProvider, type XeroVariables } from './xeroProvider';

const urlSchema = Joi.string()
  .uri({ scheme: ['http', 'https'] })
  .replace(/\/$/, '');

export function createAccountingAdapters(environment: Environment): AccountingAdapters {
  if (!environment.XERO_CLIENT_ID && !environment.XERO_CLIENT_SECRET) return {};
  const variables = readEnvironment<XeroVariables>(environment, {
    XERO_CLIENT_ID: Joi.string().required(),
    XERO_CLIENT_SECRET: Joi.string().required(),
    XERO_LOGIN_URL: urlSchema.default('https://login.xero.com'),
    XERO_IDENTITY_URL: urlSchema.default('https://identity.xero.com'),
    XERO_API_URL: urlSchema.default('https://api.xero.com'),
  });
  return { accounting: createXeroProvider(variables) };
}
