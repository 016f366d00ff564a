import Joi from 'joi';
import type { MediaAdapters, MediaStore } from '../../media/ports';
import { readEnvironment, type Environment } from '../../settings';
import { createWebFetcher } from '../linkPreviews/webFetcher';
import { createDiskMediaStore } from './diskMediaStore';
import { createS3MediaStore, type S3Settings } from './s3MediaStore';

type S3Variable = 'S3_ENDPOINT' | 'S3_REGION' | 'S3_BUCKET' | 'S3_ACCESS_KEY' | 'S3_SECRET_KEY';

function readS3Settings(environment: Environment): S3Settings {
  const variables = readEnvironment<Record<S3Variable, string>>(environment, {
    S3_ENDPOINT: Joi.string()
      .uri({ scheme: ['http', 'https'] })
      .required(),
    S3_REGION: Joi.string().default('us-east-1'),
    S3_BUCKET: Joi.string().required(),
    S3_ACCESS_KEY: Joi.string().required(),
    S3_SECRET_KEY: Joi.string().required(),
  });
  return {
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    bucket: variables.S3_BUCKET,
    accessKey: variables.S3_ACCESS_KEY,
    secretKey: variables.S3_SECRET_KEY,
  };
}

function createMediaStore(environment: Environment): MediaStore {
  if (environment.S3_ENDPOINT) return createS3MediaStore(readS3Settings(environment));
  const { MEDIA_DIRECTORY } = readEnvironment<{ MEDIA_DIRECTORY: string }>(environment, {
    MEDIA_DIRECTORY: Joi.string().default('.data/media'),
  });
  return createDiskMediaStore(MEDIA_DIRECTORY);
}

export function createMediaAdapters(environment: Environment): MediaAdapters {
  return { mediaStore: createMediaStore(environment), webFetcher: createWebFetcher() };
}
