import {
  cardActivationSchema,
  cardEnrolmentSchema,
  cardTerminalKind,
  type CardActivation,
  type CardEnrolment,
  type CardTerminal,
} from '@daycomb/core/terminal';
import { validateInput } from '@daycomb/core/validation';
import { create } from 'zustand';
import type { Unsubscribe } from '@/services/interfaces/device';
import type { Session } from '@/services/session';
import { reportError } from '../feedback';
import { useRecord, writeOnline } from '../records';
import { getSession } from '../session';

const STORAGE_KEY = 'terminal/ownIds';

/** This phone's terminal id, by business id. */
type OwnTerminalIds = Record<string, string | undefined>;

const useOwnTerminalIds = create<OwnTerminalIds>(() => ({}));

export function loadOwnTerminalIds({ storage }: Session): Unsubscribe {
  storage
    .readJson<OwnTerminalIds>(STORAGE_KEY)
    .then((terminalIds = {}) => useOwnTerminalIds.setState(terminalIds))
    .catch(reportError);
  return () => useOwnTerminalIds.setState({}, true);
}

/** This phone's terminal, unless it was never enrolled or has been removed. */
export function useOwnTerminal(businessId: string): CardTerminal | undefined {
  const terminalId = useOwnTerminalIds((terminalIds) => terminalIds[businessId]);
  return useRecord(cardTerminalKind, terminalId);
}

export async function activateCardPayments(activation: CardActivation): Promise<void> {
  const { businessId, ...credentials } = validateInput(cardActivationSchema, activation);
  await writeOnline('PUT', `/card-accounts/${businessId}`, credentials);
}

export async function deactivateCardPayments(businessId: string): Promise<void> {
  await writeOnline('DELETE', `/card-accounts/${businessId}`);
}

export async function enrolPhone(enrolment: CardEnrolment): Promise<void> {
  const body = validateInput(cardEnrolmentSchema, enrolment);
  const terminal = await writeOnline<CardTerminal>('POST', '/card-terminals', body);
  useOwnTerminalIds.setState({ [terminal.businessId]: terminal.id });
  await getSession().storage.writeJson(STORAGE_KEY, useOwnTerminalIds.getState());
}

export async function removeTerminal(terminalId: string): Promise<void> {
  await writeOnline('DELETE', `/card-terminals/${terminalId}`);
}
