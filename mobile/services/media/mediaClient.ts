import { getOrCreate } from '@daycomb/core/collections';
import { createNotFoundError } from '@daycomb/core/errors';
import {
  getImageFileName,
  type MediaKind,
  type MediaVariant,
  type SignedMedia,
} from '@daycomb/core/media';
import { throwConnectionError } from '../api/http';
import { createEmitter } from '../emitter';
import type { Services } from '../interfaces';
import type { LocalFile } from '../interfaces/device';
import type { MediaStorage } from '../interfaces/media';
import type { Session } from '../session';

const UPLOAD_TRANSPORT = 'upload';

export type MediaClientServices = Pick<
  Services,
  'clock' | 'createId' | 'files' | 'openMediaStorage'
>;

export interface UploadProgress {
  /** From 0 to 1. */
  fraction: number;
  hasFailed: boolean;
}

/** Uploads files through the outbox, and downloads them into the device's cache. */
export class MediaClient {
  readonly storage: MediaStorage;
  readonly progressChanged = createEmitter<UploadProgress & { key: string }>();
  private readonly downloadsById = new Map<string, Promise<LocalFile>>();

  constructor(
    private readonly services: MediaClientServices,
    private readonly session: Session,
  ) {
    this.storage = services.openMediaStorage(session.userId);
    session.sync.outbox.setSender<{ kind: MediaKind }>(UPLOAD_TRANSPORT, async (entry) => {
      await this.sendUpload(entry.id, entry.payload.kind);
      return 0;
    });
  }

  /** Stores `file` on the device and queues it. A later write that mentions `key` waits for it. */
  async queueUpload(kind: MediaKind, file: Pick<LocalFile, 'uri' | 'name'>) {
    const key = this.services.createId();
    const { sizeBytes } = await this.storage.save('pending', key, file);
    this.session.sync.outbox.add({
      id: key,
      transport: UPLOAD_TRANSPORT,
      // A large file does not delay photos.
      lane: `${UPLOAD_TRANSPORT}/${kind}`,
      payload: { kind },
      createdIds: [key],
      createdAt: this.services.clock.now().toISOString(),
    });
    return { key, sizeBytes };
  }

  /** The device's copy, downloaded first if there is none. A full image serves as its thumbnail. */
  async loadFile(key: string, variant: MediaVariant, fileName?: string): Promise<LocalFile> {
    const id = variant === 'full' ? key : `${key}-${variant}`;
    const storedFile = (await this.storage.find(id)) ?? (await this.storage.find(key));
    if (storedFile) return storedFile;
    return getOrCreate(this.downloadsById, id, () =>
      this.downloadFile(key, variant, fileName)
        .then((file) => this.storage.save('cache', id, file))
        .finally(() => this.downloadsById.delete(id)),
    );
  }

  /** Lets the system reclaim pending files whose outbox entries were discarded. */
  async releaseDiscardedFiles(): Promise<void> {
    for (const id of await this.storage.listPendingIds()) {
      const isQueued = this.session.sync.outbox.entries.some((entry) => entry.id === id);
      if (!isQueued) await this.storage.moveToCache(id);
    }
  }

  private async downloadFile(key: string, variant: MediaVariant, fileName?: string) {
    const media = await this.session.api.get<SignedMedia>(`/media/${key}`);
    const url = variant === 'full' ? media.url : media.thumbnailUrl;
    if (!url) throw createNotFoundError();
    return this.services.files
      .download({ url, headers: {} }, fileName ?? getImageFileName(media.contentType))
      .catch(throwConnectionError);
  }

  private async sendUpload(key: string, kind: MediaKind): Promise<void> {
    const file = await this.storage.find(key);
    if (!file) throw createNotFoundError();

    this.progressChanged.emit({ key, fraction: 0, hasFailed: false });
    try {
      await this.session.api.upload(
        `/media?key=${key}&kind=${kind}`,
        { ...file, mimeType: 'application/octet-stream' },
        (fraction) => this.progressChanged.emit({ key, fraction, hasFailed: false }),
      );
    } catch (error) {
      this.progressChanged.emit({ key, fraction: 0, hasFailed: true });
      throw error;
    }
    await this.storage.moveToCache(key);
  }
}
