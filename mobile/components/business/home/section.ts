import type { Membership } from '@daycomb/core/business';
import type { ReactNode } from 'react';

export interface SectionListProps<Filter extends string = string> {
  membership: Membership;
  query: string;
  filter: Filter;
  /** Replaces `filter` during a search. */
  searchFilter: Filter;
  /** Scrolls with the rows. */
  header: ReactNode;
}

/** One segment of Business home. */
export interface Section<Filter extends string = string> {
  /** The first is the default, and one of them is 'all'. */
  filters: readonly Filter[];
  formatFilter(filter: Filter): string;
  /** Shown below the overview. */
  renderSummary?(membership: Membership): ReactNode;
  renderList(props: SectionListProps<Filter>): ReactNode;
  openNewItem(businessId: string): unknown;
}
