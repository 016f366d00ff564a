import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MESSAGE_POLICIES } from '../../src/accounts';
import {
  createMessage,
  decideSend,
  getContiguousRange,
  listReceiptPeers,
  MEMBER_STATUSES,
  mergeMessages,
  MESSAGE_KINDS,
} from '../../src/chat';
import { Refusal } from '../../src/errors';

function createMemberArbitrary(userId: string, otherUserId: string) {
  return fc.record({
    userId: fc.constant(userId),
    status: fc.constantFrom(...MEMBER_STATUSES.filter((status) => status !== 'left')),
    messagePolicy: fc.constantFrom(...MESSAGE_POLICIES),
    readReceipts: fc.boolean(),
    blockedIds: fc.subarray([otherUserId]),
  });
}

const directFacts = fc.record({
  type: fc.constant('direct' as const),
  areContacts: fc.boolean(),
  members: fc.tuple(
    createMemberArbitrary('sender', 'recipient'),
    createMemberArbitrary('recipient', 'sender'),
  ),
});
const messageKind = fc.constantFrom(...MESSAGE_KINDS);
const RUN_OPTIONS = { numRuns: 2000 };

describe('direct messages', () => {
  test('a block, a decline or the nobody policy always refuses', () => {
    const property = fc.property(directFacts, messageKind, (facts, kind) => {
      const { blockedIds, status, messagePolicy } = facts.members[1];
      fc.pre(blockedIds.length > 0 || status === 'declined' || messagePolicy === 'nobody');
      expect(decideSend(facts, 'sender', kind)).toBeInstanceOf(Refusal);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test("a stranger's message is delivered only into a pending request", () => {
    const property = fc.property(directFacts, messageKind, (facts, kind) => {
      const decision = decideSend({ ...facts, areContacts: false }, 'sender', kind);
      expect(decision !== 'deliver' || facts.members[1].status === 'pending').toBe(true);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('receipts go both ways or neither', () => {
    const property = fc.property(directFacts, (facts) => {
      expect(listReceiptPeers(facts, 'sender').length).toBe(
        listReceiptPeers(facts, 'recipient').length,
      );
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

describe('timelines', () => {
  function createVersion(seq: number, rev = 0) {
    const input = {
      conversationId: 'c',
      clientId: `${seq}`,
      kind: 'text',
      body: `rev ${rev}`,
    } as const;
    return { ...createMessage(input, { id: `${seq}`, seq, senderId: 's', sentAt: '' }), rev };
  }

  test('the result of merging does not depend on the order of arrival', () => {
    const versions = fc.array(fc.tuple(fc.integer({ min: 1, max: 8 }), fc.nat(3)));
    const property = fc.property(versions, (pairs) => {
      const messages = pairs.map(([seq, rev]) => createVersion(seq, rev));
      expect(mergeMessages([], messages)).toEqual(mergeMessages([], [...messages].reverse()));
    });
    fc.assert(property);
  });

  test.each([
    [2, [1, 2]],
    [6, [5, 6, 7]],
    [9, [9]],
    [3, []],
  ])('the range around seq %i is %j', (seq, expectedSeqs) => {
    const messages = [1, 2, 5, 6, 7, 9].map((heldSeq) => createVersion(heldSeq));
    expect(getContiguousRange(messages, seq).map((message) => message.seq)).toEqual(expectedSeqs);
  });
});
