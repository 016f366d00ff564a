import { hasRole, type Business } from '@daycomb/core/business';
import { toMajorUnits } from '@daycomb/core/money';
import { ID_HEADER } from '@daycomb/core/transfer';
import { eq, inArray } from 'drizzle-orm';
import { syncedBusinesses, syncedClients, syncedTeamMembers } from '../../business/synced';
import { businesses, clients, teamMembers } from '../../business/tables';
import { collectLabels, type AccountReader } from './accountReader';
import type { ArchiveDirectory, CsvColumns } from './archive';
import type { BusinessScope } from './businessScope';
import { exportDocuments } from './exportDocuments';
import { exportJobs } from './exportJobs';

const ADMIN_COLUMNS: CsvColumns<Business> = {
  Currency: (business) => business.currency,
  'Hourly rate': (business) => toMajorUnits(business.hourlyRate, business.currency),
  'Tax rate (%)': (business) => business.taxRatePct,
  'Tax number': (business) => business.taxNumber,
  'Bank details': (business) => business.bankDetails,
  'Payment terms (days)': (business) => business.paymentTermsDays,
};

/** The client importer reads these columns back. */
async function exportClients({ reader, directory, business, clientNames }: BusinessScope) {
  const pages = reader.readPages(syncedClients, eq(clients.businessId, business.id), clients.name);
  await directory.addCsv(
    'clients.csv',
    collectLabels(pages, clientNames, ({ name }) => name),
    {
      Name: (client) => client.name,
      Email: (client) => client.email,
      Phone: (client) => client.phone,
      Address: (client) => client.address,
      Latitude: (client) => client.lat,
      Longitude: (client) => client.lng,
      'Tax number': (client) => client.taxNumber,
      Notes: (client) => client.notes,
      Archived: (client) => client.archived,
      [ID_HEADER]: (client) => client.id,
    },
  );
}

async function exportBusiness(
  reader: AccountReader,
  directory: ArchiveDirectory,
  business: Business,
) {
  const isInTeam = eq(teamMembers.businessId, business.id);
  const team = await reader.readAll(syncedTeamMembers, isInTeam, teamMembers.invitedAt);
  // `reader` already hides prices from a worker. This only omits columns and files left empty.
  const isAdmin = team.some(
    ({ userId, role }) => userId === reader.userId && hasRole(role, 'admin'),
  );

  const logoName = await reader.copyMedia(directory, 'logo', business.logoKey);
  await directory.addCsv('business.csv', [[business]], {
    Name: ({ name }) => name,
    Address: ({ address }) => address,
    Email: ({ email }) => email,
    Phone: ({ phone }) => phone,
    'Time zone': ({ timeZone }) => timeZone,
    Logo: () => logoName,
    ...(isAdmin ? ADMIN_COLUMNS : {}),
    [ID_HEADER]: ({ id }) => id,
  });
  await directory.addCsv('team.csv', [team], {
    Name: (member) => member.displayName,
    Handle: (member) => member.handle,
    Role: (member) => member.role,
    Status: (member) => member.status,
  });

  const memberNames = new Map(team.map(({ userId, displayName }) => [userId, displayName]));
  const scope: BusinessScope = { reader, directory, business, memberNames, clientNames: new Map() };
  await exportClients(scope);
  await exportJobs(scope);
  if (isAdmin) await exportDocuments(scope);
}

export async function exportBusinesses(reader: AccountReader, root: ArchiveDirectory) {
  const joinedIds = reader.context.db
    .select({ id: teamMembers.businessId })
    .from(teamMembers)
    .where(eq(teamMembers.userId, reader.userId));
  const isJoined = inArray(businesses.id, joinedIds);
  const directory = root.addDirectory('business');
  for (const business of await reader.readAll(syncedBusinesses, isJoined, businesses.createdAt)) {
    await exportBusiness(reader, directory.addDirectory(business.name), business);
  }
}
