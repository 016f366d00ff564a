import { getDateRange, type TimeRange } from '@daycomb/core/calendar';
import {
  getPairKey,
  getSharedSourceKeys,
  getSourceKey,
  type Clash,
  type Commitment,
} from '@daycomb/core/day';
import { addDays, toLocalDate, type Instant } from '@daycomb/core/time';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock, useLocale } from '@/stores/clock';
import { useCommitments } from '@/stores/day/commitments';
import { useDayCheck } from '@/stores/day/dayCheck';
import { dismissItem, useDismissals } from '@/stores/day/dismissals';
import { formatClash } from '@/stores/day/format';
import { showMenu } from '@/stores/dialog';
import { formatRelativeDate } from '@/stores/lists/format';
import { useIsHistoryLoaded } from '@/stores/lists/history';
import { openLink } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';
import { Card } from '../common/Card';
import { ActionRow } from './ActionRow';
import { ClashRow } from './ClashRow';
import { ExpandableRows } from './ExpandableRows';

const CHECKED_DAY_COUNT = 7;

type Props = { range: TimeRange; sharedSourceKeys: Set<string> };

/** When a clash stops being worth showing. */
function getClashEnd({ type, earlier, later }: Clash): Instant {
  if (type === 'late') return later.start;
  return earlier.end < later.end ? earlier.end : later.end;
}

function UpcomingClashes({ range, sharedSourceKeys }: Props) {
  const { t } = useTranslation();
  const { now, today } = useClock();
  const { zone } = useLocale();
  const dismissals = useDismissals();
  const isShared = useCallback(
    (commitment: Commitment) => sharedSourceKeys.has(getSourceKey(commitment)),
    [sharedSourceKeys],
  );
  const clashes = useDayCheck(useCommitments(range), isShared).clashes.filter(
    (clash) => getClashEnd(clash) > now && !(getPairKey(clash) in dismissals),
  );
  if (clashes.length === 0) return null;

  function showEntryMenu(clash: Clash) {
    return showMenu(
      formatClash(clash).title,
      [clash.earlier, clash.later].map(
        ({ title, link }) =>
          link !== null && {
            icon: 'calendar',
            label: t('day.check.open', { title }),
            onPress: () => openLink(link),
          },
      ),
    );
  }

  function renderClash(clash: Clash) {
    const key = getPairKey(clash);
    return (
      <ActionRow
        key={key}
        label={t('day.dismiss')}
        subject={formatClash(clash).title}
        onPress={() => dismissItem(key, getClashEnd(clash))}
      >
        <ClashRow
          clash={clash}
          dateText={formatRelativeDate(toLocalDate(clash.later.start, zone), today)}
          onPress={() => showEntryMenu(clash)}
        />
      </ActionRow>
    );
  }

  return (
    <Card
      title={t('day.check.title')}
      summary={t('day.check.clashCount', { count: clashes.length })}
    >
      <ExpandableRows items={clashes} renderRow={renderClash} />
    </Card>
  );
}

function SharedEntriesCheck() {
  const today = useClock((clock) => clock.today);
  const { zone } = useLocale();
  const { start, end } = getDateRange(today, addDays(today, CHECKED_DAY_COUNT - 1), zone);
  const sharedSourceKeys = useRecords(
    useCallback(
      (records) => getSharedSourceKeys(records, { start, end }, getSession().userId),
      [start, end],
    ),
  );
  if (sharedSourceKeys.size === 0) return null;
  return <UpcomingClashes range={{ start, end }} sharedSourceKeys={sharedSourceKeys} />;
}

/** The coming week's clashes with entries that other users control. Computed after launch. */
export function DayCheckCard() {
  return useIsHistoryLoaded() ? <SharedEntriesCheck /> : null;
}
