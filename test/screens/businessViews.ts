import { TERMINAL_API_KEY } from '../../dev/server/terminal/nexoEndpoint';
import { fillField, openLink, tapTabs, type StepsByView } from './steps';

const BUSINESS_MENU = [tapTabs('Business'), 'Business menu'];
const JOBS = tapTabs('Business', 'Jobs');
const INVOICES = tapTabs('Business', 'Invoices');
const CLIENTS = tapTabs('Business', 'Clients');
const TEAM = tapTabs('Business', 'Team');
const WORKER_CHAT = [tapTabs('Chats'), /^Alex/];

function longPressPhoto(phone) {
  return phone.getButton('Photo').click({ delay: 700 });
}

async function activateCardPayments(phone) {
  await phone.tapButton('Activate');
  await phone.fillField('Merchant account', 'MorganElectricalPOS');
  await phone.fillField('API key', TERMINAL_API_KEY);
  await phone.tapButton('Save');
}

async function enrolPhone(phone) {
  await phone.tapButton('Enrol this phone');
  await phone.fillField('Terminal ID', 'morgan-phone');
  await phone.tapButton('Enrol');
  await phone.getButton('Enrol').waitFor({ state: 'hidden' });
}

export const BUSINESS_VIEWS: StepsByView = {
  'Business: jobs': [JOBS],
  'Business: menu': BUSINESS_MENU,
  BusinessEditor: [...BUSINESS_MENU, 'Business details'],
  Timesheet: [...BUSINESS_MENU, 'Timesheet'],
  'Business: clients': [CLIENTS],
  Client: [CLIENTS, /^Bridge Dental/],
  ClientEditor: [CLIENTS, 'New client'],
  'Business: team': [TEAM],
  TeamInvite: [TEAM, 'Invite someone'],
  Job: [openLink('job')],
  JobEditor: [openLink('job'), 'More', 'Edit'],
  Checklist: [openLink('job'), 'Edit checklist'],
  JobNoteEditor: [openLink('job'), 'Add a note'],
  JobPhotos: [openLink('job'), 'Photo 1'],
  Signature: [openLink('job'), 'Get signature'],
  TimeEntryEditor: [openLink('job'), 'Add time'],
  'Job: timer running': [openLink('job'), 'Start timer'],
  'Today: timer running': [tapTabs('Today')],
  Photo: [...WORKER_CHAT, 'Photo'],
  ChooseJobForPhoto: [...WORKER_CHAT, longPressPhoto, 'Add to a job'],
  'Business: no matches': [JOBS, fillField('Search', 'xylophone')],
};

export const DOCUMENT_VIEWS: StepsByView = {
  'Business: quotes': [tapTabs('Business', 'Quotes')],
  'Business: invoices': [INVOICES],
  Owed: [INVOICES, /^Owed to you/],
  NewDocument: [INVOICES, 'New invoice'],
  'Document: quote': [openLink('quote')],
  'Document: draft': [openLink('draft')],
  EditDocument: [openLink('draft'), 'Edit'],
  MailDocument: [openLink('draft'), 'Send', 'Send by email'],
  DocumentPdf: [openLink('invoice'), 'View PDF'],
  RecordPayment: [openLink('invoice'), 'Record payment'],
  Integrations: [openLink('integrations')],
  AccountingMapping: [openLink('integrations'), 'Accounts and tax rates'],
  AccountingErrors: [openLink('integrations'), /needs? attention$/],
  CardActivation: [openLink('integrations'), 'Activate'],
  CardEnrolment: [openLink('integrations'), activateCardPayments, 'Enrol this phone'],
  'Document: invoice': [openLink('integrations'), enrolPhone, openLink('invoice')],
  TakePayment: [openLink('invoice'), 'Take payment'],
};
