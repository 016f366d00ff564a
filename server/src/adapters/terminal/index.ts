import Joi from 'joi';
import { readEnvironment, type Environment } from '../../settings';
import type { TerminalAdapters } from '../../terminal/ports';
import { createNexoProcessor } from './nexoProcessor';

export function createTerminalAdapters(environment: Environment): TerminalAdapters {
  const { CARD_TERMINAL_URL } = readEnvironment<{ CARD_TERMINAL_URL?: string }>(environment, {
    // Not `uri()`, which refuses the braces of the placeholders.
    CARD_TERMINAL_URL: Joi.string().pattern(/^https?:\/\/\S+$/, 'HTTP URL'),
  });
  return CARD_TERMINAL_URL ? { cardProcessor: createNexoProcessor(CARD_TERMINAL_URL) } : {};
}
