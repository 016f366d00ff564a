import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import accounting from './en/accounting.json';
import accounts from './en/accounts.json';
import business from './en/business.json';
import calendar from './en/calendar.json';
import chat from './en/chat.json';
import common from './en/common.json';
import documents from './en/documents.json';
import lists from './en/lists.json';
import media from './en/media.json';
import plans from './en/plans.json';
import sharing from './en/sharing.json';
import terminal from './en/terminal.json';
import today from './en/today.json';
import transfer from './en/transfer.json';
import capture from './en/capture.json';
import day from './en/day.json';
import travel from './en/travel.json';

const english = {
  translation: {
    accounting,
    accounts,
    business,
    calendar,
    chat,
    common,
    documents,
    lists,
    media,
    plans,
    sharing,
    terminal,
    today,
    transfer,
    capture,
    day,
    travel,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof english;
  }
}

export function initializeTranslations(): void {
  void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: english },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show its entities.
    interpolation: { escapeValue: false },
  });
}
