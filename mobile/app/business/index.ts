import { listJobEntries } from '@daycomb/core/business';
import { t } from 'i18next';
import { AccountDeletionCards } from '@/components/business/AccountDeletionCards';
import { RunningTimerCard } from '@/components/business/time/RunningTimerCard';
import { combineUnsubscribes } from '@/services/emitter';
import { monitorJobMedia } from '@/stores/business/mediaCache';
import { loadBusinessSelection } from '@/stores/business/membership';
import { monitorBusinessNotices, waitForBusinessNotices } from '@/stores/business/notices';
import { useInvitationCount } from '@/stores/business/team';
import type { AppFeature } from '@/stores/feature';
import { reportError } from '@/stores/feedback';
import { openTab } from '@/stores/navigation';
import { getSession } from '@/stores/session';
import { BusinessEditorScreen } from './BusinessEditorScreen';
import { BusinessScreen } from './BusinessScreen';
import { ClientEditorScreen } from './clients/ClientEditorScreen';
import { ClientScreen } from './clients/ClientScreen';
import { ChecklistScreen } from './jobs/ChecklistScreen';
import { JobEditorScreen } from './jobs/JobEditorScreen';
import { JobNoteEditorScreen } from './jobs/JobNoteEditorScreen';
import { JobPhotosScreen } from './jobs/JobPhotosScreen';
import { JobScreen } from './jobs/JobScreen';
import { SignatureScreen } from './jobs/SignatureScreen';
import { businessCommands, businessKinds } from './records';
import { TeamInviteScreen } from './team/TeamInviteScreen';
import { TimeEntryEditorScreen } from './time/TimeEntryEditorScreen';
import { TimesheetScreen } from './time/TimesheetScreen';

declare module '@/stores/navigation' {
  interface ScreenParams {
    BusinessEditor: { id: string } | undefined;
    TeamInvite: { businessId: string };
    Client: { id: string };
    ClientEditor: { businessId: string; id: string };
    Job: { id: string };
    JobEditor: { businessId: string; id?: string; duplicateOfId?: string; clientId?: string };
    Checklist: { jobId: string };
    JobNoteEditor: { jobId: string; id?: string };
    JobPhotos: { jobId: string; photoId: string };
    Signature: { jobId: string };
    TimeEntryEditor: { jobId: string; id?: string };
    Timesheet: { businessId: string; userId?: string };
  }
}

export const businessFeature: AppFeature = {
  kinds: businessKinds,
  commands: businessCommands,
  tab: {
    name: 'Business',
    icon: 'briefcase',
    Component: BusinessScreen,
    useBadgeCount: useInvitationCount,
  },
  screens: {
    BusinessEditor: { Component: BusinessEditorScreen },
    TeamInvite: { Component: TeamInviteScreen },
    Client: { Component: ClientScreen, path: 'clients/:id' },
    ClientEditor: { Component: ClientEditorScreen },
    Job: { Component: JobScreen, path: 'jobs/:id' },
    JobEditor: { Component: JobEditorScreen },
    Checklist: { Component: ChecklistScreen },
    JobNoteEditor: { Component: JobNoteEditorScreen },
    JobPhotos: { Component: JobPhotosScreen },
    Signature: { Component: SignatureScreen },
    TimeEntryEditor: { Component: TimeEntryEditorScreen },
    Timesheet: { Component: TimesheetScreen },
  },
  linkActions: { business: () => openTab('Business') },
  todayCards: [{ order: 10, Component: RunningTimerCard }],
  accountDeletionCards: [{ order: 50, Component: AccountDeletionCards }],

  listEntries: (records, range) =>
    listJobEntries(records, range, { userId: getSession().userId, label: t('business.jobs.job') }),

  onSessionStart(session) {
    loadBusinessSelection(session).catch(reportError);
    return combineUnsubscribes([monitorBusinessNotices(session), monitorJobMedia(session)]);
  },
  onBackgroundRun: waitForBusinessNotices,
};
