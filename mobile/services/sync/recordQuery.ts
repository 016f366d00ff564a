import { areListsIdentical, getOrCreate } from '@daycomb/core/collections';
import type { RecordReader } from '@daycomb/core/records';

/** The lookups that a query made in one kind. */
interface KindReads {
  /** The kind's version at which every one of `checks` last passed. */
  version: number | undefined;
  /** Each repeats one lookup, and returns whether it finds the same records. */
  checks: (() => boolean)[];
}

/** Returns a getter that reruns `select` only if one of its lookups would now find other records. */
export function createRecordQuery<Result>(
  records: RecordReader,
  versionsByKind: ReadonlyMap<string, number>,
  select: (records: RecordReader) => Result,
): () => Result {
  const readsByKind = new Map<string, KindReads>();
  let cache: { result: Result } | undefined;

  function trackLookup<Item>(kindName: string, lookUp: () => Item[]): Item[] {
    const items = lookUp();
    const { checks } = getOrCreate(readsByKind, kindName, () => ({
      version: versionsByKind.get(kindName),
      checks: [],
    }));
    checks.push(() => areListsIdentical(items, lookUp()));
    // A copy, because `select` may sort it in place.
    return items.slice();
  }

  const trackingReader: RecordReader = {
    get: (kind, id) => trackLookup(kind.name, () => [records.get(kind, id)])[0],
    list: (kind) => trackLookup(kind.name, () => records.list(kind)),
    listBy: (kind, field, value) =>
      trackLookup(kind.name, () => records.listBy(kind, field, value)),
    listByIndex: (index, key) =>
      trackLookup(index.kind.name, () => records.listByIndex(index, key)),
  };

  function validateReads(): boolean {
    for (const [kindName, reads] of readsByKind) {
      const version = versionsByKind.get(kindName);
      if (reads.version !== version && !reads.checks.every((check) => check())) return false;
      reads.version = version;
    }
    return true;
  }

  return () => {
    if (!cache || !validateReads()) {
      // Cleared first, so that a `select` that throws leaves no stale result.
      cache = undefined;
      readsByKind.clear();
      cache = { result: select(trackingReader) };
    }
    return cache.result;
  };
}
