import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  assertEditable,
  assertPlanFeature,
  assertWithinLimit,
  getActivePlan,
  getEntitlement,
  getReadOnlyIds,
} from '../../src/plans';

const NOW = '2027-03-02T12:00:00.000Z';

function createItems(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `item-${index}`,
    createdAt: new Date(index * 1000).toISOString(),
  }));
}

describe('limits', () => {
  test.each([
    ['free', 'habits', 5],
    ['free', 'countdowns', 3],
    ['free', 'groupMembers', 10],
    ['pro', 'teamMembers', 3],
  ])('%s limits %s to %i', (plan, resource, limit) => {
    expect(() => assertWithinLimit(plan, resource, limit)).not.toThrow();
    expect(() => assertWithinLimit(plan, resource, limit + 1)).toThrow(`up to ${limit}`);
  });

  test.each([
    ['businessMode', 'free', 'pro'],
    ['tapToPay', 'free', 'pro'],
    ['accountingSync', 'pro', 'max'],
  ])('%s is refused on %s and allowed on %s', (feature, lowerPlan, higherPlan) => {
    expect(() => assertPlanFeature(lowerPlan, feature)).toThrow(
      expect.objectContaining({ status: 403, code: 'plan_limit' }),
    );
    expect(() => assertPlanFeature(higherPlan, feature)).not.toThrow();
  });

  test('a plan ends exactly at its expiry', () => {
    const user = { plan: 'pro', planExpiresAt: NOW };

    expect(getActivePlan(user, '2027-03-02T11:59:59.999Z')).toBe('pro');
    expect(getActivePlan(user, NOW)).toBe('free');
  });

  test('the oldest items stay editable, in any input order', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(createItems(7), { minLength: 7 }), (items) => {
        expect(getReadOnlyIds('free', 'habits', items)).toEqual(new Set(['item-5', 'item-6']));
      }),
    );
  });

  test('editing an item above the limit is refused', () => {
    expect(() => assertEditable('free', 'countdowns', createItems(4), 'item-3')).toThrow(
      'read-only',
    );
  });
});

describe('entitlement', () => {
  const expiresAt = '2027-03-10T00:00:00.000Z';

  test.each([
    ['active', 'pro', '2027-03-11T00:00:00.000Z'],
    ['cancelled', 'pro', expiresAt],
    ['grace', 'pro', expiresAt],
    ['suspended', 'free', null],
    ['expired', 'free', null],
  ])('status %s gives %s until %s', (status, plan, planExpiresAt) => {
    expect(getEntitlement([{ plan: 'pro', status, expiresAt }], NOW)).toEqual({
      plan,
      planExpiresAt,
    });
  });

  test('the highest plan in force wins', () => {
    const subscriptions = [
      { plan: 'max', status: 'cancelled', expiresAt },
      { plan: 'pro', status: 'active', expiresAt: '2027-04-01T00:00:00.000Z' },
    ];

    expect(getEntitlement(subscriptions, NOW).plan).toBe('max');
    expect(getEntitlement(subscriptions, expiresAt).plan).toBe('pro');
  });
});
