import { randomUUID } from 'node:crypto';
import { createImage, uploadMedia } from '../media/support';

export function createBusiness(owner, fields = {}) {
  return owner.call('POST', '/businesses', {
    id: randomUUID(),
    name: 'Sparks',
    currency: 'GBP',
    taxRatePct: 20,
    ...fields,
  });
}

export function inviteUser(inviter, business, invitee, role = 'worker') {
  const { handle } = invitee.session.user;
  return inviter.request('POST', '/team-members', { businessId: business.id, handle, role });
}

export async function addMember(owner, business, user, role) {
  const invitation = await inviteUser(owner, business, user, role);
  return user.call('POST', `/team-members/${invitation.body.id}/accept`);
}

export function createClient(user, business, fields = {}) {
  return user.call('POST', '/clients', {
    id: randomUUID(),
    businessId: business.id,
    name: 'Corner Cafe',
    ...fields,
  });
}

export function createJob(user, { id: clientId, businessId }, fields = {}) {
  return user.call('POST', '/jobs', {
    id: randomUUID(),
    businessId,
    clientId,
    title: 'Rewire kitchen',
    ...fields,
  });
}

export function startTimer(user, job, startedAt = new Date().toISOString()) {
  return user.call('POST', '/time-entries', { id: randomUUID(), jobId: job.id, startedAt });
}

export async function uploadImage(user) {
  const response = await uploadMedia(user, 'image', await createImage(8, 8).png().toBuffer());
  return response.body.key;
}

export async function addJobPhoto(user, job) {
  const storageKey = await uploadImage(user);
  return user.call('POST', '/job-photos', { id: randomUUID(), jobId: job.id, storageKey });
}

export function setPlan(user, plan) {
  return user.call('POST', '/dev/session', { handle: user.session.user.handle, plan });
}

/** An owner on Pro, with one worker on Free who is assigned to one job. */
export async function createTeam(server, jobFields = {}) {
  const [owner, worker] = await Promise.all([server.createUser('pro'), server.createUser()]);
  const business = await createBusiness(owner, {
    bankDetails: 'Account 12345678',
    taxNumber: 'GB1',
    hourlyRate: 4800,
  });
  const member = await addMember(owner, business, worker);
  const client = await createClient(owner, business, { phone: '01632 960100', notes: 'Pays late' });
  const job = await createJob(owner, client, { assigneeIds: [worker.id], ...jobFields });
  return { owner, worker, business, member, client, job };
}
