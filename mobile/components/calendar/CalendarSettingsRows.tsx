import { updateAccount } from '@daycomb/core/accounts';
import { useTranslation } from 'react-i18next';
import { openScreen } from '@/stores/navigation';
import { runCommand, useUser } from '@/stores/records';
import { SelectRow } from '../forms/SelectRow';
import { ListRow } from '../ui/ListRow';
import { listReminderOptions } from './RemindersRow';

export function DefaultReminderRow() {
  const { t } = useTranslation();
  const { defaultReminder } = useUser();
  const options = listReminderOptions(defaultReminder === null ? [] : [defaultReminder]);
  return (
    <SelectRow
      label={t('calendar.reminders.default')}
      hint={t('calendar.reminders.defaultHint')}
      value={defaultReminder}
      options={[{ value: null, label: t('common.none') }, ...options]}
      onChange={(value) => runCommand(updateAccount, { defaultReminder: value })}
    />
  );
}

export function CalendarSettingsLinks() {
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        icon="hexagon"
        title={t('calendar.categories.title')}
        onPress={() => openScreen('Categories')}
      />
      <ListRow
        icon="calendar"
        title={t('calendar.transfer.row')}
        onPress={() => openScreen('CalendarTransfer')}
      />
    </>
  );
}
