import { BUSINESS_VIEWS, DOCUMENT_VIEWS } from './businessViews';
import { CALENDAR_VIEWS, CHAT_VIEWS, LIST_VIEWS, TAB_VIEWS, TODAY_VIEWS } from './personalViews';

/** Each tour runs on one phone, in order. Without a `handle`, it uses a new, empty account. */
export const TOURS = [
  { name: 'empty tabs', handle: undefined, views: TAB_VIEWS },
  { name: 'tabs', handle: 'robin', views: TAB_VIEWS },
  { name: 'today and settings', handle: 'robin', views: TODAY_VIEWS },
  { name: 'events and sharing', handle: 'robin', views: CALENDAR_VIEWS },
  { name: 'lists', handle: 'robin', views: LIST_VIEWS },
  { name: 'chats', handle: 'robin', views: CHAT_VIEWS },
  { name: 'jobs', handle: 'morgan', views: BUSINESS_VIEWS },
  { name: 'quotes and invoices', handle: 'morgan', views: DOCUMENT_VIEWS },
] as const;
