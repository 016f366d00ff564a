import type { Business } from '@daycomb/core/business';
import type { DocumentFields, DocumentLine } from '@daycomb/core/documents';
import { createInputError, type FieldErrors } from '@daycomb/core/errors';
import { t } from 'i18next';

/** A line while it is edited. A number is null while its input is blank, and NaN while unreadable. */
export interface LineValues extends Pick<DocumentLine, 'description' | 'timeEntryIds'> {
  qty: number | null;
  /** Positive for a discount too, because a phone's decimal keypad has no minus sign. */
  unitPrice: number | null;
  taxRatePct: number | null;
  isDiscount: boolean;
}

export interface DocumentValues extends Omit<DocumentFields, 'lines'> {
  lines: LineValues[];
}

const NUMBER_LABEL_KEYS = {
  qty: 'documents.editor.qty',
  unitPrice: 'documents.editor.price',
  taxRatePct: 'documents.editor.taxRate',
} as const;

export function createLineValues({ taxRatePct }: Business, isDiscount = false): LineValues {
  const description = isDiscount ? t('documents.editor.discount') : '';
  return { description, qty: 1, unitPrice: null, taxRatePct, isDiscount };
}

export function toLineValues(line: DocumentLine): LineValues {
  return { ...line, unitPrice: Math.abs(line.unitPrice), isDiscount: line.unitPrice < 0 };
}

/** A blank or unreadable number counts as 0, so that totals can be shown during typing. */
export function toDocumentLine({ isDiscount, ...values }: LineValues): DocumentLine {
  const price = values.unitPrice || 0;
  return {
    ...values,
    qty: values.qty || 0,
    unitPrice: isDiscount ? 0 - Math.abs(price) : price,
    taxRatePct: values.taxRatePct || 0,
  };
}

/** Drops an untouched last line, and throws a `Refusal` that names each missing number. */
export function toDocumentFields(values: DocumentValues): DocumentFields {
  const lastLine = values.lines.at(-1);
  const isLastLineBlank = lastLine?.unitPrice === null && !lastLine.description.trim();
  const lines = isLastLineBlank ? values.lines.slice(0, -1) : values.lines;

  const errors: FieldErrors = {};
  for (const [index, line] of lines.entries()) {
    for (const field of ['qty', 'unitPrice', 'taxRatePct'] as const) {
      if (Number.isFinite(line[field])) continue;
      const label = t(NUMBER_LABEL_KEYS[field]);
      errors[`lines.${index}.${field}`] = t('documents.editor.needed', { label });
    }
  }
  if (Object.keys(errors).length > 0) throw createInputError(errors);
  return { ...values, lines: lines.map(toDocumentLine) };
}
