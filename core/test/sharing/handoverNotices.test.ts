import { expect, test } from 'vitest';
import { listHandoverNotices } from '../../src/sharing';

const OPEN = { id: 'id', senderId: 'sender', assigneeId: null, details: { start: '2027-03-02' } };
const TAKEN = { ...OPEN, assigneeId: 'assignee' };
const MOVED = { ...TAKEN, details: { start: '2027-03-03' } };

test.each([
  ['sender', 'it is taken', ['taken'], OPEN, [TAKEN]],
  ['sender', 'it is released', ['released'], TAKEN, [OPEN]],
  ['sender', 'they withdraw it', [], TAKEN, []],
  ['assignee', 'it is moved', ['moved'], TAKEN, [MOVED]],
  ['assignee', 'it is withdrawn', ['cancelled'], TAKEN, []],
  ['bystander', 'it is taken', [], OPEN, [TAKEN]],
])('the %s, when %s, gets the notices %j', (userId, _change, expectedTypes, previous, current) => {
  const notices = listHandoverNotices([previous], current, userId);
  expect(notices.map(({ type }) => type)).toEqual(expectedTypes);
});
