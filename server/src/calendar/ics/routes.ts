import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { MAX_ICS_BYTES } from '@daycomb/core/calendar';
import { createInputError, Refusal } from '@daycomb/core/errors';
import { zoneSchema } from '@daycomb/core/time';
import { validateInput } from '@daycomb/core/validation';
import express, { type Router } from 'express';
import Joi from 'joi';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../ports';
import { respondWithWrite } from '../../sync/commandRoute';
import { exportCalendar } from './exportCalendar';
import { importCalendar } from './importCalendar';

const TRANSFER_LIMIT: RateLimit = { name: 'ics-transfer', maxCount: 60, windowSeconds: 600 };

const importQuerySchema = Joi.object<{ zone: string }>({
  zone: zoneSchema.empty('').default('UTC'),
});

function decodeCalendar(body: unknown): string {
  if (!Buffer.isBuffer(body))
    throw createInputError({ file: 'Send the calendar as text/calendar.' });
  if (!isUtf8(body)) {
    throw createInputError({
      file: 'This file is not UTF-8 text. Unzip it, or save it as UTF-8, and try again.',
    });
  }
  return new TextDecoder().decode(body);
}

export function addIcsRoutes(router: Router, context: ServerContext): void {
  router.post(
    '/imports/ics',
    async (request, response, next) => {
      // The body parser would read an oversized body to its end before refusing it.
      if (Number(request.get('Content-Length')) > MAX_ICS_BYTES) {
        throw new Refusal(413, 'too_large', 'A calendar file can be up to 25 MB.');
      }
      await context.adapters.rateLimiter.consume(TRANSFER_LIMIT, response.locals.userId);
      next();
    },
    express.raw({ type: () => true, limit: MAX_ICS_BYTES }),
    (request, response) => {
      const { zone } = validateInput(importQuerySchema, request.query);
      const text = decodeCalendar(request.body);
      return respondWithWrite(context, response, (write) => importCalendar(write, text, zone));
    },
  );

  router.get('/exports/calendar.ics', async (_request, response) => {
    const { userId } = response.locals;
    await context.adapters.rateLimiter.consume(TRANSFER_LIMIT, userId);
    await pipeline(exportCalendar(context, userId), response.attachment('calendar.ics'));
  });
}
