/** The column of record ids in exported CSV files. It also identifies them when imported. */
export const ID_HEADER = 'Daycomb ID';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export function formatWeekdays(weekdays: number[]): string {
  return weekdays.map((weekday) => WEEKDAY_NAMES[weekday]).join(', ');
}
