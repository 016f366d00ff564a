import { sortBy } from '../collections';
import { addDays, type LocalDate } from '../time';

/** Days on which a habit is excused. Both dates are inclusive. */
export interface SkippedRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export function findSkip(skips: SkippedRange[], date: LocalDate): SkippedRange | undefined {
  return skips.find(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate);
}

/** Splits a range that extends on both sides of `removed`. */
export function removeSkip(skips: SkippedRange[], removed: SkippedRange): SkippedRange[] {
  return skips.flatMap((skip) => {
    if (skip.lastDate < removed.firstDate || removed.lastDate < skip.firstDate) return [skip];
    const before = { firstDate: skip.firstDate, lastDate: addDays(removed.firstDate, -1) };
    const after = { firstDate: addDays(removed.lastDate, 1), lastDate: skip.lastDate };
    return [before, after].filter(({ firstDate, lastDate }) => firstDate <= lastDate);
  });
}

/** Returns ascending ranges that neither overlap nor adjoin. */
export function addSkip(skips: SkippedRange[], added: SkippedRange): SkippedRange[] {
  const merged: SkippedRange[] = [];
  for (const skip of sortBy([...skips, added], ({ firstDate }) => firstDate)) {
    const previous = merged.at(-1);
    if (!previous || addDays(previous.lastDate, 1) < skip.firstDate) merged.push({ ...skip });
    else if (previous.lastDate < skip.lastDate) previous.lastDate = skip.lastDate;
  }
  return merged;
}
