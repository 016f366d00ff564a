import { createZip } from '../../../dev/server/transfer/transferClient';

export * from '../../../dev/server/transfer/transferClient';

export const CLIENTS_CSV = `Name,Email,Phone,Address
Zoë Marsh,zoe@example.com,+44 20 7946 0101,4 Mill Lane
Quay Dental,desk@example.com,020 7946 0102,9 The Quay
`;

export const TODOIST_CSV = `TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,DATE,DATE_LANG
task,Order bulbs,Tulips and alliums,1,1,2031-10-04,en
note,Ask about delivery,,,,,
task,Oil the shears @shed,,4,1,,
task,,Forgot the title,4,1,,
`;

export const TICKTICK_CSV = `"Date: 2026-05-02+0000"
"Version: 7.1"
"Folder Name","List Name","Title","Content","Due Date","Priority","Status","Created Time","Completed Time","Timezone","Is All Day","taskId","parentId"
"","Inbox","Renew passport","","2026-06-30T22:00:00+0000","5","0","2026-04-01T08:00:00+0000","","Europe/Paris","true","1",""
"Home","Kitchen","Descale kettle","","","0","2","2026-04-02T08:00:00+0000","2026-04-03T09:30:00+0000","Europe/Paris","","2",""
`;

const LOOP_HEADER = 'Position,Name,Type,FrequencyNumerator,FrequencyDenominator,Archived?';

/** Daily habits, each ticked on `dates`. A name that starts with "Old" is archived. */
export function createLoopZip(names: string[], dates = ['2026-03-02', '2026-03-01']) {
  const rows = names.map(
    (name, index) => `00${index + 1},${name},YES_NO,1,1,${name.startsWith('Old')}`,
  );
  const history = ['Date,Value,Notes', ...dates.map((date) => `${date},YES_MANUAL,`)].join('\n');
  const histories = names.map((name, index) => [`00${index + 1} ${name}/Checkmarks.csv`, history]);
  return createZip({
    'Habits.csv': [LOOP_HEADER, ...rows].join('\n'),
    ...Object.fromEntries(histories),
  });
}
