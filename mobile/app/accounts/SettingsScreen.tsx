import { useTranslation } from 'react-i18next';
import { SelectRow } from '@/components/forms/SelectRow';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { LegalLinks } from '@/components/ui/LegalLinks';
import { ListRow } from '@/components/ui/ListRow';
import { OrderedComponents } from '@/components/ui/OrderedComponents';
import { Screen } from '@/components/ui/Screen';
import { signOut } from '@/stores/authentication';
import { askConfirmation } from '@/stores/dialog';
import { joinDetails } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { useOutboxEntries, useUser } from '@/stores/records';
import { enableNotifications, useNotificationPermission } from '@/stores/reminders';
import { setThemeChoice, THEME_CHOICES, useThemeChoice } from '@/stores/theme';

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const themeChoice = useThemeChoice().choice;
  const canNotify = useNotificationPermission().isGranted;
  const unsentCount = useOutboxEntries().filter(({ status }) => status !== 'accepted').length;

  async function confirmSignOut() {
    const isConfirmed = await askConfirmation({
      title: t('accounts.signOut.title'),
      message:
        unsentCount > 0
          ? t('accounts.signOut.unsent', { count: unsentCount })
          : t('accounts.signOut.message'),
      confirmLabel: t('accounts.signOut.action'),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Screen footer={<BottomBar title={t('accounts.settings.title')} />}>
      <HeaderCard
        grows
        title={user.displayName}
        subtitle={joinDetails(`@${user.handle}`, user.email)}
      />
      {!canNotify && (
        <ListRow
          icon="bellOff"
          tone="warning"
          title={t('accounts.settings.notificationsOff')}
          subtitle={t('accounts.settings.notificationsOffDetail')}
          onPress={enableNotifications}
        />
      )}
      <SelectRow
        label={t('accounts.settings.theme')}
        value={themeChoice}
        options={THEME_CHOICES.map((value) => ({
          value,
          label: t(`accounts.settings.themes.${value}`),
        }))}
        onChange={setThemeChoice}
      />
      <OrderedComponents select={(feature) => feature.settingsRows} />
      <ListRow icon="signOut" title={t('accounts.signOut.action')} onPress={confirmSignOut} />
      <ListRow
        icon="trash"
        tone="bad"
        title={t('accounts.deletion.title')}
        onPress={() => openScreen('DeleteAccount')}
      />
      <LegalLinks />
    </Screen>
  );
}
