import { canEditCalendar, canEditEvent, findHandover, isSeries } from '@daycomb/core/calendar';
import { findAttendee } from '@daycomb/core/sharing';
import { t } from 'i18next';
import { showMenu } from '../dialog';
import { goBack, openScreen, replaceScreen } from '../navigation';
import { getRecords, getUser } from '../records';
import { confirmLeavingEvent } from '../sharing/participants';
import { confirmEventDeletion, getEventFields, type SelectedEvent } from './eventActions';

function duplicateEvent(selected: SelectedEvent): void {
  const { calendarId, ...fields } = getEventFields(selected);
  const keepsCalendar = calendarId && canEditCalendar(getRecords(), calendarId, getUser().id);
  replaceScreen('NewEvent', { fields: keepsCalendar ? { ...fields, calendarId } : fields });
}

async function deleteEventAndClose(selected: SelectedEvent): Promise<void> {
  if (await confirmEventDeletion(selected)) goBack();
}

export function showEventMenu(selected: SelectedEvent): Promise<void> {
  const { event, occurrence } = selected;
  const records = getRecords();
  const userId = getUser().id;
  const canEdit = canEditEvent(records, event, userId);
  const canHandOver = canEdit && !findHandover(records, event, occurrence);
  const isAttending = findAttendee(records, event.id, userId)?.status === 'accepted';

  return showMenu(occurrence.title, [
    canEdit && {
      icon: 'chat',
      label: t('sharing.send.toChat'),
      onPress: () => openScreen('ShareToChat', { type: 'event', targetId: event.id }),
    },
    canHandOver && {
      icon: 'flag',
      label: t(isSeries(event) ? 'sharing.handover.startForDate' : 'sharing.handover.start'),
      onPress: () =>
        openScreen('ShareToChat', {
          type: 'handover',
          targetId: event.id,
          occurrence: occurrence.originalStart,
        }),
    },
    { icon: 'copy', label: t('calendar.event.duplicate'), onPress: () => duplicateEvent(selected) },
    isAttending && {
      icon: 'signOut',
      label: t('sharing.event.leave'),
      isDestructive: true,
      onPress: () => confirmLeavingEvent(event.id, event.title),
    },
    canEdit && {
      icon: 'trash',
      label: t('calendar.event.delete'),
      isDestructive: true,
      onPress: () => deleteEventAndClose(selected),
    },
  ]);
}
