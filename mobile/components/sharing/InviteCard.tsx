import type { InvitationCard, InvitationType } from '@daycomb/core/sharing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { INSET } from '@/constants/theme';
import { joinDetails } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { useInvitationCard } from '@/stores/sharing/cards';
import { formatTiming, INVITATION_ICONS } from '@/stores/sharing/format';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';
import { InviteCardActions } from './InviteCardActions';

const CARD_WIDTH = 270;

type Props = {
  invitationId: string;
  type: InvitationType;
  /** The title when the card was sent, shown until the current one is known. */
  title: string | null;
  onLongPress?(): unknown;
};

export function InvitationSummary({ card: { type, role, details } }: { card: InvitationCard }) {
  const { t } = useTranslation();
  if (!details) return null;
  const { timing, isRepeating, locationName, participantCount: count } = details;
  const lines = [
    timing && formatTiming(timing),
    joinDetails(
      locationName,
      isRepeating && t('sharing.card.repeats'),
      role && t(`sharing.roles.${role}`),
      count !== undefined &&
        t(type === 'event' ? 'sharing.goingCount' : 'sharing.memberCount', { count }),
    ),
  ];
  return lines.filter(Boolean).map((line) => (
    <Text key={line} size="caption" tone="secondary">
      {line}
    </Text>
  ));
}

export function InviteCard({ invitationId, type, title, onLongPress }: Props) {
  const { t } = useTranslation();
  const remote = useInvitationCard(invitationId);
  const card = remote.data;
  const { fontScale } = useWindowDimensions();
  return (
    <Column style={[styles.card, { width: CARD_WIDTH * fontScale }]}>
      <Touchable
        onPress={() => openScreen('Invitation', { id: invitationId })}
        onLongPress={onLongPress}
        style={styles.summary}
      >
        <Icon name={INVITATION_ICONS[type]} size={30} />
        <Column gap={0} fills>
          <Text size="caption" tone="secondary">
            {t(`sharing.types.${type}`)}
          </Text>
          <Text>{card?.details?.title ?? title}</Text>
          {card && <InvitationSummary card={card} />}
        </Column>
      </Touchable>
      <InviteCardActions remote={remote} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '100%' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: INSET },
});
