import type { KeyValueStorage } from './interfaces/device';

/** Returns undefined for text that is missing or is not JSON, as in a damaged storage entry. */
export function parseJson<Value>(text: string | null | undefined): Value | undefined {
  try {
    return JSON.parse(text ?? '') ?? undefined;
  } catch {
    return undefined;
  }
}

const ACCOUNT_KEY_PATTERN = /^account\/([^/]+)\/(.+)$/;
/** The outbox and the chat drafts. */
const UNSENT_WORK_KEY_PREFIXES = ['outbox/', 'chat/drafts/'];

/** The keys that expired sessions of accounts other than `userId` left, without their unsent work. */
export async function listOtherAccountKeys(
  storage: KeyValueStorage,
  userId: string,
): Promise<string[]> {
  return (await storage.listKeys()).filter((key) => {
    const [, ownerId, accountKey] = ACCOUNT_KEY_PATTERN.exec(key) ?? [];
    if (!accountKey || ownerId === userId) return false;
    return !UNSENT_WORK_KEY_PREFIXES.some((prefix) => accountKey.startsWith(prefix));
  });
}

export function listOwnerIds(keys: string[]): string[] {
  return [...new Set(keys.flatMap((key) => ACCOUNT_KEY_PATTERN.exec(key)?.[1] ?? []))];
}

/** One account's part of the device's storage. */
export class AccountStorage {
  private readonly prefix: string;
  private isCleared = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `account/${userId}/`;
  }

  async listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await this.storage.listKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix + keyPrefix))
      .map((key) => key.slice(this.prefix.length));
  }

  read(keys: string[]): Promise<(string | null)[]> {
    return this.storage.read(keys.map((key) => this.prefix + key));
  }

  async write(entries: [key: string, value: string][]): Promise<void> {
    if (this.isCleared || entries.length === 0) return;
    await this.storage.write(entries.map(([key, value]) => [this.prefix + key, value]));
  }

  async readJson<Value>(key: string): Promise<Value | undefined> {
    const [text] = await this.read([key]);
    return parseJson(text);
  }

  writeJson(key: string, value: unknown): Promise<void> {
    return this.write([[key, JSON.stringify(value)]]);
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.remove(keys.map((key) => this.prefix + key));
  }

  /** Removes every entry, and ignores later writes from work that was still in progress. */
  async clear(): Promise<void> {
    this.isCleared = true;
    await this.remove(await this.listKeys(''));
  }
}
