import { expect, test } from 'vitest';
import { readClients } from '../../src/transfer/sources';
import { createSheet } from './support';

function readClient(record: Record<string, string>) {
  const sheet = createSheet(record);
  const [row] = readClients(sheet);
  return { source: sheet.format.source, ...row?.item?.fields, reasons: row?.reasons };
}

test('a Google contact joins its name parts and keeps a second email in its notes', () => {
  const record = {
    'First Name': 'Ann',
    'Last Name': 'Lee',
    Labels: '* myContacts',
    'E-mail 1 - Value': 'ann@example.com ::: lee@example.com',
    'Address 1 - Formatted': '4 Mill Lane\nBath',
    'Address 1 - City': 'Bath',
  };
  expect(readClient(record)).toMatchObject({
    source: 'googleContacts',
    name: 'Ann Lee',
    email: 'ann@example.com',
    address: '4 Mill Lane, Bath',
    notes: 'Email: lee@example.com',
  });
});

test('a Xero contact takes its street address rather than its postal one', () => {
  const record = {
    '*ContactName': 'Quay Dental',
    FirstName: 'Ann',
    POAddressLine1: 'PO Box 7',
    SAAddressLine1: '9 The Quay',
    SACity: 'Poole',
    PhoneNumber: '',
    MobileNumber: '44 7700 900123',
  };
  expect(readClient(record)).toMatchObject({
    source: 'xero',
    name: 'Quay Dental',
    phone: '44 7700 900123',
    address: '9 The Quay, Poole',
    notes: 'Contact: Ann\nAddress: PO Box 7',
  });
});

test('an invalid email is named and kept in the notes', () => {
  expect(readClient({ Customer: 'Ann', 'E-mail': 'ann at home' })).toMatchObject({
    email: null,
    notes: 'Email: ann at home',
    reasons: ['Email “ann at home” is not valid.', 'Moved to its notes: Email.'],
  });
});

test('an unknown column is kept in the notes', () => {
  expect(readClient({ Name: 'Ann', Tel: '0101', 'Gate code': '42' }).notes).toBe('Gate code: 42');
});

test('a long name is cut to the limit of the editor', () => {
  expect(readClient({ Name: 'n'.repeat(300) }).reasons).toEqual(['Name cut to 200 characters.']);
});

test('a row without a name is skipped', () => {
  expect(readClient({ Name: '', Phone: '0101' })).toEqual({
    source: 'spreadsheet',
    reasons: ['It has no name.'],
  });
});

test('the first email is the one numbered 1, wherever its column stands', () => {
  const record = { Name: 'Ann', 'Email 2': 'old@example.com', 'Email 1': 'ann@example.com' };
  expect(readClient(record).email).toBe('ann@example.com');
});
