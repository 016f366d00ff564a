import { userKind } from '../../src/accounts';
import { createBusiness, createClient, createJob } from '../../src/business';
import { deriveId, RecordSet } from '../../src/records';
import { validateInput } from '../../src/validation';

export const OWNER_ID = deriveId('owner');
export const BUSINESS_ID = deriveId('business');
export const CLIENT_ID = deriveId('client');
export const NOW = '2027-03-10T18:00:00.000Z';

/** The instant of `time` (`HH:mm` or `HH:mm:ss`) on the day of `NOW`. */
export function getInstantAt(time) {
  return new Date(`2027-03-10T${time}Z`).toISOString();
}

/** An in-memory business with one client, changed by running commands as its owner. */
export function createTestBusiness() {
  const records = new RecordSet();
  let idCount = 0;

  function createId() {
    return deriveId(String(idCount++));
  }

  function runCommand(command, rawInput) {
    const input = validateInput(command.schema, rawInput);
    records.apply(command.getChanges(input, { userId: OWNER_ID, now: NOW, records }));
    return input.id;
  }

  function addJob(fields = {}) {
    return runCommand(createJob, {
      id: createId(),
      businessId: BUSINESS_ID,
      clientId: CLIENT_ID,
      title: 'Rewire',
      ...fields,
    });
  }

  const owner = {
    id: OWNER_ID,
    displayName: 'Morgan',
    handle: 'morgan',
    plan: 'pro',
    planExpiresAt: null,
  };
  records.set(userKind.name, OWNER_ID, owner);
  runCommand(createBusiness, { id: BUSINESS_ID, name: 'Sparks', currency: 'GBP' });
  runCommand(createClient, { id: CLIENT_ID, businessId: BUSINESS_ID, name: 'Corner Cafe' });
  return { records, createId, runCommand, addJob };
}
