import {
  findRunningEntry,
  jobKind,
  startTimer,
  stopTimer,
  type TimeEntry,
} from '@daycomb/core/business';
import type { RecordReader } from '@daycomb/core/records';
import type { Instant } from '@daycomb/core/time';
import { useFocusEffect } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useState } from 'react';
import { playConfirmHaptic, showNotice } from '../feedback';
import { getRecords, runCommand, useRecords } from '../records';
import { createId, getNow } from '../runtime';
import { getSession } from '../session';

const TICK_INTERVAL_MS = 1000;

function selectRunningEntry(records: RecordReader): TimeEntry | undefined {
  return findRunningEntry(records, getSession().userId);
}

export function useRunningEntry(): TimeEntry | undefined {
  return useRecords(selectRunningEntry);
}

/** The current time, updated every second while the screen is focused. */
export function useSecondClock(): Instant {
  const [now, setNow] = useState(getNow);
  useFocusEffect(
    useCallback(() => {
      setNow(getNow());
      const interval = setInterval(() => setNow(getNow()), TICK_INTERVAL_MS);
      return () => clearInterval(interval);
    }, []),
  );
  return now;
}

export function startJobTimer(jobId: string): void {
  const previousEntry = selectRunningEntry(getRecords());
  const previousJob = previousEntry && getRecords().get(jobKind, previousEntry.jobId);
  runCommand(startTimer, { id: createId(), jobId, startedAt: getNow() });
  playConfirmHaptic();
  if (previousJob)
    showNotice({ message: t('business.timer.switched', { title: previousJob.title }) });
}

export function stopJobTimer(entryId: string): void {
  runCommand(stopTimer, { id: entryId, endedAt: getNow() });
  playConfirmHaptic();
}
