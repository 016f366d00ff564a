import { create } from 'zustand';
import type { LocationScope } from '@/services/interfaces/travel';
import { getServices } from '../runtime';

/** True until first read, so that no warning flashes at launch. */
export const useLocationPermission = create<Record<LocationScope, boolean>>(() => ({
  foreground: true,
  background: true,
}));

export async function refreshLocationPermission(): Promise<void> {
  const { location } = getServices();
  useLocationPermission.setState({
    foreground: await location.isPermitted('foreground'),
    background: await location.isPermitted('background'),
  });
}

export async function requestLocationPermission(scope: LocationScope): Promise<boolean> {
  const isGranted = await getServices().location.requestPermission(scope);
  await refreshLocationPermission();
  return isGranted;
}

/** Falls back to the system's settings, because the system stops prompting after a denial. */
export async function enableLocation(scope: LocationScope): Promise<void> {
  if (!(await requestLocationPermission(scope))) await getServices().links.openSystemSettings();
}
