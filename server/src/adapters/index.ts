import Joi from 'joi';
import type { Adapters } from '../ports';
import { readEnvironment, type Environment } from '../settings';
import { createAccountingAdapters } from './accounting';
import { createMediaAdapters } from './media';
import { createPlansAdapters } from './plans';
import { createPostgresRateLimiter } from './postgresRateLimiter';
import { createSmtpMailer } from './smtpMailer';
import { createTerminalAdapters } from './terminal';
import { createTravelAdapters } from './travel';

type RequiredVariables = Record<'DATABASE_URL' | 'SMTP_URL' | 'MAIL_FROM', string>;

export function createAdapters(environment: Environment): Adapters {
  const variables = readEnvironment<RequiredVariables>(environment, {
    DATABASE_URL: Joi.string().required(),
    SMTP_URL: Joi.string()
      .uri({ scheme: ['smtp', 'smtps'] })
      .required(),
    MAIL_FROM: Joi.string().email({ tlds: false }).required(),
  });
  return {
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(variables.SMTP_URL, variables.MAIL_FROM),
    rateLimiter: createPostgresRateLimiter(variables.DATABASE_URL),
    ...createAccountingAdapters(environment),
    ...createMediaAdapters(environment),
    ...createPlansAdapters(environment),
    ...createTerminalAdapters(environment),
    ...createTravelAdapters(environment),
  };
}
