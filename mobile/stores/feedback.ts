import { Refusal } from '@daycomb/core/errors';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { FADE_DURATION_MS } from '@/constants/theme';
import { ConnectionError } from '@/services/api/http';
import { openLink } from './navigation';
import { getServices } from './runtime';

const NOTICE_DURATION_MS = 5000;

export interface Notice {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): unknown };
}

export function showNotice(notice: Notice): void {
  showMessage({ ...notice, duration: NOTICE_DURATION_MS });
  // VoiceOver ignores `aria-live`.
  AccessibilityInfo.announceForAccessibility(notice.message);
}

/** Confirms what was just done, with a button that reverses it. */
export function showUndoNotice(message: string, undo: () => unknown): void {
  showNotice({ message, action: { label: t('common.undo'), onPress: undo } });
}

/**
 * Announces an irreversible action before it runs. Resolves to true if the user taps Undo, and to
 * false once the notice has gone.
 */
export function waitForUndo(message: string): Promise<boolean> {
  return new Promise((resolve) => {
    showUndoNotice(message, () => resolve(true));
    setTimeout(() => resolve(false), NOTICE_DURATION_MS + 2 * FADE_DURATION_MS);
  });
}

/** Sends an error to the crash reporter, unless it is a refusal or a lost connection. */
export function reportError(error: unknown): void {
  if (error instanceof Refusal || error instanceof ConnectionError) return;
  getServices().crashReporter.report(error);
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return t(
    error instanceof ConnectionError ? 'common.errors.connection' : 'common.errors.unexpected',
  );
}

/** Tells the user what failed. A plan's limit opens Plans, which shows the reason. */
export function showError(error: unknown): void {
  reportError(error);
  if (error instanceof Refusal && error.code === 'plan_limit') {
    openLink(`/plans?reason=${encodeURIComponent(error.message)}`);
  } else {
    showNotice({ message: getErrorMessage(error), isError: true });
  }
}

/** Runs what a gesture asked for, and shows any error that it throws. */
export async function runAction(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    showError(error);
  }
}

export async function copyText(text: string): Promise<void> {
  await getServices().clipboard.copy(text);
  showNotice({ message: t('common.copied') });
}

export function playConfirmHaptic(): void {
  getServices().haptics.confirm().catch(reportError);
}
