import { MESSAGE_POLICIES, updateAccount } from '@daycomb/core/accounts';
import { blockKind, contactKind } from '@daycomb/core/chat';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { ToggleRow } from '@/components/forms/ToggleRow';
import { Hexagon } from '@/components/icons/Hexagon';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { openScreen } from '@/stores/navigation';
import { runCommand, useRecords, useUser } from '@/stores/records';

export function PrivacySettingsScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const contactCount = useRecords((records) => records.list(contactKind).length);
  const blockCount = useRecords((records) => records.list(blockKind).length);

  return (
    <Screen footer={<BottomBar title={t('chat.privacy.title')} />}>
      <HeaderCard grows title={t('chat.privacy.heading')} subtitle={t('chat.privacy.subtitle')} />
      <Card
        role="radiogroup"
        aria-label={t('chat.privacy.policy')}
        title={t('chat.privacy.policy')}
      >
        {MESSAGE_POLICIES.map((messagePolicy) => {
          const isSelected = messagePolicy === user.messagePolicy;
          return (
            <ListRow
              key={messagePolicy}
              role="radio"
              aria-checked={isSelected}
              title={t(`chat.privacy.policies.${messagePolicy}.label`)}
              subtitle={t(`chat.privacy.policies.${messagePolicy}.description`)}
              fill={isSelected ? 'solid' : undefined}
              trailing={<Hexagon variant={isSelected ? 'solid' : 'outline'} />}
              onPress={() => runCommand(updateAccount, { messagePolicy })}
            />
          );
        })}
      </Card>
      <ToggleRow
        label={t('chat.privacy.readReceipts')}
        description={t('chat.privacy.readReceiptsDescription')}
        value={user.readReceipts}
        onChange={(readReceipts) => runCommand(updateAccount, { readReceipts })}
      />
      <ListRow
        icon="people"
        title={t('chat.contacts.title')}
        trailing={<Text size="label">{contactCount}</Text>}
        onPress={() => openScreen('Contacts')}
      />
      <ListRow
        icon="block"
        title={t('chat.blocked.title')}
        trailing={<Text size="label">{blockCount}</Text>}
        onPress={() => openScreen('BlockedPeople')}
      />
    </Screen>
  );
}
