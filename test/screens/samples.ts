import { randomUUID } from 'node:crypto';
import { jobKind } from '@daycomb/core/business';
import { eventKind, getLocalStart } from '@daycomb/core/calendar';
import { documentKind } from '@daycomb/core/documents';
import { connectXero } from '../../dev/server/accounting/consent';
import {
  connectChatSocket,
  createAcceptedChat,
  createDirectChat,
} from '../../dev/server/chat/chatClient';
import { sendDirectCard } from '../../dev/server/sharing/sharingClient';
import type { Stack } from '../../dev/web/stack';
import { createImage, uploadMedia } from '../../server/test/media/support';
import { test as baseTest, signInAsSample } from '../support/fixtures';

export type Samples = Awaited<ReturnType<typeof createSamples>>;

async function createRecord(user, path, fields) {
  const id = randomUUID();
  await user.call('POST', path, { id, ...fields });
  return id;
}

async function findByTitle(user, kind, title) {
  return (await user.listRecords(kind)).find((record) => record.title === title);
}

async function uploadPhoto(user) {
  const { body } = await uploadMedia(user, 'image', await createImage(400, 300).jpeg().toBuffer());
  return body.key;
}

async function addPersonalRecords(robin, sam) {
  const habitId = await createRecord(robin, '/habits', { name: 'Stretch' });
  await robin.call('PATCH', `/habits/${habitId}`, { archived: true });

  const pickUp = await findByTitle(robin, eventKind, 'School pick-up');
  const dentist = await findByTitle(robin, eventKind, 'Dentist');
  const cardId = await sendDirectCard(robin, sam, { type: 'event', targetId: pickUp.id });
  const handoverId = await createRecord(robin, '/handovers', {
    eventId: dentist.id,
    occurrence: getLocalStart(dentist),
    conversationId: await createDirectChat(robin, sam),
  });
  return {
    event: `/events/${pickUp.id}`,
    deletedEvent: `/events/${randomUUID()}`,
    invitation: `/invitations/${cardId}`,
    handover: `/handovers/${handoverId}`,
  };
}

async function addBusinessRecords(stack, morgan, alex) {
  const { id: jobId, businessId } = await findByTitle(morgan, jobKind, 'Rewire kitchen');
  await createRecord(morgan, '/job-photos', { jobId, storageKey: await uploadPhoto(morgan) });

  const conversationId = await createAcceptedChat(alex, morgan);
  const attachmentKey = await uploadPhoto(alex);
  const socket = await connectChatSocket(alex);
  await socket.sendMessage({ conversationId, kind: 'image', attachmentKey });
  socket.close();

  await connectXero(morgan, businessId, stack.standIns.accounting.createOrganisation('Books'));
  // Xero refuses a second contact with the same name, which causes a sync error.
  await createRecord(morgan, '/clients', { businessId, name: 'Corner Cafe' });

  const documents = await morgan.listRecords(documentKind);
  function getDocumentLink(kind, status) {
    const { id } = documents.find((item) => item.kind === kind && item.status === status);
    return `/documents/${id}`;
  }
  return {
    job: `/jobs/${jobId}`,
    integrations: `/integrations/${businessId}`,
    quote: getDocumentLink('quote', 'sent'),
    draft: getDocumentLink('invoice', 'draft'),
    invoice: getDocumentLink('invoice', 'partially_paid'),
  };
}

/** The sample accounts, with the further records that some screens need. */
async function createSamples(stack: Stack) {
  const robin = await signInAsSample(stack, 'robin');
  const sam = await signInAsSample(stack, 'sam');
  const morgan = await signInAsSample(stack, 'morgan');
  const alex = await signInAsSample(stack, 'alex');
  const links = {
    ...(await addPersonalRecords(robin, sam)),
    ...(await addBusinessRecords(stack, morgan, alex)),
  };
  return { robin, links };
}

/** Playwright gives a file with its own worker fixture its own workers, and so its own server. */
export const test = baseTest.extend<object, { samples: Samples }>({
  samples: [async ({ stack }, provide) => provide(await createSamples(stack)), { scope: 'worker' }],
});
