import type { SessionTokens, User } from '@daycomb/core/accounts';
import { t } from 'i18next';
import { listOtherAccountKeys, listOwnerIds, parseJson } from '@/services/accountStorage';
import { combineUnsubscribes } from '@/services/emitter';
import type { Unsubscribe } from '@/services/interfaces/device';
import { createSession, type Session } from '@/services/session';
import { monitorCapabilities } from './capabilities';
import { useDialog } from './dialog';
import { reportError, showNotice } from './feedback';
import { monitorReminders, refreshReminders } from './reminders';
import { getFeatures, getServices } from './runtime';
import { getSession, useSession } from './session';
import { monitorSync } from './syncStatus';

interface Credentials {
  userId: string;
  tokens: SessionTokens;
}

let stopMonitors: Unsubscribe | undefined;

function closeSession({ socket, sync }: Session): void {
  socket.stop();
  sync.stop();
  useSession.setState({ session: null });
  stopMonitors?.();
  useDialog.getState().dialog?.close();
}

function isCurrentSession(session: Session): boolean {
  return session === useSession.getState().session;
}

/** Returns to Sign-in. The cache and the outbox stay, so unsent work is sent after signing in. */
function expireSession(session: Session): void {
  if (!isCurrentSession(session)) return;
  closeSession(session);
  getServices().tokenStorage.clear().catch(reportError);
  showNotice({ message: t('accounts.sessionExpired'), isError: true });
}

function saveCredentials(credentials: Credentials): Promise<void> {
  return getServices().tokenStorage.write(JSON.stringify(credentials));
}

async function openSession({ userId, tokens }: Credentials, user?: User): Promise<void> {
  const features = getFeatures();
  const session: Session = createSession(getServices(), {
    userId,
    tokens,
    kinds: features.flatMap((feature) => feature.kinds ?? []),
    commands: features.flatMap((feature) => feature.commands ?? []),
    async saveTokens(newTokens) {
      if (isCurrentSession(session)) await saveCredentials({ userId, tokens: newTokens });
    },
    onSessionExpired: () => expireSession(session),
    onAccountDeleted: () => removeDeletedAccount(session).catch(reportError),
    onError: reportError,
  });
  await session.sync.load(user);

  useSession.setState({ session });
  stopMonitors = combineUnsubscribes([
    ...features.flatMap((feature) => feature.onSessionStart?.(session) ?? []),
    monitorSync(session),
    monitorCapabilities(session),
    monitorReminders(session),
  ]);
  session.sync.outbox.start();
}

export async function restoreSession(): Promise<void> {
  const credentials = parseJson<Credentials>(await getServices().tokenStorage.read());
  if (credentials) await openSession(credentials);
}

/** An expired session keeps its cache and reminders until someone else signs in. */
async function removeOtherAccounts(userId: string): Promise<void> {
  const { storage, push, openMediaStorage } = getServices();
  const keys = await listOtherAccountKeys(storage, userId);
  if (keys.length === 0) return;
  await push.clear();
  for (const ownerId of listOwnerIds(keys)) await openMediaStorage(ownerId).clearCache();
  await storage.remove(keys);
}

export async function signIn(): Promise<void> {
  const result = await getServices().signIn.signIn();
  if (!result) return;
  const { user, accessToken, refreshToken } = result;
  const credentials = { userId: user.id, tokens: { accessToken, refreshToken } };
  await removeOtherAccounts(user.id);
  await saveCredentials(credentials);
  await openSession(credentials, user);
}

async function removeAccountFromDevice(session: Session): Promise<void> {
  const { tokenStorage, push } = getServices();
  closeSession(session);
  await tokenStorage.clear();
  await session.storage.clear();
  // Waits for a reconciliation in progress, which could otherwise schedule after the clear.
  await refreshReminders();
  await push.clear();
  for (const feature of getFeatures()) await feature.onSignOut?.(session);
}

export async function signOut(): Promise<void> {
  const session = getSession();
  await removeAccountFromDevice(session);
  // Signing out works offline too; the server's session then expires unused.
  session.api.request('DELETE', '/auth/session').catch(reportError);
}

async function removeDeletedAccount(session: Session): Promise<void> {
  if (!isCurrentSession(session)) return;
  await removeAccountFromDevice(session);
  showNotice({ message: t('accounts.deletion.done') });
}

export async function deleteAccount(): Promise<void> {
  const session = getSession();
  await session.api.request('DELETE', '/account');
  await removeDeletedAccount(session);
}
