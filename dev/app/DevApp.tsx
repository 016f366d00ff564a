import { App } from '@/app/root/App';
import { NotificationBanners } from './NotificationBanners';

export function DevApp() {
  return (
    <App>
      <NotificationBanners />
    </App>
  );
}
