import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;
const INSTANT_PATTERN = /^[1-8]\d{3}-\d{2}-\d{2}T\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}:?\d{2})$/;
// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export const idSchema = Joi.string()
  .lowercase()
  .pattern(UUID_PATTERN)
  .message('{#label} must be a UUID');

/** The base of every field that holds text typed by a user. */
export const textSchema = Joi.string().replace(UNSTORABLE_CHARACTERS, '').trim();

/** Text that may be left blank, which is stored as null. */
export function createOptionalTextSchema(maxLength: number): Joi.Schema<string | null> {
  return textSchema
    .min(0)
    .max(maxLength)
    .custom((text: string) => text || null)
    .allow(null);
}

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = Joi.string().custom((text: string, helpers) =>
  DATE_PATTERN.test(text) && isValid(parseISO(text))
    ? text
    : helpers.message({ custom: '{#label} must be a date such as 2027-03-31' }),
);

/** An ISO 8601 instant with an offset, normalised to UTC so that instants compare as strings. */
export const instantSchema = Joi.string().custom((text: string, helpers) => {
  const instant = parseISO(text);
  return INSTANT_PATTERN.test(text) && isValid(instant)
    ? instant.toISOString()
    : helpers.message({ custom: '{#label} must be a time such as 2027-03-31T09:00:00Z' });
});

/** A time of day, `HH:mm`. */
export const timeSchema = Joi.string()
  .pattern(/^([01]\d|2[0-3]):[0-5]\d$/)
  .message('{#label} must be a time such as 09:30');

export const idInputSchema = Joi.object<{ id: string }>({ id: idSchema.required() });

export const emailSchema = textSchema
  .lowercase()
  .max(254)
  .email({ tlds: false })
  .message('{#label} must be an address such as name@example.com');

/** The in-app path of what a record was made from, such as a chat message. */
export const sourceLinkSchema = textSchema
  .max(500)
  .pattern(/^\/\w\S*$/)
  .message('{#label} must be an in-app path such as /settings')
  .allow(null);
