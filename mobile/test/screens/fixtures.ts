import { deriveId, RecordSet } from '@daycomb/core/records';
import { validateInput } from '@daycomb/core/validation';

export const NOW = '2027-03-02T08:00:00.000Z';
export const TODAY = '2027-03-02';
export const ZONE = 'Europe/London';

/** A stable UUID for each fixture name. */
export function getId(name) {
  return deriveId('fixture', name);
}

export const USER = {
  id: getId('user'),
  email: 'noor@example.test',
  handle: 'noor',
  displayName: 'Noor Haddad',
  avatarKey: getId('image'),
  plan: 'max',
  planExpiresAt: '2027-04-01T00:00:00.000Z',
  messagePolicy: 'everyone',
  readReceipts: true,
  holidayCountry: 'GB',
  defaultReminder: 0,
  createdAt: NOW,
};

export const FRIEND = { id: getId('friend'), handle: 'ivo', displayName: 'Ivo Marsh' };

/** Collects one account's records as the changes of a feed page. */
export class FeedBuilder {
  changes = [];
  records = new RecordSet();

  /** For a record that only the server or another user can create. */
  addRecord(kind, record) {
    this.applyChanges([{ type: 'create', kind: kind.name, id: record.id, record }]);
  }

  updateRecord(kind, id, fields) {
    this.applyChanges([{ type: 'update', kind: kind.name, id, fields }]);
  }

  runCommand({ schema, getChanges }, input) {
    const context = { userId: USER.id, now: NOW, records: this.records };
    this.applyChanges(getChanges(validateInput(schema, input), context));
  }

  applyChanges(changes) {
    this.records.apply(changes);
    for (const { kind, id } of changes) {
      this.changes.push({ kind, id, record: this.records.getByKindName(kind, id) ?? null });
    }
  }
}
