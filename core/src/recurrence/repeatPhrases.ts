import { createRepeat, type Repeat, type RepeatFrequency } from './repeat';

const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY = '(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?s?';
const WEEKDAY_LIST = `${WEEKDAY}(?:(?:,? and | & |, ?)${WEEKDAY}\\b)*`;
const WORKING_DAYS = [1, 2, 3, 4, 5];

type Period = Partial<Repeat> & { frequency: RepeatFrequency };

const PERIODS = new Map<string, Period>([
  ['day', { frequency: 'daily' }],
  ['weekday', { frequency: 'weekly', weekdays: WORKING_DAYS }],
  ['workday', { frequency: 'weekly', weekdays: WORKING_DAYS }],
  ['week', { frequency: 'weekly' }],
  ['fortnight', { frequency: 'weekly', interval: 2 }],
  ['month', { frequency: 'monthly' }],
  ['quarter', { frequency: 'monthly', interval: 3 }],
  ['year', { frequency: 'yearly' }],
]);

const PERIOD_NAMES_BY_ADVERB = new Map([
  ['daily', 'day'],
  ['everyday', 'day'],
  ['weekly', 'week'],
  ['fortnightly', 'fortnight'],
  ['monthly', 'month'],
  ['quarterly', 'quarter'],
  ['yearly', 'year'],
  ['annually', 'year'],
]);

const PERIOD = [...PERIODS.keys()].join('|');
const ADVERB = [...PERIOD_NAMES_BY_ADVERB.keys()].join('|');
const PHRASE_PATTERN = new RegExp(
  `\\b(?:(${ADVERB})|every (?:(other|[1-9]\\d{0,2}) )?(?:(${PERIOD})s?|(${WEEKDAY_LIST})))\\b`,
  'i',
);

export interface RepeatPhrase {
  repeat: Repeat;
  /** The phrase as it was written, and its index in the searched text. */
  text: string;
  index: number;
}

/** Finds an English phrase such as "weekly", "every 3 days" or "every other Tuesday". */
export function findRepeatPhrase(text: string): RepeatPhrase | null {
  const match = PHRASE_PATTERN.exec(text);
  if (!match) return null;

  const [, adverb = '', count = '1', periodName, weekdayList = ''] = match.map(
    (group: string | undefined) => group?.toLowerCase(),
  );
  const period = PERIODS.get(periodName ?? PERIOD_NAMES_BY_ADVERB.get(adverb) ?? '');
  const multiplier = count === 'other' ? 2 : Number(count);
  // "Every 3 workdays" counts days, which a weekly rule cannot express.
  if (period?.weekdays && multiplier > 1) return null;

  const weekdays = WEEKDAY_PREFIXES.flatMap((prefix, weekday) =>
    weekdayList.includes(prefix) ? weekday : [],
  );
  const interval = multiplier * (period?.interval ?? 1);
  const repeat = createRepeat('weekly', { weekdays, ...period, interval });
  return { repeat, text: match[0], index: match.index };
}
