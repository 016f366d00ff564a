import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { OrderedComponents } from '@/components/ui/OrderedComponents';
import { Screen } from '@/components/ui/Screen';
import { deleteAccount } from '@/stores/authentication';
import { askConfirmation } from '@/stores/dialog';

export function DeleteAccountScreen() {
  const { t } = useTranslation();

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('accounts.deletion.confirmTitle'),
      confirmLabel: t('accounts.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount();
  }

  const footer = (
    <BottomBar>
      <Button
        fills
        variant="destructive"
        label={t('accounts.deletion.action')}
        onPress={confirmDeletion}
      />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <HeaderCard grows title={t('accounts.deletion.title')}>
        <Text size="label">{t('accounts.deletion.explanation')}</Text>
      </HeaderCard>
      <OrderedComponents select={(feature) => feature.accountDeletionCards} />
    </Screen>
  );
}
