import type { GrantedRole } from '@daycomb/core/calendar';
import type { InvitationDetails } from '@daycomb/core/sharing';
import type { TableWithId } from '../../sync/syncedTable';
import type { UserWrite } from '../../sync/write';

export interface Grant {
  targetId: string;
  senderId: string;
  role: GrantedRole | null;
}

/** A target as `write.userId` relates to it. */
export interface TargetState {
  details: InvitationDetails;
  hasJoined: boolean;
  hasDeclined?: boolean;
  removedAt?: string | null;
}

/** One type of thing that a card can invite to. */
export interface InvitationTarget {
  /** The target's row is locked before `accept` and `decline`. */
  table: TableWithId;
  /** Undefined if the target does not exist, or `senderId` may not invite to it. */
  findState(write: UserWrite, grant: Grant): Promise<TargetState | undefined>;
  /** Runs after `findState`, and reads the records that it loaded. */
  accept(write: UserWrite, grant: Grant): Promise<void>;
  /** Likewise. Absent if the target keeps no record of who declined. */
  decline?(write: UserWrite, grant: Grant): Promise<void>;
}
