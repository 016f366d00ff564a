import type { InvitationCard } from '@daycomb/core/sharing';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INSET, MIN_TARGET_SIZE } from '@/constants/theme';
import { useRecords, useUser } from '@/stores/records';
import type { RemoteData } from '@/stores/remoteData';
import { answerCard, openCardTarget } from '@/stores/sharing/cards';
import { formatAssignee } from '@/stores/sharing/format';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Hexagon } from '../icons/Hexagon';

type StatusProps = {
  mark: ComponentProps<typeof Hexagon>['variant'];
  text: string;
  children?: ReactNode;
};

function StatusRow({ mark, text, children }: StatusProps) {
  return (
    <Row gap={INSET} style={styles.status}>
      <Hexagon variant={mark} />
      <Text size="label" fills>
        {text}
      </Text>
      {children}
    </Row>
  );
}

function AvailableCardActions({ card }: { card: InvitationCard }) {
  const { id, type, status, senderId, details } = card;
  const { t } = useTranslation();
  const isSender = useUser().id === senderId;
  const assigneeText = useRecords((records) =>
    formatAssignee(records, details?.assigneeId ?? null),
  );
  const acceptProps = {
    label: t(type === 'handover' ? 'sharing.handover.accept' : 'sharing.card.join'),
    onPress: () => answerCard(id, 'accept'),
  };

  if (status === 'open') {
    return (
      <Row align="stretch">
        <Button
          fills
          isCompact
          label={t('sharing.card.decline')}
          onPress={() => answerCard(id, 'decline')}
        />
        <Button fills isCompact variant="primary" {...acceptProps} />
      </Row>
    );
  }
  if (status === 'declined') {
    return (
      <StatusRow mark="slashed" text={t('sharing.card.declined')}>
        <Button isCompact {...acceptProps} />
      </StatusRow>
    );
  }
  const invitationText = t(isSender ? 'sharing.card.sent' : 'sharing.card.joined');
  return (
    <StatusRow
      mark={status === 'sent' ? 'outline' : 'solid'}
      text={type === 'handover' ? assigneeText : invitationText}
    >
      {(isSender || status === 'joined') && (
        <Button isCompact label={t('sharing.card.open')} onPress={() => openCardTarget(card)} />
      )}
    </StatusRow>
  );
}

type Props = { remote: RemoteData<InvitationCard | null> };

export function InviteCardActions({ remote: { data: card, error, reload } }: Props) {
  const { t } = useTranslation();
  if (card === null || card?.status === 'unavailable') {
    return <StatusRow mark="slashed" text={t('common.missing.title')} />;
  }
  if (card) return <AvailableCardActions card={card} />;
  if (!error) return <StatusRow mark="outline" text={t('common.loading')} />;
  return (
    <StatusRow mark="outline" text={t('sharing.card.needsConnection')}>
      <Button isCompact label={t('common.tryAgain')} onPress={reload} />
    </StatusRow>
  );
}

const styles = StyleSheet.create({ status: { minHeight: MIN_TARGET_SIZE } });
