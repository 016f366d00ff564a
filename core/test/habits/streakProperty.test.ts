import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS, toLocalDate } from '../../src/time';
import { createTestHabit } from './testHabit';

/** Santiago changes its clocks at midnight, and Lord Howe by half an hour. */
const ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
];
/** Each is a few days before a clock change in one of `ZONES`. */
const START_DATES = ['2027-03-10', '2027-03-25', '2027-09-01', '2027-09-24', '2027-10-28'];

const dateFormats = new Map(
  ZONES.map((timeZone) => [timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone })]),
);

const zoneArbitrary = fc.constantFrom(...ZONES);
const scheduleArbitrary = fc.record({
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  targetPerDay: fc.constantFrom(1, 1, 1, 2),
});
const daysAgoArbitrary = fc.nat(6);
const actionArbitrary = fc.oneof(
  { weight: 14, arbitrary: fc.constant({ type: 'tick', daysAgo: 0 }) },
  fc.record({ type: fc.constantFrom('tick', 'untick'), daysAgo: daysAgoArbitrary }),
  fc.record({ type: fc.constant('reschedule'), schedule: scheduleArbitrary }),
  fc.record({ type: fc.constant('travel'), zone: zoneArbitrary }),
  fc.record({
    type: fc.constantFrom('skip', 'unskip'),
    daysAgo: daysAgoArbitrary,
    dayCount: fc.integer({ min: 1, max: 5 }),
  }),
);
const stepsArbitrary = fc.array(fc.tuple(fc.nat(30 * 60), actionArbitrary), {
  minLength: 10,
  maxLength: 80,
  size: 'max',
});

function shiftDate(date, dayCount) {
  const shifted = new Date(date);
  shifted.setUTCDate(shifted.getUTCDate() + dayCount);
  return shifted.toISOString().slice(0, 10);
}

/** Counts back from `lastDate`, one day at a time, until a required day is unmet. */
function countStreakNaively(model, lastDate) {
  let streak = 0;
  for (let date = lastDate; ; date = shiftDate(date, -1)) {
    const schedule = model.schedules.findLast(({ firstDate }) => firstDate <= date);
    if (!schedule.weekdays.includes(new Date(date).getUTCDay())) continue;
    if ((model.counts[date] ?? 0) >= schedule.targetPerDay) streak++;
    else if (date !== model.today && !model.skipped[date]) return streak;
  }
}

function applyToModel(model, { type, daysAgo = 0, dayCount, schedule }) {
  const { today, counts, schedules } = model;
  const date = shiftDate(today, -daysAgo);
  if (type === 'tick') counts[date] = (counts[date] ?? 0) + 1;
  if (type === 'untick') counts[date] = Math.max((counts[date] ?? 0) - 1, 0);
  for (let index = 0; index < dayCount; index++) {
    model.skipped[shiftDate(date, index)] = type === 'skip';
  }
  if (type === 'reschedule') {
    const hasEarlierTick = Object.keys(counts).some((other) => other < today && counts[other] > 0);
    const firstDate = model.startDate < today || hasEarlierTick ? today : '';
    // After travel west, today can precede the date from which the previous change applies.
    const previousFirstDate = schedules.at(-1).firstDate;
    const candidates = previousFirstDate ? [previousFirstDate, today] : [firstDate];
    schedules.push({ ...schedule, firstDate: candidates.sort().at(-1) });
  }
}

function applyToHabit(habit, today, { type, daysAgo = 0, dayCount, schedule }) {
  const date = shiftDate(today, -daysAgo);
  if (type === 'tick') habit.addTicks(date);
  if (type === 'untick') habit.removeTick(date);
  if (dayCount) habit.setSkipped(date, shiftDate(date, dayCount - 1), type === 'skip');
  if (type === 'reschedule') habit.updateFrom(today, schedule);
}

test('streaks agree with a naive day-by-day count across zones and clock changes', () => {
  const startArbitrary = fc.constantFrom(...START_DATES).map(Date.parse);
  const property = fc.property(
    startArbitrary,
    zoneArbitrary,
    scheduleArbitrary,
    stepsArbitrary,
    (nowMs, zone, schedule, steps) => {
      function getToday() {
        return toLocalDate(new Date(nowMs).toISOString(), zone);
      }
      const habit = createTestHabit({ ...schedule, startDate: getToday() });
      const model = {
        startDate: dateFormats.get(zone).format(nowMs),
        schedules: [{ ...schedule, firstDate: '' }],
        counts: {},
        skipped: {},
      };

      for (const [elapsedMinutes, action] of steps) {
        nowMs += elapsedMinutes * MINUTE_MS;
        zone = action.zone ?? zone;
        model.today = dateFormats.get(zone).format(nowMs);
        applyToModel(model, action);
        applyToHabit(habit, getToday(), action);
      }

      const tickedDates = Object.keys(model.counts).filter((date) => date <= model.today);
      expect(habit.getProgress(getToday())).toMatchObject({
        currentStreak: countStreakNaively(model, model.today),
        bestStreak: Math.max(0, ...tickedDates.map((date) => countStreakNaively(model, date))),
      });
    },
  );
  fc.assert(property, { numRuns: 300 });
});
