/** The input fields, of any command, that hold what a user typed. */
const TYPED_FIELD_PATTERN =
  /(title|name|notes|text|body|description|address|email|phone|details)$/i;

/** The text that a user typed into a refused write, so that it can be shown and copied. */
export function listTypedText(input: unknown): string[] {
  if (typeof input !== 'object' || input === null) return [];
  return Object.entries(input).flatMap(([field, value]) =>
    typeof value === 'string' && TYPED_FIELD_PATTERN.test(field) ? [value] : listTypedText(value),
  );
}
