import { endsAfter, getEntryRange, JOB_COLOR, timeEntryKind } from '@daycomb/core/business';
import { getDayStart } from '@daycomb/core/time';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DayStrip } from '@/components/calendar/DayStrip';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { GAP } from '@/constants/theme';
import { useClock, useLocale } from '@/stores/clock';
import { useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';

type Props = {
  /** The job whose entries are highlighted on the day strip. */
  jobId: string;
  caption: string;
  /** The large figure under the caption. */
  reading: ReactNode;
  action: { label: string; onPress(): unknown };
  footer?: ReactNode;
  children?: ReactNode;
};

/** A reading beside its action, above the user's time today on a 24-hour strip. */
export function TimerCard({ jobId, caption, reading, action, footer, children }: Props) {
  const { t } = useTranslation();
  const { now, today } = useClock();
  const { zone } = useLocale();
  const dayStart = getDayStart(today, zone);
  const entries = useRecords(
    useCallback(
      (records) =>
        records
          .listBy(timeEntryKind, 'userId', getSession().userId)
          .filter((entry) => endsAfter(entry, dayStart)),
      [dayStart],
    ),
  );
  const ranges = entries.map((entry) => ({
    ...getEntryRange(entry, now),
    color: entry.jobId === jobId ? JOB_COLOR : undefined,
  }));

  return (
    <Card role="group" aria-label={t('business.timer.title')} fill="cell" style={styles.card}>
      {children}
      <Row wraps>
        <Column gap={0} style={styles.half}>
          <Text size="caption" tone="secondary">
            {caption}
          </Text>
          {reading}
        </Column>
        <Button variant="primary" {...action} style={styles.half} />
      </Row>
      <DayStrip date={today} ranges={ranges} />
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: GAP },
  half: { flexGrow: 1, minWidth: '45%' },
});
