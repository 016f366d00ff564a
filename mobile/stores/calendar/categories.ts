import { categoryKind, type Category } from '@daycomb/core/calendar';
import { sortBy } from '@daycomb/core/collections';
import type { RecordReader } from '@daycomb/core/records';
import { normalizeText } from '@daycomb/core/text';
import { useRecords } from '../records';

function selectCategories(records: RecordReader): Category[] {
  return sortBy(records.list(categoryKind), ({ name }) => normalizeText(name));
}

export function useCategories(): Category[] {
  return useRecords(selectCategories);
}
