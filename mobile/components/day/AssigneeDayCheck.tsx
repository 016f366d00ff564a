import { JOB_COLOR } from '@daycomb/core/business';
import type { Commitment } from '@daycomb/core/day';
import { toLocalDate } from '@daycomb/core/time';
import { useTranslation } from 'react-i18next';
import { formatMemberName } from '@/stores/business/format';
import { useLocale } from '@/stores/clock';
import { useMemberCommitments, type BusyStatus } from '@/stores/day/busyTimes';
import { useCommitments } from '@/stores/day/commitments';
import {
  formatDayCheck,
  getSurroundingRange,
  useDraftCheck,
  type Draft,
} from '@/stores/day/dayCheck';
import { joinDetails } from '@/stores/format';
import { useRecords, useUser } from '@/stores/records';
import { DayStrip } from '../calendar/DayStrip';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { ClashRows } from './ClashRows';

type Props = { draft: Draft; businessId: string; userId: string };
type ResultProps = Props & { commitments: Commitment[]; busyStatus: BusyStatus };

function CheckResult({ draft, businessId, userId, commitments, busyStatus }: ResultProps) {
  const { t } = useTranslation();
  const { zone } = useLocale();
  const name = useRecords((records) => formatMemberName(records, businessId, userId));
  const dayCheck = useDraftCheck(draft, commitments);
  const otherRanges = commitments
    .filter(({ key }) => key !== draft.key)
    .map(({ start, end }) => ({ start, end }));
  return (
    <Column>
      <Text size="caption" tone="secondary" aria-live="polite">
        {joinDetails(
          name,
          busyStatus !== 'loading' && formatDayCheck(dayCheck),
          busyStatus !== 'shared' && t(`day.check.busyStatus.${busyStatus}`),
        )}
      </Text>
      <DayStrip
        date={toLocalDate(draft.start, zone)}
        ranges={[...otherRanges, { ...draft, color: JOB_COLOR }]}
      />
      <ClashRows clashes={dayCheck.clashes} />
    </Column>
  );
}

function OwnDayCheck(props: Props) {
  const commitments = useCommitments(getSurroundingRange(props.draft, useLocale().zone));
  return <CheckResult {...props} commitments={commitments} busyStatus="shared" />;
}

function MemberDayCheck(props: Props) {
  const range = getSurroundingRange(props.draft, useLocale().zone);
  const { commitments, busyStatus } = useMemberCommitments(props.businessId, props.userId, range);
  return <CheckResult {...props} commitments={commitments} busyStatus={busyStatus} />;
}

/** An edited job over one assignee's day, with the clashes that it would cause. */
export function AssigneeDayCheck(props: Props) {
  return useUser().id === props.userId ? <OwnDayCheck {...props} /> : <MemberDayCheck {...props} />;
}
