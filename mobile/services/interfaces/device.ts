import type { SignInResult } from '@daycomb/core/accounts';
import type { Reminder } from '@daycomb/core/reminders';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface SignInService {
  /** Resolves to null if the user cancels. */
  signIn(): Promise<SignInResult | null>;
}

/** Holds one secret string. */
export interface TokenStorage {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  /** Values in the order of `keys`, null where there is none. */
  read(keys: string[]): Promise<(string | null)[]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state, then every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LocaleSettings {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  zone: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export interface PushGateway {
  /** Asks for permission to notify, and resolves to whether it is granted. */
  register(): Promise<boolean>;
  isPermitted(): Promise<boolean>;
  /** Resolves to the notification id. A notice is shown at once. */
  schedule(reminder: Reminder): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  /** Removes the delivered notification with this reminder `key`, if there is one. */
  dismiss(key: string): Promise<void>;
  /** Removes every pending and delivered notification. */
  clear(): Promise<void>;
  /** Reports the link of each notification that the user taps, including one that launched the app. */
  onReceive(listener: (link: string) => void): Unsubscribe;
}

export interface BackgroundScheduler {
  /** Must be called while the bundle loads: a background launch renders nothing. */
  register(task: () => Promise<void>): Promise<void>;
}

export interface CrashReporter {
  report(error: unknown): void;
}

export interface LinkService {
  /** Opens a URL in another app. */
  openUrl(url: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
  /** The URL that opens an in-app path from outside the app. */
  createUrl(path: string): string;
  /** Reports the in-app path of each URL that opens the app, including the one that launched it. */
  subscribe(listener: (path: string) => void): Unsubscribe;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
}

export interface HttpResponse {
  status: number;
  headers: Record<string, unknown>;
  body: string;
}

export interface FileService {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<LocalFile | null>;
  /** Writes a temporary file. */
  writeText(name: string, mimeType: string, text: string): Promise<LocalFile>;
  share(file: LocalFile): Promise<void>;
  /** POSTs the file's bytes. Resolves for any status; `onProgress` gets a fraction from 0 to 1. */
  upload(
    file: LocalFile,
    request: TransferRequest,
    onProgress?: (fraction: number) => void,
  ): Promise<HttpResponse>;
  /** Saves a response as a temporary file. Rejects with a `DownloadStatusError` for an error status. */
  download(request: TransferRequest, name: string): Promise<LocalFile>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string;
  onConfirm(value: string): void;
  onDismiss(): void;
}

export interface DeviceServices {
  apiUrl: string;
  clock: { now(): Date };
  createId(): string;
  createSocket(url: string): WebSocket;
  readLocale(): LocaleSettings;
  signIn: SignInService;
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  push: PushGateway;
  background: BackgroundScheduler;
  crashReporter: CrashReporter;
  links: LinkService;
  files: FileService;
  clipboard: { copy(text: string): Promise<unknown> };
  haptics: { confirm(): Promise<void> };
  splashScreen: { hide(): void };
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
