import { createEvent, getEventLink } from '@daycomb/core/calendar';
import {
  convertScheduleToEvent,
  convertScheduleToTodo,
  parseSchedule,
  type ParsedSchedule,
} from '@daycomb/core/capture';
import type { Instant } from '@daycomb/core/time';
import { createTodo } from '@daycomb/core/todos';
import { t } from 'i18next';
import { create } from 'zustand';
import { convertToEventFields, createNewEventValues } from '../calendar/eventForm';
import { useClock, useLocale } from '../clock';
import { showNotice } from '../feedback';
import { isMonthFirst } from '../format';
import { openLink, openScreen } from '../navigation';
import { runCommand } from '../records';
import { createId } from '../runtime';

export const DRAFT_KINDS = ['event', 'todo'] as const;
export type DraftKind = (typeof DRAFT_KINDS)[number];

interface QuickAddState {
  isOpen: boolean;
  /** Kept while the sheet is closed, so that going back loses nothing. */
  text: string;
  /** Null until the user chooses: text with a time is then an event, and other text a to-do. */
  chosenKind: DraftKind | null;
}

const INITIAL_STATE: QuickAddState = { isOpen: false, text: '', chosenKind: null };

export const useQuickAdd = create(() => INITIAL_STATE);

export function updateQuickAdd(fields: Partial<QuickAddState>): void {
  useQuickAdd.setState(fields);
}

export function resetQuickAdd(): void {
  useQuickAdd.setState(INITIAL_STATE);
}

export function readSchedule(text: string, now: Instant): ParsedSchedule {
  const locale = useLocale.getState();
  return parseSchedule(text, { now, zone: locale.zone, isMonthFirst: isMonthFirst(locale) });
}

export function getDraftEvent(schedule: ParsedSchedule) {
  return convertScheduleToEvent(schedule, useClock.getState().today, useLocale.getState().zone);
}

export function saveDraft(kind: DraftKind, schedule: ParsedSchedule): void {
  const id = createId();
  if (kind === 'event') {
    const values = createNewEventValues({ fields: getDraftEvent(schedule) });
    runCommand(createEvent, { id, ...convertToEventFields(values) });
  } else {
    runCommand(createTodo, { id, ...convertScheduleToTodo(schedule) });
  }
  resetQuickAdd();
  const link = kind === 'event' ? getEventLink(id) : `/todos/${id}`;
  showNotice({
    message: t('capture.quickAdd.added', { title: schedule.title }),
    action: { label: t('capture.quickAdd.open'), onPress: () => openLink(link) },
  });
}

/** Opens the full editor, filled in from `schedule`. */
export function editDraft(
  kind: DraftKind,
  schedule: ParsedSchedule,
  source?: { notes: string; sourceLink: string },
): void {
  if (kind === 'todo') {
    openScreen('TodoEditor', { ...convertScheduleToTodo(schedule), ...source });
  } else {
    const fields = { ...getDraftEvent(schedule), notes: source?.notes ?? null };
    openScreen('NewEvent', { fields, sourceLink: source?.sourceLink });
  }
}
