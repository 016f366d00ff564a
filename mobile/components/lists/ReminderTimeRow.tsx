import { useTranslation } from 'react-i18next';
import { enableNotifications, useNotificationPermission } from '@/stores/reminders';
import { DateOrTimeRow } from '../forms/DateOrTimeRow';
import type { FieldProps } from '../forms/FieldRow';
import { ListRow } from '../ui/ListRow';

type Props = Omit<FieldProps<string | null>, 'label'>;

export function ReminderTimeRow(field: Props) {
  const { t } = useTranslation();
  const { isGranted } = useNotificationPermission();
  return (
    <>
      <DateOrTimeRow
        mode="time"
        label={t('lists.reminder')}
        onClear={() => field.onChange(null)}
        {...field}
      />
      {field.value !== null && !isGranted && (
        <ListRow
          icon="bellOff"
          tone="warning"
          title={t('lists.notificationsOff')}
          subtitle={t('lists.notificationsOffHint')}
          onPress={enableNotifications}
        />
      )}
    </>
  );
}
