import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '@/stores/navigation';
import { useUser } from '@/stores/records';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { HeaderCard } from '../ui/HeaderCard';

export const ChatsHeader = memo(function ChatsHeader() {
  const { t } = useTranslation();
  const { handle } = useUser();
  return (
    <HeaderCard
      title={t('common.tabs.Chats')}
      subtitle={t('chat.list.ownHandle', { handle })}
      accessory={
        <Row>
          <IconButton
            isCompact
            icon="person"
            label={t('chat.profile.title')}
            onPress={() => openScreen('Profile')}
          />
          <IconButton
            isCompact
            icon="lock"
            label={t('chat.privacy.title')}
            onPress={() => openScreen('PrivacySettings')}
          />
        </Row>
      }
    />
  );
});
