import { randomUUID } from 'node:crypto';
import {
  addMember,
  createClient,
  createJob,
  createTeam,
  inviteUser,
  setPlan,
  startTimer,
  uploadImage,
} from './support';

export const ROLES = ['owner', 'admin', 'worker', 'invited', 'removed', 'stranger'];

/** Adds one record of each kind that belongs to a job. */
async function fillJob(author, job) {
  const imageKey = await uploadImage(author);
  function addChild(path, fields) {
    return author.call('POST', path, { id: randomUUID(), jobId: job.id, ...fields });
  }
  return {
    job,
    imageKey,
    checklistItem: await addChild('/checklist-items', { text: 'Isolate' }),
    jobNote: await addChild('/job-notes', { text: 'No earth' }),
    jobPhoto: await addChild('/job-photos', { storageKey: imageKey }),
    timeEntry: await startTimer(author, job),
  };
}

/** The worker added everything on the `assigned` job, and the owner everything on the `other`. */
export async function createRoleFixture(server) {
  const team = await createTeam(server);
  const { owner, worker, business, client, job } = team;
  const [admin, invited, removed, stranger, invitee] = await Promise.all(
    Array.from({ length: 5 }, () => server.createUser()),
  );
  const adminMember = await addMember(owner, business, admin, 'admin');
  const invitation = (await inviteUser(owner, business, invited)).body;
  await setPlan(owner, 'max');
  const removedMember = await addMember(owner, business, removed, 'admin');

  const otherClient = await createClient(owner, business);
  const assigned = { client, ...(await fillJob(worker, job)) };
  const other = {
    client: otherClient,
    ...(await fillJob(owner, await createJob(owner, otherClient))),
  };
  await owner.call('DELETE', `/team-members/${removedMember.id}`);
  return {
    ...team,
    admin,
    invited,
    removed,
    stranger,
    invitee,
    adminMember,
    invitation,
    removedMember,
    assigned,
    other,
  };
}
