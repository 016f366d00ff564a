import type { Business } from '@daycomb/core/business';
import type { AccountReader } from './accountReader';
import type { ArchiveDirectory } from './archive';

/** What the exporters of one business share. */
export interface BusinessScope {
  reader: AccountReader;
  directory: ArchiveDirectory;
  business: Business;
  /** By client id. */
  clientNames: Map<string, string>;
  /** By user id. */
  memberNames: Map<string | null, string>;
}
