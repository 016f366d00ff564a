import type { Change } from '@daycomb/core/records';
import { zoneSchema } from '@daycomb/core/time';
import { MAX_IMPORT_BYTES } from '@daycomb/core/transfer';
import type { ReadOptions } from '@daycomb/core/transfer/sources';
import { idSchema, textSchema, validateInput } from '@daycomb/core/validation';
import express, { type Router } from 'express';
import Joi from 'joi';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../ports';
import { respondWithWrite } from '../../sync/commandRoute';
import type { UserWrite } from '../../sync/write';
import { createFileError, createTooLargeError } from './errors';
import { planImport } from './planImport';
import { readImportFile } from './readImportFile';

const IMPORT_LIMIT: RateLimit = { name: 'file-import', maxCount: 120, windowSeconds: 600 };
/** Serialising one batch blocks the event loop for a few milliseconds. */
const BATCH_SIZE = 500;

type ImportQuery = Omit<ReadOptions, 'now'> & { isPreview: boolean; businessId?: string };

const importQuerySchema = Joi.object<ImportQuery>({
  fileName: textSchema.max(255).empty('').default(''),
  zone: zoneSchema.empty('').default('UTC'),
  isMonthFirst: Joi.boolean().default(false),
  isPreview: Joi.boolean().default(false),
  businessId: idSchema.empty(''),
});

async function applyInBatches(write: UserWrite, changes: Iterable<Change>): Promise<void> {
  const batch: Change[] = [];
  for (const change of changes) {
    batch.push(change);
    if (batch.length === BATCH_SIZE) await write.apply(batch.splice(0));
  }
  await write.apply(batch);
}

export function addImportRoutes(router: Router, context: ServerContext): void {
  router.post(
    '/imports/file',
    async (request, response, next) => {
      // The body parser would read an oversized body to its end before refusing it.
      if (Number(request.get('Content-Length')) > MAX_IMPORT_BYTES) throw createTooLargeError();
      await context.adapters.rateLimiter.consume(IMPORT_LIMIT, response.locals.userId);
      next();
    },
    express.raw({ type: () => true, limit: MAX_IMPORT_BYTES }),
    async (request, response) => {
      const { isPreview, businessId, ...options } = validateInput(importQuerySchema, request.query);
      const content: unknown = request.body;
      if (!Buffer.isBuffer(content) || content.length === 0) {
        throw createFileError('This file is empty.');
      }
      const now = context.adapters.clock.now().toISOString();
      const file = await readImportFile(content, { ...options, now });
      await respondWithWrite(context, response, async (write) => {
        const plan = await planImport(write, file, businessId);
        if (!isPreview) await applyInBatches(write, plan.listChanges());
        return plan.report;
      });
    },
  );
}
