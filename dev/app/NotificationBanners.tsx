import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { GAP } from '@/constants/theme';
import { closeNotification, useDeliveredNotifications } from './localPush';

const MAX_BANNER_COUNT = 3;

/** Stands in for the phone's notification tray. It sits below the app, so it covers no control. */
export function NotificationBanners() {
  const { notifications } = useDeliveredNotifications();
  return notifications.slice(0, MAX_BANNER_COUNT).map(({ key, title, body, link, action }) => (
    <Card key={key} role="log" aria-label="Notification" fill="solid" style={styles.banner}>
      <ListRow
        icon="bell"
        title={title}
        subtitle={body}
        onPress={() => closeNotification(key, link)}
        style={styles.content}
      />
      {action && (
        <Button
          isCompact
          label={action.label}
          onPress={() => closeNotification(key, action.link)}
        />
      )}
      <IconButton
        isCompact
        icon="close"
        label="Dismiss notification"
        onPress={() => closeNotification(key)}
      />
    </Card>
  ));
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', padding: GAP, borderRadius: 0 },
  content: { flex: 1 },
});
