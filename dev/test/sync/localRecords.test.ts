import { defineKind, type RecordReader } from '@daycomb/core/records';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { LocalRecords } from '@/services/sync/localRecords';

const noteKind = defineKind<{ id: string; listId: string }>('note');

function setNote(records: LocalRecords, id: string, listId: string | null) {
  records.rebase([{ kind: noteKind.name, id, record: listId ? { id, listId } : null }], []);
}

function listInboxIds(reader: RecordReader) {
  return reader.listBy(noteKind, 'listId', 'inbox').map(({ id }) => id);
}

test('a query keeps its result after a change to records that it did not read', () => {
  const records = new LocalRecords();
  setNote(records, 'a', 'inbox');
  const getInboxIds = records.createQuery(listInboxIds);
  const firstResult = getInboxIds();

  setNote(records, 'b', 'archive');

  expect(getInboxIds()).toBe(firstResult);
});

test('a query equals its selector after any sequence of changes', () => {
  function select(reader: RecordReader) {
    return { note: reader.get(noteKind, 'a'), inboxIds: listInboxIds(reader) };
  }
  const write = fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.constantFrom('inbox', 'archive', null));
  const property = fc.property(fc.array(fc.array(write)), (batches) => {
    const records = new LocalRecords();
    const getResult = records.createQuery(select);
    for (const writes of batches) {
      for (const [id, listId] of writes) setNote(records, id, listId);
      expect(getResult()).toEqual(select(records.reader));
    }
  });
  fc.assert(property, { seed: 8 });
});

test('a pull without changes notifies no listener', () => {
  const records = new LocalRecords();
  const listener = vi.fn();
  records.changed.subscribe(listener);

  records.rebase([], []);

  expect(listener).not.toHaveBeenCalled();
});
