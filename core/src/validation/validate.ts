import type Joi from 'joi';
import { createInputError, type FieldErrors } from '../errors';

const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  abortEarly: false,
  errors: { wrap: { label: false, array: false }, label: 'key' },
  messages: {
    'any.required': '{#label} is needed',
    'array.max': '{#label} can have at most {#limit} entries',
    'array.min': '{#label} needs at least {#limit}',
    'number.max': '{#label} can be at most {#limit}',
    'number.min': '{#label} must be at least {#limit}',
    'string.empty': '{#label} is needed',
    'string.max': '{#label} can be at most {#limit} characters',
    'string.min': '{#label} needs at least {#limit} characters',
  },
};

// Joi compiles message templates whenever options are passed, so they are attached once per schema.
const configuredSchemas = new WeakMap<Joi.Schema, Joi.Schema>();

function getConfiguredSchema<Value>(schema: Joi.Schema<Value>): Joi.Schema<Value> {
  const configuredSchema = configuredSchemas.get(schema) ?? schema.prefs(VALIDATION_OPTIONS);
  configuredSchemas.set(schema, configuredSchema);
  return configuredSchema;
}

/** Returns `input` with conversions and defaults applied, or throws a 400 naming each bad field. */
export function validateInput<Value>(schema: Joi.Schema<Value>, input: unknown): Value {
  const result = getConfiguredSchema(schema).validate(input ?? {});
  if (!result.error) return result.value;

  const fields: FieldErrors = {};
  for (const { path, message } of result.error.details) {
    fields[path.join('.') || 'input'] ??= message.endsWith('.') ? message : `${message}.`;
  }
  throw createInputError(fields);
}
