import { create } from 'zustand';
import { useClock } from '../clock';
import { getServices } from '../runtime';
import { getSession } from '../session';

export const useAccountExport = create(() => ({ isExporting: false }));

export async function shareAccountExport(): Promise<void> {
  const { today } = useClock.getState();
  useAccountExport.setState({ isExporting: true });
  const file = await getSession()
    .api.download('/exports/account.zip', `Daycomb-${today}.zip`)
    .finally(() => useAccountExport.setState({ isExporting: false }));
  await getServices().files.share(file);
}
