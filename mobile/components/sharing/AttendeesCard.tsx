import type { CalendarEvent, ParticipantStatus } from '@daycomb/core/calendar';
import type { RecordReader } from '@daycomb/core/records';
import { findCalendarMember } from '@daycomb/core/sharing';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP, INSET } from '@/constants/theme';
import { useRecords } from '@/stores/records';
import { getPersonName } from '@/stores/sharing/format';
import { listAttendees } from '@/stores/sharing/participants';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Hexagon } from '../icons/Hexagon';

const STATUS_MARKS = {
  organiser: 'solid',
  accepted: 'solid',
  invited: 'outline',
  declined: 'slashed',
} as const;

function getOrganiserName(records: RecordReader, { calendarId, ownerId }: CalendarEvent): string {
  const member = calendarId ? findCalendarMember(records, calendarId, ownerId) : undefined;
  return member?.displayName ?? getPersonName(records, ownerId);
}

function AttendeeRow({ name, status }: { name: string; status: ParticipantStatus | 'organiser' }) {
  const { t } = useTranslation();
  const statusText = t(`sharing.statuses.${status}`);
  return (
    <Row
      accessible
      role="group"
      aria-label={`${name}: ${statusText}`}
      gap={INSET}
      style={styles.row}
    >
      <Hexagon variant={STATUS_MARKS[status]} />
      <Text size="label" fills>
        {name}
      </Text>
      <Text size="caption" tone="secondary">
        {statusText}
      </Text>
    </Row>
  );
}

type Props = { event: CalendarEvent };

/** Renders nothing for an event without attendees. */
export function AttendeesCard({ event }: Props) {
  const { t } = useTranslation();
  const organiserName = useRecords((records) => getOrganiserName(records, event));
  const attendees = useRecords((records) => listAttendees(records, event.id));
  if (attendees.length === 0) return null;

  const count = 1 + attendees.filter(({ status }) => status === 'accepted').length;
  return (
    <Card title={t('sharing.event.people')} summary={t('sharing.goingCount', { count })}>
      <AttendeeRow name={organiserName} status="organiser" />
      {attendees.map(({ id, displayName, status }) => (
        <AttendeeRow key={id} name={displayName || t('sharing.someone')} status={status} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: GAP } });
