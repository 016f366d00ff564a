import type { LocaleSettings } from '@/services/interfaces/device';

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

export function readBrowserLocale(): LocaleSettings {
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language).maximize();
  const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: navigator.language,
    regionCode: locale.region ?? null,
    currencyCode: null,
    zone: timeZone,
    // Intl numbers Sunday as 7.
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
    uses24HourClock: !hour12,
  };
}
