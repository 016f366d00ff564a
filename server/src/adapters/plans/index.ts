import { createPrivateKey, type KeyObject } from 'node:crypto';
import Joi from 'joi';
import type { PlansAdapters } from '../../plans/ports';
import { readEnvironment, type Environment } from '../../settings';
import { createAppStoreGateway, type AppStoreSettings } from './appStore';
import { createGooglePlayGateway, type GooglePlaySettings } from './googlePlay';

interface AppStoreVariables {
  APP_STORE_BUNDLE_ID: string;
  APP_STORE_ISSUER_ID: string;
  APP_STORE_KEY_ID: string;
  APP_STORE_PRIVATE_KEY: KeyObject;
  APP_STORE_API_URL: string;
  APP_STORE_SANDBOX_URL?: string;
}

interface GooglePlayVariables {
  GOOGLE_PLAY_PACKAGE_NAME: string;
  GOOGLE_PLAY_CLIENT_EMAIL: string;
  GOOGLE_PLAY_PRIVATE_KEY: KeyObject;
  GOOGLE_PLAY_API_URL: string;
  GOOGLE_PLAY_TOKEN_URL: string;
}

const urlSchema = Joi.string().uri({ scheme: ['http', 'https'] });

/** PEM text. Line breaks may be written as `\n`, as they are in Google's key file. */
const privateKeySchema = Joi.any()
  .required()
  .custom((pem: string) => createPrivateKey(pem.replaceAll('\\n', '\n')))
  .messages({ 'any.custom': '{#label} must be a private key in PEM format' });

function readAppStoreSettings(environment: Environment): AppStoreSettings {
  const variables = readEnvironment<AppStoreVariables>(environment, {
    APP_STORE_BUNDLE_ID: Joi.string().required(),
    APP_STORE_ISSUER_ID: Joi.string().required(),
    APP_STORE_KEY_ID: Joi.string().required(),
    APP_STORE_PRIVATE_KEY: privateKeySchema,
    APP_STORE_API_URL: urlSchema.default('https://api.storekit.apple.com'),
    APP_STORE_SANDBOX_URL: urlSchema,
  });
  const apiUrls = [variables.APP_STORE_API_URL, variables.APP_STORE_SANDBOX_URL];
  return {
    bundleId: variables.APP_STORE_BUNDLE_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: variables.APP_STORE_PRIVATE_KEY,
    apiUrls: apiUrls.filter((url) => url !== undefined),
  };
}

function readGooglePlaySettings(environment: Environment): GooglePlaySettings {
  const variables = readEnvironment<GooglePlayVariables>(environment, {
    GOOGLE_PLAY_PACKAGE_NAME: Joi.string().required(),
    GOOGLE_PLAY_CLIENT_EMAIL: Joi.string().required(),
    GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema,
    GOOGLE_PLAY_API_URL: urlSchema.default('https://androidpublisher.googleapis.com'),
    GOOGLE_PLAY_TOKEN_URL: urlSchema.default('https://oauth2.googleapis.com/token'),
  });
  return {
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    clientEmail: variables.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKey: variables.GOOGLE_PLAY_PRIVATE_KEY,
    apiUrl: variables.GOOGLE_PLAY_API_URL,
    tokenUrl: variables.GOOGLE_PLAY_TOKEN_URL,
  };
}

/** A store is enabled by its app identifier, and then needs its other settings. */
export function createPlansAdapters(environment: Environment): PlansAdapters {
  const storeGateways: PlansAdapters['storeGateways'] = {};
  if (environment.APP_STORE_BUNDLE_ID) {
    storeGateways.app_store = createAppStoreGateway(readAppStoreSettings(environment));
  }
  if (environment.GOOGLE_PLAY_PACKAGE_NAME) {
    storeGateways.google_play = createGooglePlayGateway(readGooglePlaySettings(environment));
  }
  if (Object.keys(storeGateways).length === 0) return { storeGateways };

  const variables = readEnvironment<{ STORE_NOTIFICATION_SECRET: string }>(environment, {
    STORE_NOTIFICATION_SECRET: Joi.string().token().min(32).required(),
  });
  return { storeGateways, storeNotificationSecret: variables.STORE_NOTIFICATION_SECRET };
}
