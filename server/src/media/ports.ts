import type { Readable } from 'node:stream';
import type { WebFetcher } from '../linkPreviews/ports';

export interface MediaStore {
  /** Resolves once the `sizeBytes` bytes of `content` are stored durably. */
  write(objectName: string, content: Readable, sizeBytes: number): Promise<void>;
  /** Rejects if the object does not exist. */
  read(objectName: string): Promise<Readable>;
  /** Resolves if the object does not exist. */
  remove(objectName: string): Promise<void>;
}

export interface MediaAdapters {
  mediaStore: MediaStore;
  webFetcher: WebFetcher;
}
