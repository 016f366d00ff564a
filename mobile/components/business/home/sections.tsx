import { JOB_FILTERS, type JobFilter } from '@daycomb/core/business';
import { t } from 'i18next';
import { DocumentList } from '@/components/documents/DocumentList';
import { OwedCard } from '@/components/documents/OwedCard';
import { OwedRow } from '@/components/documents/OwedRow';
import { openNewDocument } from '@/stores/documents/actions';
import { DOCUMENT_FILTERS, formatDocumentFilter } from '@/stores/documents/filters';
import { openScreen } from '@/stores/navigation';
import { createId } from '@/stores/runtime';
import { CLIENT_FILTERS, ClientList } from '../clients/ClientList';
import { JobList } from '../jobs/JobList';
import { TEAM_FILTERS, TeamList } from '../team/TeamList';
import type { Section } from './section';

function defineSection<Filter extends string>(section: Section<Filter>): Section {
  return section;
}

function defineDocumentSection(kind: 'quote' | 'invoice'): Section {
  return defineSection({
    filters: DOCUMENT_FILTERS[kind],
    formatFilter: formatDocumentFilter,
    renderSummary: ({ business }) => kind === 'invoice' && <OwedCard businessId={business.id} />,
    renderList: ({ membership, ...props }) => (
      <DocumentList businessId={membership.business.id} kind={kind} {...props} />
    ),
    openNewItem: (businessId) => openNewDocument({ businessId, kind }),
  });
}

function formatJobFilter(filter: JobFilter): string {
  if (filter === 'all') return t('business.all');
  return filter === 'current' ? t('business.jobs.current') : t(`business.jobs.statuses.${filter}`);
}

export const SECTIONS = {
  jobs: defineSection({
    filters: JOB_FILTERS,
    formatFilter: formatJobFilter,
    renderSummary: ({ business, isAdmin }) => isAdmin && <OwedRow businessId={business.id} />,
    renderList: (props) => <JobList {...props} />,
    openNewItem: (businessId) => openScreen('JobEditor', { businessId }),
  }),
  quote: defineDocumentSection('quote'),
  invoice: defineDocumentSection('invoice'),
  clients: defineSection({
    filters: CLIENT_FILTERS,
    formatFilter: (filter) => t(`business.clients.filters.${filter}`),
    renderList: (props) => <ClientList {...props} />,
    openNewItem: (businessId) => openScreen('ClientEditor', { businessId, id: createId() }),
  }),
  team: defineSection({
    filters: TEAM_FILTERS,
    formatFilter: (filter) => t(`business.team.filters.${filter}`),
    renderList: (props) => <TeamList {...props} />,
    openNewItem: (businessId) => openScreen('TeamInvite', { businessId }),
  }),
};

export type SectionName = keyof typeof SECTIONS;

export function listSectionNames(isAdmin: boolean): SectionName[] {
  return isAdmin ? ['jobs', 'quote', 'invoice', 'clients', 'team'] : ['jobs', 'clients', 'team'];
}

/** A search covers every status, unless the user has chosen one of the section's filters. */
export function getSectionFilters(sectionName: SectionName, chosenFilter: string | undefined) {
  const { filters } = SECTIONS[sectionName];
  const filter = filters.find((value) => value === chosenFilter);
  return { filter: filter ?? filters[0] ?? 'all', searchFilter: filter ?? 'all' };
}
