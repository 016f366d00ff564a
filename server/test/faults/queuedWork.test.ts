import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createContactPair } from '../chat/support';
import { setUpTestServer } from '../support/testServer';

const POLL_OPTIONS = { timeout: 40_000 };

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

/** Queues one mail to the operator, and returns a function that counts its copies. */
async function queueReportMail() {
  const { sender, conversationId } = await createContactPair(server);
  const details = crypto.randomUUID();
  await sender.call('POST', '/reports', { conversationId, reason: 'spam', details });
  return () =>
    server.standIns.mailbox
      .listMail(server.context.settings.operatorEmail)
      .filter(({ text }) => text.includes(details)).length;
}

async function countJobs(condition) {
  const query = sql`select from graphile_worker.jobs where ${condition}`;
  return (await server.context.db.execute(query)).rowCount;
}

/** Stores what a process leaves behind while it runs a job: the lock, and its last heartbeat. */
function insertLockedJob(poolId, heartbeatAge) {
  return server.context.db.transaction(async (db) => {
    await db.execute(
      sql`select graphile_worker.add_job('delete_expired_rows', job_key => ${poolId})`,
    );
    await db.execute(sql`
      update graphile_worker._private_jobs set locked_by = key, locked_at = now() where key = ${poolId}`);
    await db.execute(
      sql`insert into worker_heartbeats values (${poolId}, now() - ${heartbeatAge}::interval)`,
    );
  });
}

test("a killed process's job is taken over, and a live process's job is not", async () => {
  await insertLockedJob('live', '0 minutes');
  await insertLockedJob('killed', '2 minutes');

  await expect.poll(() => countJobs(sql`key = 'killed'`), POLL_OPTIONS).toBe(0);
  expect(await countJobs(sql`locked_by = 'live'`)).toBe(1);
});

test('a mail is sent once although the connection is cut while its job is being completed', async () => {
  const { db, adapters } = server.context;
  const blocker = await db.$client.connect();
  onTestFinished(() => blocker.release(true));
  const sendMail = adapters.mailer.send;
  vi.spyOn(adapters.mailer, 'send').mockImplementationOnce(async (mail) => {
    await blocker.query('begin; select from graphile_worker._private_jobs for update');
    await sendMail(mail);
  });
  const countCopies = await queueReportMail();

  await vi.waitUntil(async () => {
    const { rowCount } = await db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return rowCount;
  }, POLL_OPTIONS);
  await blocker.query('rollback');

  await expect.poll(() => countJobs(sql`task_identifier = 'mailReport'`), POLL_OPTIONS).toBe(0);
  expect(countCopies()).toBe(1);
});

test('queued work still runs after every database connection was cut', async () => {
  await server.context.db.execute(sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);

  const countCopies = await vi.waitFor(queueReportMail, { ...POLL_OPTIONS, interval: 500 });

  await expect.poll(countCopies, POLL_OPTIONS).toBe(1);
});
