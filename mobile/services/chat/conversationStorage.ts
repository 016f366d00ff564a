import { parseJson, type AccountStorage } from '../accountStorage';
import { coalesceRuns } from '../scheduling';

/** Stores one JSON value for each conversation. Writes are coalesced and never overlap. */
export class ConversationStorage<Value> {
  /** An undefined value is a removal. */
  private readonly unsavedValues = new Map<string, Value | undefined>();
  private readonly keyPrefix: string;
  private readonly flush = coalesceRuns(() => this.writeUnsavedValues());

  constructor(
    private readonly storage: AccountStorage,
    name: string,
  ) {
    this.keyPrefix = `chat/${name}/`;
  }

  async listIds(): Promise<string[]> {
    const keys = await this.storage.listKeys(this.keyPrefix);
    return keys.map((key) => key.slice(this.keyPrefix.length));
  }

  read(conversationId: string): Promise<Value | undefined> {
    return this.storage.readJson(this.keyPrefix + conversationId);
  }

  async readAll(): Promise<[conversationId: string, value: Value][]> {
    const ids = await this.listIds();
    const texts = await this.storage.read(ids.map((id) => this.keyPrefix + id));
    return ids.flatMap((id, index): [string, Value][] => {
      const value = parseJson<Value>(texts[index]);
      return value === undefined ? [] : [[id, value]];
    });
  }

  /** Removes the entry if `value` is undefined. */
  write(conversationId: string, value: Value | undefined): Promise<void> {
    this.unsavedValues.set(conversationId, value);
    return this.flush();
  }

  private async writeUnsavedValues(): Promise<void> {
    const entries: [string, string][] = [];
    const removedKeys: string[] = [];
    for (const [id, value] of this.unsavedValues) {
      if (value === undefined) removedKeys.push(this.keyPrefix + id);
      else entries.push([this.keyPrefix + id, JSON.stringify(value)]);
    }
    this.unsavedValues.clear();
    await this.storage.remove(removedKeys);
    await this.storage.write(entries);
  }
}
