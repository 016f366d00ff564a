import type { HolidayCountry } from '@daycomb/core/holidays';
import { useEffect } from 'react';
import { create } from 'zustand';
import { reportError } from '../feedback';
import { getSession } from '../session';
import { useSyncStatus } from '../syncStatus';

const STORAGE_KEY = 'holiday-countries';

interface CountryList {
  countries: HolidayCountry[];
}

const useCountryList = create<CountryList>(() => ({ countries: [] }));

async function loadCountries(isOnline: boolean): Promise<void> {
  const { api, storage } = getSession();
  const storedList = await storage.readJson<CountryList>(STORAGE_KEY);
  if (storedList) useCountryList.setState(storedList);
  if (!isOnline) return;

  const list = await api.get<CountryList>('/holidays/countries');
  useCountryList.setState(list);
  await storage.writeJson(STORAGE_KEY, list);
}

/** Empty until the device has fetched the list once. */
export function useHolidayCountries(): HolidayCountry[] {
  const isOnline = useSyncStatus((status) => status.isOnline);
  useEffect(() => {
    loadCountries(isOnline).catch(reportError);
  }, [isOnline]);
  return useCountryList().countries;
}
