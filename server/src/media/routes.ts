import { randomUUID } from 'node:crypto';
import { pipeline } from 'node:stream';
import { createForbiddenError, createInputError, createNotFoundError } from '@daycomb/core/errors';
import {
  assertMediaSize,
  MEDIA_KINDS,
  MEDIA_VARIANTS,
  type MediaFile,
  type MediaKind,
  type MediaVariant,
  type SignedMedia,
} from '@daycomb/core/media';
import { idSchema, validateInput } from '@daycomb/core/validation';
import { addMinutes } from 'date-fns/addMinutes';
import type { Request, Router } from 'express';
import Joi from 'joi';
import type { ServerContext } from '../context';
import type { RateLimit } from '../ports';
import { createSignature, isValidSignature } from '../signing';
import { requireMedia } from './access';
import { isSupportedImageType } from './images';
import { openMedia } from './objects';
import { BINARY_CONTENT_TYPE, saveUpload } from './upload';

const SIGNED_URL_MINUTES = 10;
const UPLOAD_LIMIT: RateLimit = { name: 'uploads', maxCount: 600, windowSeconds: 3600 };

const uploadSchema = Joi.object<{ key: string; kind?: MediaKind }>({
  key: idSchema.default(() => randomUUID()),
  kind: Joi.valid(...MEDIA_KINDS),
});

const keySchema = Joi.object<{ key: string }>({ key: idSchema.required() });

const downloadSchema = Joi.object<{
  key: string;
  variant: MediaVariant;
  expires: number;
  signature: string;
}>({
  key: idSchema.required(),
  variant: Joi.valid(...MEDIA_VARIANTS).required(),
  expires: Joi.number().integer().required(),
  signature: Joi.string().required(),
});

function signMedia({ settings, adapters }: ServerContext, file: MediaFile): SignedMedia {
  const expiresAt = addMinutes(adapters.clock.now(), SIGNED_URL_MINUTES);
  const expires = expiresAt.getTime();

  function createUrl(variant: MediaVariant): string {
    const signature = createSignature(settings.secret, ['media', file.key, variant, expires]);
    return `${settings.publicUrl}/media/${file.key}/${variant}?expires=${expires}&signature=${signature}`;
  }
  return {
    ...file,
    url: createUrl('full'),
    thumbnailUrl: file.kind === 'image' ? createUrl('thumbnail') : null,
    expiresAt: expiresAt.toISOString(),
  };
}

async function receiveUpload(context: ServerContext, request: Request, uploaderId: string) {
  const defaultKind = isSupportedImageType(request.get('Content-Type')) ? 'image' : 'file';
  const { key, kind = defaultKind } = validateInput(uploadSchema, request.query);
  const wasParsedAsJson = request.body !== undefined;
  if (wasParsedAsJson) {
    throw createInputError({ 'Content-Type': `Send the file's bytes as ${BINARY_CONTENT_TYPE}.` });
  }
  assertMediaSize(Number(request.get('Content-Length') ?? 0));
  await context.adapters.rateLimiter.consume(UPLOAD_LIMIT, uploaderId);
  try {
    return await saveUpload(context, { key, kind, uploaderId }, request);
  } catch (error) {
    if (request.readableAborted) throw createInputError({ body: 'The upload was interrupted.' });
    // Many clients read the response only after the body is sent, so the rest is discarded.
    request.resume();
    throw error;
  }
}

export function addMediaRoutes(router: Router, context: ServerContext): void {
  router.post('/media', async (request, response) => {
    response.json(await receiveUpload(context, request, response.locals.userId));
  });

  router.get('/media/:key', async (request, response) => {
    const { key } = validateInput(keySchema, request.params);
    const caller = { context, db: context.db, userId: response.locals.userId };
    response.json(signMedia(context, await requireMedia(caller, key)));
  });
}

export function addSignedMediaRoute(router: Router, context: ServerContext): void {
  router.get('/media/:key/:variant', async (request, response) => {
    const input = { ...request.query, ...request.params };
    const { key, variant, expires, signature } = validateInput(downloadSchema, input);
    const isAuthorized =
      expires > context.adapters.clock.now().getTime() &&
      isValidSignature(context.settings.secret, ['media', key, variant, expires], signature);
    if (!isAuthorized) throw createForbiddenError('This link has expired.');

    const media = await openMedia(context, key, variant);
    if (!media) throw createNotFoundError();
    response.set({
      'Content-Type': media.contentType,
      'Content-Disposition': media.kind === 'image' ? 'inline' : 'attachment',
      'Content-Security-Policy': "default-src 'none'; sandbox",
      // The signature is the access control, and the browser build has another origin.
      'Cross-Origin-Resource-Policy': 'cross-origin',
      'Cache-Control': 'no-store',
    });
    if (variant === 'full') response.set('Content-Length', String(media.sizeBytes));
    pipeline(media.content, response, (error) => {
      if (error) context.logger.info({ err: error, key }, 'media download interrupted');
    });
  });
}
