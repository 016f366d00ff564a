import {
  getAssignmentSnapshot,
  getJobLink,
  listAssignmentChanges,
  type AssignmentSnapshot,
  type TeamMember,
} from '@daycomb/core/business';
import type { RecordReader } from '@daycomb/core/records';
import { t } from 'i18next';
import type { Unsubscribe } from '@/services/interfaces/device';
import { coalesceRuns } from '@/services/scheduling';
import type { Session } from '@/services/session';
import { reportError, showNotice } from '../feedback';
import { joinDetails } from '../format';
import { openLink } from '../navigation';
import { showNotification } from '../reminders';
import { getServices } from '../runtime';
import { useSession } from '../session';
import { formatJobPeriod } from './format';
import { listInvitations } from './team';

const STORAGE_KEY = 'business/notified';

/** What the user has already been told. It is stored, so that a restart repeats nothing. */
interface NotifiedState {
  assignments: AssignmentSnapshot;
  invitationIds: string[];
}

let latestRun = Promise.resolve();

export function formatInvitation({ role, businessName }: TeamMember): string {
  return t(`business.team.invitationText.${role}`, { name: businessName });
}

function listNotices(records: RecordReader, userId: string, notified: NotifiedState) {
  const jobNotices = listAssignmentChanges(records, userId, notified.assignments).map(
    ({ type, job }) => ({
      key: `job-notice ${job.id}`,
      title: t(`business.notices.${type}`, { title: job.title }),
      body: joinDetails(formatJobPeriod(job), job.address),
      link: getJobLink(job.id),
    }),
  );
  const invitationNotices = listInvitations(records)
    .filter(({ id }) => !notified.invitationIds.includes(id))
    .map((invitation) => ({
      key: `team-invitation ${invitation.id}`,
      title: t('business.team.invitation'),
      body: formatInvitation(invitation),
      link: '/business',
    }));
  return [...invitationNotices, ...jobNotices];
}

/** Tells the user of invitations, and of jobs that others have assigned, moved or cancelled. */
const showBusinessNotices = coalesceRuns(async () => {
  const { session } = useSession.getState();
  const notified = await session?.storage.readJson<NotifiedState>(STORAGE_KEY);
  if (!session || session !== useSession.getState().session) return;

  const records = session.sync.records.reader;
  const state: NotifiedState = {
    assignments: getAssignmentSnapshot(records, session.userId),
    invitationIds: listInvitations(records).map(({ id }) => id),
  };
  if (JSON.stringify(state) === JSON.stringify(notified)) return;

  // The first pull on a device only records the state: none of it is a change.
  for (const notice of notified ? listNotices(records, session.userId, notified) : []) {
    if (await getServices().push.isPermitted()) {
      await showNotification(notice);
    } else {
      const action = { label: t('business.notices.open'), onPress: () => openLink(notice.link) };
      showNotice({ message: notice.title, action });
    }
  }
  await session.storage.writeJson(STORAGE_KEY, state);
});

/** Runs after each complete pull, because only then do the records hold every job. */
export function monitorBusinessNotices({ sync }: Session): Unsubscribe {
  return sync.pullStatusChanged.subscribe((status) => {
    if (status === 'idle') latestRun = showBusinessNotices().catch(reportError);
  });
}

/** Keeps a background run alive until the notices of its pull are shown. */
export function waitForBusinessNotices(): Promise<void> {
  return latestRun;
}
