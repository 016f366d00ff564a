import { pipeline } from 'node:stream/promises';
import type { Response, Router } from 'express';
import yazl from 'yazl';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../ports';
import { AccountReader } from './accountReader';
import { ArchiveDirectory } from './archive';
import { exportBusinesses } from './exportBusinesses';
import { exportChats } from './exportChats';
import { exportPersonalData } from './exportPersonalData';

const EXPORT_LIMIT: RateLimit = { name: 'account-export', maxCount: 10, windowSeconds: 600 };

/** A failure closes the connection mid-response, so a partial archive never looks complete. */
async function sendArchive(reader: AccountReader, response: Response): Promise<void> {
  const zip = new yazl.ZipFile();
  const disconnection = new AbortController();
  response.once('close', () => disconnection.abort());

  async function writeEntries() {
    const root = new ArchiveDirectory(zip, disconnection.signal);
    await exportPersonalData(reader, root);
    await exportChats(reader, root);
    await exportBusinesses(reader, root);
    zip.end();
  }

  try {
    await Promise.all([pipeline(zip.outputStream, response), writeEntries()]);
  } catch (error) {
    // A cancelled download is not a server error.
    if (!disconnection.signal.aborted) throw error;
  }
}

export function addExportRoutes(router: Router, context: ServerContext): void {
  router.get('/exports/account.zip', async (_request, response) => {
    const { userId } = response.locals;
    await context.adapters.rateLimiter.consume(EXPORT_LIMIT, userId);
    await sendArchive(new AccountReader(context, userId), response.attachment('Daycomb.zip'));
  });
}
