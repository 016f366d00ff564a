import { expect, test } from 'vitest';
import { formatMailtoUrl, formatTelUrl, updateClient } from '../../src/business';
import { validateInput } from '../../src/validation';
import { CLIENT_ID } from './testBusiness';

function validateField(name, value) {
  return validateInput(updateClient.schema, { id: CLIENT_ID, [name]: value })[name];
}

test.each([
  ['email', '', null],
  ['email', '  ', null],
  ['email', null, null],
  ['email', ' Priya@Example.com ', 'priya@example.com'],
  ['phone', '', null],
  ['phone', '(555) 010-0199', '(555) 010-0199'],
  ['phone', '(+44) 1632 960100', '(+44) 1632 960100'],
  ['phone', '\u202a+1 555\u2011010\u20110199\u202c', '+1 555-010-0199'],
])('the %s %j is stored as %j', (name, value, expected) => {
  expect(validateField(name, value)).toBe(expected);
});

test.each([
  ['email', 'priya at example', 'Email must be an address'],
  ['phone', 'ask at the desk', 'Phone must be a number'],
  ['phone', `${'1'.repeat(200_000)}!`, 'Phone can be at most 40 characters'],
])('a malformed %s is refused by name', (name, value, message) => {
  expect(() => validateField(name, value)).toThrow(message);
});

test.each([
  ['01632 960100', 'tel:01632960100'],
  ['+44 (0)1632 960100', 'tel:+441632960100'],
  ['(555) 010-0199 ext. 12', 'tel:5550100199,12'],
])('%s is dialled as %s', (phone, expected) => {
  expect(formatTelUrl(phone)).toBe(expected);
});

test('an email address cannot add headers to its mailto URL', () => {
  expect(formatMailtoUrl('a?subject=b@example.com')).toBe('mailto:a%3Fsubject%3Db@example.com');
});
