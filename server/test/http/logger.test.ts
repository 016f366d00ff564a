import { expect, test } from 'vitest';
import { serializeError } from '../../src/logger';

test('an address that an SMTP server quotes is not logged', () => {
  const error = new Error("550 5.1.1 <dara.o'neill@example.com>: Recipient address rejected");

  expect(serializeError(error).stack).toContain('550 5.1.1 <[address]>: Recipient address');
});

test('the path of a scoped package is logged', () => {
  const error = new Error('Cannot read /app/node_modules/@scope/name/index.js');

  expect(serializeError(error).stack).toContain(error.message);
});
