import type Joi from 'joi';
import { getOrCreate } from '../../collections';

interface RuleDescription {
  name: string;
  args?: { limit?: number };
}

const maxLengths = new Map<Joi.Schema, number>();

/** Reads a string schema's `max` rule, so that an import truncates at the editor's own limit. */
export function getMaxLength(schema: Joi.Schema): number {
  return getOrCreate(maxLengths, schema, () => {
    const rules: RuleDescription[] = schema.describe().rules ?? [];
    return rules.find(({ name }) => name === 'max')?.args?.limit ?? Infinity;
  });
}
