import { isValidZone } from '@daycomb/core/time';
import { getCalendars, getLocales } from 'expo-localization';
import type { LocaleSettings } from '@/services/interfaces/device';

/** The fixed-offset zone nearest to the phone's clock. The sign of an `Etc` name is inverted. */
function getFixedOffsetZone(): string {
  const hoursWest = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

export function readLocale(): LocaleSettings {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode,
    currencyCode,
    zone: timeZone && isValidZone(timeZone) ? timeZone : getFixedOffsetZone(),
    // expo-localization numbers Sunday as 1.
    firstWeekday: (firstWeekday ?? 2) - 1,
    uses24HourClock: uses24hourClock ?? true,
  };
}
