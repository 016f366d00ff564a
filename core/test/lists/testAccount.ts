import { randomUUID } from 'node:crypto';
import { userKind } from '../../src/accounts';
import { createRecord, RecordSet, updateRecord } from '../../src/records';
import { createInitialTodoList, todoListKind } from '../../src/todos';
import { validateInput } from '../../src/validation';

export const LONDON = 'Europe/London';
export const PLAN_LIMIT_MESSAGE = /The Free plan allows/;

/** One user's records in memory. Assign `now` to move the clock. */
export function createTestAccount(plan = 'pro') {
  const userId = randomUUID();
  const records = new RecordSet();
  records.apply([
    createRecord(userKind, { id: userId, plan, planExpiresAt: null }),
    createRecord(todoListKind, createInitialTodoList(userId)),
  ]);

  const account = {
    userId,
    records,
    now: '2027-03-01T08:00:00.000Z',
    runCommand(command, input) {
      records.apply(command.getChanges(validateInput(command.schema, input), account));
      account.now = new Date(Date.parse(account.now) + 1).toISOString();
    },
    /** Runs a create command under a new id, and returns that id. */
    createItem(command, fields) {
      const id = randomUUID();
      account.runCommand(command, { id, ...fields });
      return id;
    },
    setPlan(newPlan) {
      records.apply([updateRecord(userKind, userId, { plan: newPlan })]);
    },
  };
  return account;
}
