import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Icon } from '@/components/icons/Icon';
import { InvitationSummary } from '@/components/sharing/InviteCard';
import { InviteCardActions } from '@/components/sharing/InviteCardActions';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteState } from '@/components/ui/RemoteState';
import { Screen } from '@/components/ui/Screen';
import { copyText } from '@/stores/feedback';
import type { ScreenProps } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { useInvitationCard } from '@/stores/sharing/cards';
import { getPersonName, INVITATION_ICONS } from '@/stores/sharing/format';
import { createInvitationUrl } from '@/stores/sharing/links';

export function InvitationScreen({ route }: ScreenProps<'Invitation'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const remote = useInvitationCard(id);
  const card = remote.data;
  const name = useRecords((records) => getPersonName(records, card?.senderId ?? null));

  if (!card?.details) {
    return (
      <Screen footer={<BottomBar />}>
        {card === undefined ? (
          <RemoteState remote={remote} />
        ) : (
          <EmptyState
            icon="block"
            title={t('common.missing.title')}
            message={t('sharing.card.unavailableMessage')}
          />
        )}
      </Screen>
    );
  }

  const footer = (
    <BottomBar>
      <Button
        fills
        icon="copy"
        label={t('sharing.copyLink')}
        onPress={() => copyText(createInvitationUrl(id))}
      />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <Card grows style={styles.overview}>
        <Icon name={INVITATION_ICONS[card.type]} size={64} />
        <Text size="label" tone="secondary" align="center">
          {t('sharing.card.from', { type: t(`sharing.types.${card.type}`), name })}
        </Text>
        <Text role="heading" size="display" align="center">
          {card.details.title}
        </Text>
        <InvitationSummary card={card} />
      </Card>
      <Card>
        <InviteCardActions remote={remote} />
        <Text size="caption" tone="secondary">
          {t('sharing.card.audience')}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { alignItems: 'center', justifyContent: 'center' } });
