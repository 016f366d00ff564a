import { Refusal } from '../../errors';
import { deriveId, type Change, type CommandContext, type RecordSet } from '../../records';
import type { ImportReport, RowOutcome } from '../report';
import { toSingleLine, type ParsedRow } from '../sources';

const MAX_REPORTED_UNCHANGED_COUNT = 100;
const MAX_REPORTED_TITLE_LENGTH = 100;

/** A planner adds the lists and habits that it plans to `records`, so that limits count them. */
export type PlanningContext = CommandContext & { records: RecordSet };

export interface RowPlan {
  /** May be lazy: a preview never iterates it. */
  changes: Iterable<Change>;
  description: string;
  /** How the stored record will differ from the item, if it will. */
  reason?: string;
  tickCount?: number;
  listId?: string;
}

/** Returns null if the account already has `item`. Throws a `Refusal` to skip its row. */
export type RowPlanner<Item> = (item: Item, rowNumber: number) => RowPlan | null;

/** Gives the nth occurrence of a key the same id in every import, so that none is added twice. */
export function createIdGenerator(...scope: string[]): (key: string) => string {
  const countsByKey = new Map<string, number>();
  return (key) => {
    const occurrenceCount = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, occurrenceCount);
    return deriveId('import', ...scope, key, String(occurrenceCount));
  };
}

/** Accumulates the changes and the report of one import, row by row. */
export class ImportPlan<Item> {
  readonly report: ImportReport;
  private readonly rowPlans: RowPlan[] = [];

  constructor(
    heading: Pick<ImportReport, 'source' | 'target' | 'businessName'>,
    private readonly planRow: RowPlanner<Item>,
  ) {
    const counts = { importedCount: 0, existingCount: 0, tickCount: 0 };
    const rows = { skipped: [], changed: [], unchanged: [] };
    this.report = { ...heading, ...counts, isPlanLimited: false, rows };
  }

  addRow(row: ParsedRow<Item>): void {
    if (!row.item) return this.reportRow('skipped', row, row.reasons.join(' '));
    try {
      const rowPlan = this.planRow(row.item, row.rowNumber);
      if (rowPlan) this.acceptRow(row, rowPlan);
      else this.report.existingCount++;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'plan_limit') this.report.isPlanLimited = true;
      this.reportRow('skipped', row, error.message);
    }
  }

  *listChanges(): Generator<Change> {
    for (const { changes } of this.rowPlans) yield* changes;
  }

  private acceptRow(row: ParsedRow<Item>, rowPlan: RowPlan): void {
    this.rowPlans.push(rowPlan);
    this.report.importedCount++;
    this.report.tickCount += rowPlan.tickCount ?? 0;
    this.report.listId ??= rowPlan.listId;
    const reasons = [rowPlan.reason, ...row.reasons].filter(Boolean).join(' ');
    if (reasons) {
      this.reportRow('changed', row, reasons);
    } else if (this.report.rows.unchanged.length < MAX_REPORTED_UNCHANGED_COUNT) {
      this.reportRow('unchanged', row, rowPlan.description);
    }
  }

  private reportRow(outcome: RowOutcome, { rowNumber, title }: ParsedRow<Item>, detail: string) {
    const ellipsis = title.length > MAX_REPORTED_TITLE_LENGTH ? '…' : '';
    const shortTitle = toSingleLine(title.slice(0, MAX_REPORTED_TITLE_LENGTH)) + ellipsis;
    this.report.rows[outcome].push({ rowNumber, title: shortTitle, detail });
  }
}
