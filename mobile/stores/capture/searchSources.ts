import { clientKind, getJobLink, jobKind, type Job } from '@daycomb/core/business';
import {
  createEventEntry,
  eventKind,
  findNearestOccurrence,
  getEventLink,
  type CalendarEvent,
} from '@daycomb/core/calendar';
import { conversationKind } from '@daycomb/core/chat';
import { countdownKind } from '@daycomb/core/countdowns';
import { documentKind } from '@daycomb/core/documents';
import { habitKind } from '@daycomb/core/habits';
import { toLocalDate } from '@daycomb/core/time';
import { todoKind, todoListKind } from '@daycomb/core/todos';
import { t } from 'i18next';
import { formatJobPeriod } from '../business/format';
import { formatEntryPeriod } from '../calendar/format';
import { getConversationTitle, getMemberName, getMessagePreview } from '../chat/conversations';
import { listStoredMessages } from '../chat/timeline';
import { useClock, useLocale } from '../clock';
import { getClientName, getDocumentTitle } from '../documents/selectors';
import { getFormatter } from '../format';
import { getRecords } from '../records';
import { getMessageLink } from './messageRecords';
import { defineSearchSource } from './searchSource';

const MAX_PREVIEW_LENGTH = 140;

function getTimeFromNow(time: string): number {
  return Math.abs(Date.parse(time) - Date.parse(useClock.getState().now));
}

function formatNearestOccurrence(event: CalendarEvent): string | undefined {
  const occurrence = findNearestOccurrence(event, useClock.getState().today);
  const { zone } = useLocale.getState();
  return occurrence && formatEntryPeriod(createEventEntry(getRecords(), event, occurrence, zone));
}

function getJobClientName({ clientId }: Job): string | undefined {
  return getRecords().get(clientKind, clientId)?.name;
}

export const SEARCH_SOURCES = [
  defineSearchSource('events', {
    listItems: () => getRecords().list(eventKind),
    getTexts: ({ title, locationName, notes, exceptions }) => [
      title,
      locationName,
      notes,
      ...Object.values(exceptions).map((fields) => fields?.title),
    ],
    getRank: ({ firstDate, lastDate }) =>
      lastDate ? Math.min(getTimeFromNow(firstDate), getTimeFromNow(lastDate)) : 0,
    describe: (event) => ({
      title: event.title,
      details: [formatNearestOccurrence(event), event.locationName],
      link: getEventLink(event.id),
    }),
  }),
  defineSearchSource('todos', {
    listItems: () => getRecords().list(todoKind),
    getTexts: ({ title, notes }) => [title, notes],
    getRank: ({ doneAt }) => (doneAt ? getTimeFromNow(doneAt) : -1),
    describe: ({ id, title, listId, dueDate, done }) => ({
      title,
      details: [
        getRecords().get(todoListKind, listId)?.name,
        dueDate && getFormatter().formatDate(dueDate),
        done && t('capture.search.done'),
      ],
      link: `/todos/${id}`,
    }),
  }),
  defineSearchSource('habits', {
    listItems: () => getRecords().list(habitKind),
    getTexts: ({ name }) => [name],
    getRank: ({ archived }) => Number(archived),
    describe: ({ id, name }) => ({ title: name, details: [], link: `/habits/${id}` }),
  }),
  defineSearchSource('countdowns', {
    listItems: () => getRecords().list(countdownKind),
    getTexts: ({ title }) => [title],
    getRank: ({ targetAt }) => getTimeFromNow(targetAt),
    describe: ({ id, title, targetAt, targetDate }) => ({
      title,
      details: [
        getFormatter().formatDate(targetDate ?? toLocalDate(targetAt, useLocale.getState().zone)),
      ],
      link: `/countdowns/${id}`,
    }),
  }),
  defineSearchSource('messages', {
    listItems: listStoredMessages,
    getTexts: ({ body, fileName }) => [body, fileName],
    getRank: ({ sentAt }) => getTimeFromNow(sentAt),
    describe(message) {
      const records = getRecords();
      const conversation = records.get(conversationKind, message.conversationId);
      const names = new Set([
        conversation && getConversationTitle(records, conversation),
        getMemberName(records, message.senderId),
      ]);
      return {
        title: getMessagePreview(message).slice(0, MAX_PREVIEW_LENGTH),
        details: [...names, getFormatter().formatDateTime(message.sentAt)],
        link: getMessageLink(message),
      };
    },
  }),
  defineSearchSource('clients', {
    listItems: () => getRecords().list(clientKind),
    getTexts: ({ name, email, phone, address }) => [name, email, phone, address],
    getRank: ({ createdAt }) => getTimeFromNow(createdAt),
    describe: ({ id, name, address }) => ({
      title: name,
      details: [address],
      link: `/clients/${id}`,
    }),
  }),
  defineSearchSource('jobs', {
    listItems: () => getRecords().list(jobKind),
    getTexts: (job) => [job.title, getJobClientName(job), job.address],
    getRank: ({ scheduledAt, createdAt }) => getTimeFromNow(scheduledAt ?? createdAt),
    describe: (job) => ({
      title: job.title,
      details: [getJobClientName(job), formatJobPeriod(job)],
      link: getJobLink(job.id),
    }),
  }),
  defineSearchSource('documents', {
    listItems: () => getRecords().list(documentKind),
    getTexts: (document) => [
      document.number,
      getClientName(getRecords(), document),
      ...document.lines.map(({ description }) => description),
    ],
    getRank: ({ createdAt }) => getTimeFromNow(createdAt),
    describe: (document) => ({
      title: getDocumentTitle(document),
      details: [getClientName(getRecords(), document), document.lines[0]?.description],
      link: `/documents/${document.id}`,
    }),
  }),
];
