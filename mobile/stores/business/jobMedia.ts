import {
  createJobPhoto,
  createSignature,
  deleteJobPhoto,
  signatureDraftSchema,
  type Job,
  type JobPhoto,
  type SignatureDraft,
} from '@daycomb/core/business';
import { validateInput } from '@daycomb/core/validation';
import { t } from 'i18next';
import type { SignatureCanvasHandle } from '@/services/interfaces/business';
import { attachImage, choosePhotos } from '../media/attachments';
import { discardUpload } from '../media/uploads';
import { runCommand } from '../records';
import { createId, getNow } from '../runtime';
import { assertWriteAccess } from './membership';

const MAX_PICKED_PHOTO_COUNT = 20;

export async function addJobPhotos({ id: jobId, businessId }: Job): Promise<void> {
  assertWriteAccess(businessId);
  const photos = await choosePhotos(t('business.photos.add'), MAX_PICKED_PHOTO_COUNT);
  for (const { key } of photos) {
    runCommand(createJobPhoto, { id: createId(), jobId, storageKey: key, takenAt: getNow() });
  }
}

export function removeJobPhoto({ id, storageKey }: JobPhoto, isUploadPending: boolean): void {
  if (isUploadPending) discardUpload(storageKey);
  else runCommand(deleteJobPhoto, { id });
}

export async function saveSignature(
  jobId: string,
  draft: SignatureDraft,
  canvas: SignatureCanvasHandle | null,
): Promise<void> {
  const { signerName } = validateInput(signatureDraftSchema, draft);
  if (!canvas) throw new Error('saveSignature was called before the canvas was mounted');
  const signedAt = getNow();
  const { key } = await attachImage({ uri: canvas.exportImage(), format: 'png' });
  runCommand(createSignature, { jobId, signerName, imageKey: key, signedAt });
}
