import { isInRange } from '../calendar';
import { sortBy } from '../collections';
import { countMinutesBetween } from '../time';
import { isSamePosition, type Commitment } from './commitments';

/** Two commitments of one person, in order of start. */
export interface CommitmentPair {
  earlier: Commitment;
  later: Commitment;
}

export type Clash = CommitmentPair &
  ({ type: 'overlap' } | { type: 'late'; lateMinutes: number; travelMinutes: number });

function sortCommitments(commitments: Commitment[]): Commitment[] {
  return sortBy(
    commitments,
    ({ start }) => start,
    ({ end }) => -Date.parse(end),
    ({ key }) => key,
  );
}

export function listOverlaps(commitments: Commitment[]): Clash[] {
  const overlaps: Clash[] = [];
  let ongoing: Commitment[] = [];
  for (const later of sortCommitments(commitments)) {
    ongoing = ongoing.filter((earlier) => isInRange(later, earlier));
    for (const earlier of ongoing) overlaps.push({ type: 'overlap', earlier, later });
    ongoing.push(later);
  }
  return overlaps;
}

/** The pairs between which the person travels. A commitment without coordinates is passed over. */
export function listTravelLegs(commitments: Commitment[]): CommitmentPair[] {
  const legs: CommitmentPair[] = [];
  let earlier: Commitment | undefined;
  for (const later of sortCommitments(commitments.filter(({ lat }) => lat !== null))) {
    if (earlier && earlier.end <= later.start && !isSamePosition(earlier, later)) {
      legs.push({ earlier, later });
    }
    if (!earlier || later.end >= earlier.end) earlier = later;
  }
  return legs;
}

/** Undefined if the gap in `leg` is at least `travelMinutes`. */
export function findLateArrival(leg: CommitmentPair, travelMinutes: number): Clash | undefined {
  const gapMinutes = countMinutesBetween(leg.earlier.end, leg.later.start);
  const lateMinutes = Math.ceil(travelMinutes - gapMinutes);
  return lateMinutes > 0 ? { ...leg, type: 'late', lateMinutes, travelMinutes } : undefined;
}

/** Changes whenever either commitment is moved in time or place. */
export function getPairKey({ earlier, later }: CommitmentPair): string {
  return [earlier, later]
    .flatMap(({ key, start, end, lat, lng }) => [key, start, end, lat, lng])
    .join(' ');
}
