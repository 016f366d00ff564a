import Joi from 'joi';

export type Environment = Record<string, string | undefined>;

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** The origin at which users reach this server, without a trailing slash. */
  publicUrl: string;
  secret: string;
  /** Who runs this server: named on the legal pages, and sent users' reports. */
  operatorName: string;
  operatorEmail: string;
  allowedRedirects: string[];
  allowedOrigins: string[];
  trustedProxyCount: number;
  logLevel: string;
}

export class SettingsError extends Error {}

/** Validates the named variables and throws one error that lists every invalid one. */
export function readEnvironment<Variables>(
  environment: Environment,
  schemas: Joi.PartialSchemaMap<Variables>,
): Variables {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, text]) => text));
  const result = Joi.object<Variables>(schemas).validate(setVariables, {
    abortEarly: false,
    stripUnknown: true,
  });
  // Joi's own error object holds every variable's value, secrets included.
  if (result.error) throw new SettingsError(`Invalid settings: ${result.error.message}`);
  return result.value;
}

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

interface ServerVariables {
  DATABASE_URL: string;
  DATABASE_POOL_SIZE: number;
  HOST: string;
  PORT: number;
  PUBLIC_URL: string;
  SECRET: string;
  OPERATOR_NAME: string;
  OPERATOR_EMAIL: string;
  ALLOWED_REDIRECTS: string;
  ALLOWED_ORIGINS: string;
  TRUSTED_PROXY_COUNT: number;
  LOG_LEVEL: string;
}

export function readSettings(environment: Environment): Settings {
  const variables = readEnvironment<ServerVariables>(environment, {
    DATABASE_URL: Joi.string().required(),
    DATABASE_POOL_SIZE: Joi.number().integer().min(4).default(10),
    HOST: Joi.string().default('127.0.0.1'),
    PORT: Joi.number().port().default(3000),
    PUBLIC_URL: Joi.string()
      .uri({ scheme: ['http', 'https'] })
      .required(),
    SECRET: Joi.string().min(32).required(),
    OPERATOR_NAME: Joi.string().default('Daycomb'),
    OPERATOR_EMAIL: Joi.string().email({ tlds: false }).required(),
    ALLOWED_REDIRECTS: Joi.string().default('daycomb://sign-in'),
    ALLOWED_ORIGINS: Joi.string().default(''),
    TRUSTED_PROXY_COUNT: Joi.number().integer().min(0).default(0),
    LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
  });
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    secret: variables.SECRET,
    operatorName: variables.OPERATOR_NAME,
    operatorEmail: variables.OPERATOR_EMAIL,
    allowedRedirects: splitList(variables.ALLOWED_REDIRECTS),
    allowedOrigins: splitList(variables.ALLOWED_ORIGINS),
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
  };
}
