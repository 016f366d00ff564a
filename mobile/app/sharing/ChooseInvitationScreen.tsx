import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icons/Icon';
import { SearchListScreen } from '@/components/ui/SearchListScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { goBack, openScreen, type ScreenProps } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { formatTiming, INVITATION_ICONS } from '@/stores/sharing/format';
import { listShareOptions, sendCard, type ShareOption } from '@/stores/sharing/sending';

export function ChooseInvitationScreen({ route }: ScreenProps<'ChooseInvitation'>) {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const options = useRecords(listShareOptions);

  async function sendOption(option: ShareOption) {
    if (await sendCard(conversationId, option)) goBack();
  }

  return (
    <SearchListScreen
      title={t('sharing.send.menu')}
      hint={t('sharing.send.targetHint')}
      items={options.filter(({ targetId }) => targetId !== conversationId)}
      getKey={({ targetId }) => targetId}
      renderItem={(option) => (
        <ListRow
          icon={INVITATION_ICONS[option.type]}
          title={option.title}
          subtitle={option.timing ? formatTiming(option.timing) : t(`sharing.types.${option.type}`)}
          trailing={<Icon name="send" size={20} />}
          onPress={() => sendOption(option)}
        />
      )}
      empty={
        <EmptyState
          icon="calendar"
          title={t('sharing.send.noTargetsTitle')}
          message={t('sharing.send.noTargetsMessage')}
          action={{ label: t('calendar.event.new'), onPress: () => openScreen('NewEvent') }}
        />
      }
    />
  );
}
