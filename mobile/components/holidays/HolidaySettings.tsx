import { updateAccount } from '@daycomb/core/accounts';
import type { HolidayArea } from '@daycomb/core/holidays';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/stores/clock';
import { useHolidayCountries } from '@/stores/holidays/countries';
import { runCommand, useUser } from '@/stores/records';
import { SelectRow } from '../forms/SelectRow';

function toOption({ code, name }: HolidayArea) {
  return { value: code, label: name };
}

function setHolidayCountry(holidayCountry: string | null) {
  runCommand(updateAccount, { holidayCountry });
}

export function HolidaySettings() {
  const { t } = useTranslation();
  const { holidayCountry } = useUser();
  const deviceCountryCode = useLocale((locale) => locale.regionCode);
  const countries = useHolidayCountries();
  const countryCode = holidayCountry?.slice(0, 2) ?? null;
  const regions = countries.find(({ code }) => code === countryCode)?.regions ?? [];
  const orderedCountries = [
    ...countries.filter(({ code }) => code === deviceCountryCode),
    ...countries.filter(({ code }) => code !== deviceCountryCode),
  ];

  return (
    <>
      <SelectRow
        label={t('travel.holidays.country')}
        hint={t(countries.length > 0 ? 'travel.holidays.hint' : 'travel.holidays.listUnavailable')}
        value={countryCode}
        options={[{ value: null, label: t('common.none') }, ...orderedCountries.map(toOption)]}
        onChange={setHolidayCountry}
      />
      {regions.length > 0 && (
        <SelectRow
          label={t('travel.holidays.region')}
          value={holidayCountry}
          options={[
            { value: countryCode, label: t('travel.holidays.nationwide') },
            ...regions.map(toOption),
          ]}
          onChange={setHolidayCountry}
        />
      )}
    </>
  );
}
