import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MediaStore } from '../../media/ports';

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  /** Object names start with a UUID, so their first two characters give 256 even subdirectories. */
  function getPath(objectName: string): string {
    return join(rootDirectory, objectName.slice(0, 2), objectName);
  }

  return {
    async write(objectName, content) {
      const path = getPath(objectName);
      await mkdir(dirname(path), { recursive: true });
      await pipeline(content, createWriteStream(path, { mode: 0o600, flush: true }));
    },
    async read(objectName) {
      const file = await open(getPath(objectName));
      return file.createReadStream();
    },
    remove: (objectName) => rm(getPath(objectName), { force: true }),
  };
}
