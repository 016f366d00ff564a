import { INVITE_MESSAGE } from './chatRecords';
import { getId, NOW, TODAY } from './fixtures';

const businessId = getId('business');
const conversationId = getId('group');
const eventId = getId('event');
const invoiceId = getId('invoice');
const jobId = getId('job');

export const DEVICE_EVENT = {
  id: '7',
  calendarId: 'work',
  title: 'Quarterly review',
  startDate: `${TODAY}T15:00:00.000Z`,
  endDate: `${TODAY}T16:00:00.000Z`,
};

/** For each tab, text that it shows. */
export const TAB_CASES = {
  Calendar: 'Swimming lesson',
  Lists: 'Renew passport',
  Today: 'Swimming lesson',
  Chats: 'Allotment',
  Business: 'Haddad Heating',
};

/** For each screen, a text, input value or label that it shows, and its route parameters. */
export const SCREEN_CASES = {
  Settings: ['Sign out'],
  DeleteAccount: ['Haddad Heating'],
  UnsavedChanges: ['saved'],
  Search: ['Search everything'],
  Plans: ['Max'],
  FileImport: ['Todoist'],
  AccountExport: ['Export'],

  EventDetail: ['Ivo Marsh', { id: eventId }],
  NewEvent: ['Family'],
  EditEvent: ['Swimming lesson', { id: eventId }],
  Categories: ['Family'],
  CategoryEditor: ['Family', { id: getId('category') }],
  CalendarTransfer: ['Import'],
  DeviceEvent: ['Quarterly review', { entryKey: `device 7 ${DEVICE_EVENT.startDate}` }],

  Habit: ['Stretch', { id: getId('habit') }],
  HabitEditor: ['Stretch', { id: getId('habit') }],
  HabitBreak: ['Stretch', { habitId: getId('habit') }],
  HabitArchive: ['Archive'],
  TodoEditor: ['Renew passport', { id: getId('todo') }],
  TodoLists: ['Errands'],
  TodoListEditor: ['Errands', { id: getId('list') }],
  CountdownEditor: ['Lisbon', { id: getId('countdown') }],
  CountdownArchive: ['Marathon'],

  Conversation: ['Rota.pdf', { id: conversationId }],
  ConversationDetails: ['Allotment', { id: conversationId }],
  GroupMembers: ['Ivo Marsh', { id: conversationId }],
  RenameGroup: ['Allotment', { id: conversationId }],
  ReportConversation: ['Report', { conversationId }],
  NewChat: ['Ivo Marsh'],
  NewGroup: ['New group'],
  Profile: ['Noor Haddad'],
  PrivacySettings: ['Everyone'],
  Contacts: ['Ivo Marsh'],
  BlockedPeople: ['Cold Caller'],
  Camera: ['Take photo'],
  Photo: ['Photo', { mediaKey: getId('image') }],

  Browser: ['seeds.example.test', { url: 'https://seeds.example.test' }],
  Invitation: ['Harvest supper', { id: INVITE_MESSAGE.id }],
  ShareToChat: ['Allotment', { type: 'event', targetId: eventId }],
  ChooseInvitation: ['Swimming lesson', { conversationId }],
  SharedCalendars: ['Household'],
  SharedCalendar: ['Household', { id: getId('calendar') }],
  SharedCalendarEditor: ['Household', { id: getId('calendar') }],
  Preference: ['Family', { targetId: getId('handover') }],
  Handover: ['School run', { id: getId('handover') }],

  BusinessEditor: ['Haddad Heating', { id: businessId }],
  TeamInvite: ['Handle', { businessId }],
  Client: ['Quay Bakery', { id: getId('client') }],
  ClientEditor: ['Quay Bakery', { businessId, id: getId('client') }],
  Job: ['Drain the system', { id: jobId }],
  JobEditor: ['Replace boiler', { businessId, id: jobId }],
  Checklist: ['Drain the system', { jobId }],
  JobNoteEditor: ['Side gate', { jobId, id: getId('note') }],
  JobPhotos: ['Photo', { jobId, photoId: getId('photo') }],
  ChooseJobForPhoto: ['Replace boiler', { storageKey: getId('image'), takenAt: NOW }],
  Signature: ['Clear', { jobId }],
  TimeEntryEditor: ['06:00', { jobId, id: getId('time entry') }],
  Timesheet: ['Replace boiler', { businessId }],

  Document: ['Copper pipe', { id: invoiceId }],
  NewDocument: ['Quay Bakery', { businessId, kind: 'quote', clientId: getId('client') }],
  EditDocument: ['Copper pipe', { id: getId('quote') }],
  DocumentPdf: ['.pdf', { id: invoiceId }],
  MailDocument: ['bakery@example.test', { id: invoiceId }],
  RecordPayment: ['120.00', { id: invoiceId }],
  Owed: ['£120.00', { businessId }],

  CardActivation: ['Merchant', { businessId }],
  CardEnrolment: ['phone', { businessId }],
  TakePayment: ['120.00', { documentId: invoiceId }],
  Integrations: ['Haddad Heating Ltd', { businessId }],
  AccountingMapping: ['Trade sales', { businessId }],
  AccountingErrors: ['The contact is archived', { businessId }],
};
