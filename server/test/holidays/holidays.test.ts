import { updateAccount } from '@daycomb/core/accounts';
import { beforeAll, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
let user;

beforeAll(async () => {
  user = await server.createUser();
});

async function listHolidayDates(query) {
  const { holidays } = await user.call('GET', `/holidays?${query}`);
  return holidays.map(({ date }) => date);
}

test('lists movable and substitute holidays', async () => {
  expect(await listHolidayDates('country=gb&year=2027')).toEqual(
    expect.arrayContaining(['2027-03-26', '2027-12-27', '2027-12-28']),
  );
});

test('omits observances that are not public holidays', async () => {
  expect(await listHolidayDates('country=US&year=2027')).not.toContain('2027-02-14');
});

test('a region has its own holidays', async () => {
  expect(await listHolidayDates('country=GB-SCT&year=2027')).toContain('2027-11-30');
  expect(await listHolidayDates('country=GB-ENG&year=2027')).not.toContain('2027-11-30');
});

test('a holiday of several days is listed on each', async () => {
  expect(await listHolidayDates('country=AM&year=2027')).toEqual(
    expect.arrayContaining(['2027-01-01', '2027-01-02']),
  );
});

test('lists a lunar holiday in each requested year', async () => {
  expect(await listHolidayDates('country=CN&year=2027&yearCount=2')).toEqual(
    expect.arrayContaining(['2027-02-06', '2028-01-26']),
  );
});

test('every listed country and region can be saved on an account', async () => {
  const { countries } = await user.call('GET', '/holidays/countries');
  const codes = countries
    .flatMap((country) => [country, ...country.regions])
    .map(({ code }) => code);

  expect(codes).toContain('GB-SCT');
  expect(
    codes.filter((code) => updateAccount.schema.validate({ holidayCountry: code }).error),
  ).toEqual([]);
});

test.each(['country=ZZ&year=2027', 'country=GB', 'country=GB&year=2027&yearCount=50'])(
  '%s is refused',
  async (query) => {
    expect((await user.request('GET', `/holidays?${query}`)).status).toBe(400);
  },
);
