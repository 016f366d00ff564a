import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

export function createErrorShape(status, fields = {}) {
  const error = { code: expect.any(String), message: expect.any(String), ...fields };
  return { status, body: { error } };
}

export function createHabitInput(fields = {}) {
  return { id: randomUUID(), name: 'Stretch', weekdays: [1, 3, 5], targetPerDay: 1, ...fields };
}
