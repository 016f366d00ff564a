import { todoKind } from '@daycomb/core/todos';
import { fillField, openLink, tapTabs, waitForText, type StepsByView } from './steps';

const TODAY = tapTabs('Today');
const SETTINGS = [TODAY, 'Settings'];
const SHARED_CALENDARS = [tapTabs('Calendar'), 'Shared calendars'];
const TODOS = tapTabs('Lists', 'To-dos');
const HABITS = tapTabs('Lists', 'Habits');
const COUNTDOWNS = tapTabs('Lists', 'Countdowns');
const CHATS = tapTabs('Chats');
const GROUP_CHAT = [CHATS, /^Family/];

async function openDeviceEvent(phone) {
  await phone.tapSwitch('Show phone calendars');
  await phone.tapButton('Back');
  await phone.tapTab('Calendar');
  await phone.tapButton(/Team check-in/);
}

async function editDeletedTodo(phone, { robin }) {
  const todos = await robin.listRecords(todoKind);
  const { id } = todos.find(({ title }) => title === 'Return library books');
  await phone.goOffline();
  await robin.call('DELETE', `/todos/${id}`);
  await phone.openLink(`/todos/${id}`);
  await phone.fillField('Title', 'Renew library books');
  await phone.tapButton('Save');
  await phone.goOnline();
}

function tapLinkPreview(phone) {
  return phone.page.getByRole('link', { name: /^Riverside Lido/ }).click();
}

export const TAB_VIEWS: StepsByView = {
  Today: [TODAY],
  'Calendar: week': [tapTabs('Calendar', 'Week')],
  'Calendar: day': [tapTabs('Calendar', 'Day')],
  'Calendar: month': [tapTabs('Calendar', 'Month')],
  'Lists: to-dos': [TODOS],
  'Lists: habits': [HABITS],
  'Lists: countdowns': [COUNTDOWNS],
  Chats: [CHATS],
  Business: [tapTabs('Business')],
};

export const TODAY_VIEWS: StepsByView = {
  'Today: add': [TODAY, 'Add'],
  'Today: typed draft': [TODAY, 'Add', fillField('What and when', 'Dentist Friday 3pm')],
  Search: [TODAY, 'Search', fillField('Search', 'school'), waitForText(/^School pick-up/)],
  Settings: SETTINGS,
  'Settings: picker': [...SETTINGS, /^Theme: /],
  Plans: [...SETTINGS, /^Plan: /],
  Categories: [...SETTINGS, 'Categories'],
  CategoryEditor: [...SETTINGS, 'Categories', 'New category'],
  CalendarTransfer: [...SETTINGS, 'Import or export calendar'],
  FileImport: [...SETTINGS, 'Import from another app'],
  AccountExport: [...SETTINGS, 'Export my account'],
  DeleteAccount: [...SETTINGS, 'Delete account'],
  DeviceEvent: [...SETTINGS, openDeviceEvent],
  UnsavedChanges: [TODAY, editDeletedTodo, '1 change not saved'],
};

export const CALENDAR_VIEWS: StepsByView = {
  NewEvent: [tapTabs('Calendar'), 'New event'],
  EventDetail: [openLink('event')],
  'EventDetail: menu': [openLink('event'), 'More'],
  'EventDetail: deleted': [openLink('deletedEvent')],
  EditEvent: [openLink('event'), 'Edit'],
  ShareToChat: [openLink('event'), 'More', 'Invite a chat'],
  Invitation: [openLink('invitation')],
  Handover: [openLink('handover')],
  SharedCalendars: SHARED_CALENDARS,
  SharedCalendarEditor: [...SHARED_CALENDARS, 'New calendar'],
  SharedCalendar: [...SHARED_CALENDARS, /^Home/],
  Preference: [...SHARED_CALENDARS, /^Home/, 'My settings'],
};

export const LIST_VIEWS: StepsByView = {
  TodoEditor: [TODOS, /^Edit Sign the school/],
  TodoLists: [TODOS, 'Edit lists'],
  TodoListEditor: [TODOS, 'Edit lists', /^Shopping/],
  Habit: [HABITS, /^Open Run/],
  HabitEditor: [HABITS, /^Open Run/, 'Edit habit'],
  HabitBreak: [HABITS, 'Take a break'],
  HabitArchive: [HABITS, /^Archive/],
  CountdownEditor: [COUNTDOWNS, /Lisbon/],
  CountdownArchive: [COUNTDOWNS, /^Archive/],
};

export const CHAT_VIEWS: StepsByView = {
  'Conversation: cards': [CHATS, /^Sam/],
  'Conversation: group': GROUP_CHAT,
  'Conversation: message menu': [...GROUP_CHAT, /I can drive/],
  Browser: [...GROUP_CHAT, tapLinkPreview],
  ChooseInvitation: [...GROUP_CHAT, 'Attach', 'Send an invite card'],
  Camera: [...GROUP_CHAT, 'Attach', 'Take a photo'],
  ConversationDetails: [...GROUP_CHAT, 'Chat details'],
  GroupMembers: [...GROUP_CHAT, 'Chat details', /^Members/],
  RenameGroup: [...GROUP_CHAT, 'Chat details', 'Rename group'],
  ReportConversation: [...GROUP_CHAT, 'Chat details', 'Report'],
  NewChat: [CHATS, 'New chat'],
  NewGroup: [CHATS, 'New chat', 'New group'],
  Profile: [CHATS, 'Profile'],
  PrivacySettings: [CHATS, 'Privacy settings'],
  Contacts: [CHATS, 'Privacy settings', /^Contacts\s*\d/],
  BlockedPeople: [CHATS, 'Privacy settings', /^Blocked people/],
  'Conversation: request': [tapTabs('Chats', 'Requests'), /^Morgan/],
};
