import { zipSync } from 'fflate';
import type { Pace } from '../files/file';
import type { DateOrder } from '../import/dates';
import { readImport } from '../import/read';
import type { Store } from '../store/store';

// Made-up exports in the layouts of other apps.

export const QUIET: Pace = { breathe: async () => undefined, onProgress: () => undefined };

export const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);

export const zipOf = (files: Record<string, string>): Uint8Array =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, bytesOf(text)])));

export const readOn = async (store: Store, file: string | Uint8Array, order?: DateOrder) =>
  readImport(
    typeof file === 'string' ? bytesOf(file) : file,
    await store.query((state, context) => ({ ...context, dayStart: state.settings.dayStart })),
    QUIET,
    order,
  );

export const HABITBULL = `HabitName,HabitDescription,HabitCategory,CalendarDate,Value,CommentText
背单词,"每天 30 个, 早饭前",Study,2027-02-26,1,
背单词,"每天 30 个, 早饭前",Study,2027-02-27,1,sleepy
背单词,"每天 30 个, 早饭前",Study,2027-02-28,1,
背单词,"每天 30 个, 早饭前",Study,2027-02-28,1,
Café walk,,Health,2027-02-03,2500,
Café walk,,Health,2027-02-04,0,
Café walk,,Health,2027-02-05,-1,
Scales,,Music,2027-01-09,1,
Journal,,,2027-02-14,1,
`;

export const FOREST = `Start Time,End Time,Tag,Note,Tree Type,Is Success
2027-02-03T09:00:01.107+0800,2027-02-03T09:25:01.050+0800,Study,"Chapter 3, 习题",Cedar,True
2027-02-14T23:50:00.000-0500,2027-02-15T00:40:00.000-0500,Unset,,Bush,True
2027-02-20T14:00:00.000+0800,2027-02-20T14:07:30.000+0800,Work,,Cedar,False
`;

export const TICKTICK = `"Date: 2027-02-28+0000"
"Version: 7.1"
"Status: 
0 Normal
1 Completed
2 Archived"
Folder Name,List Name,Title,Tags,Content,Start Date,Due Date,Reminder,Repeat,Priority,Status,Created Time,Completed Time,Timezone,Is All Day,taskId,parentId
,Inbox,Hand in the essay,school,"Two pages
and a ""summary""",2027-03-28T22:00:00+0000,2027-03-28T22:00:00+0000,PT0S,,0,0,2027-02-14T10:00:00+0000,,Europe/Berlin,true,1,
,Inbox,交房租,,,,2027-02-19T16:00:00+0000,,,0,2,2027-02-01T03:00:00+0000,2027-02-20T17:30:00+0000,Asia/Shanghai,true,2,
,Inbox,Water the plants,,,,2027-03-02T01:00:00+0000,,"RRULE:FREQ=WEEKLY;INTERVAL=1;BYDAY=TU,FR",0,0,2027-01-05T03:00:00+0000,,Asia/Shanghai,false,3,
,Inbox,Learn the oboe,,,,,,,0,-1,2027-01-05T03:00:00+0000,,,,4,
`;

export const LOOP = {
  'Habits.csv': `Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?
001,早起,YES_NO,今天早起了吗？,,1,1,#00897B,,,,false
002,"Swim, or run",YES_NO,,,3,7,#303F9F,,,,false
003,Pages,NUMERICAL,,Any book,1,1,#8E24AA,pages,AT_LEAST,20.0,false
004,Call home,YES_NO,,,1,3,#7CB342,,,,true
`,
  'Checkmarks.csv': `Date,早起,"Swim, or run",Pages,Call home,
2027-02-28,YES_MANUAL,YES_MANUAL,25000,UNKNOWN,
2027-02-27,SKIP,YES_AUTO,5000,YES_AUTO,
2027-02-26,YES_MANUAL,YES_MANUAL,UNKNOWN,YES_MANUAL,
`,
  'Scores.csv': 'Date,早起\n2027-02-28,0.5\n',
  '001/Checkmarks.csv': `Date,Value,Notes
2027-02-28,YES_MANUAL,
2027-02-27,SKIP,"感冒, 请假"
2027-02-26,YES_MANUAL,
2027-02-25,YES_MANUAL,
2027-02-24,NO,
`,
  '003 Pages/Checkmarks.csv': 'Date,Value,Notes\n2027-02-28,25000,\n2027-02-27,5000,\n',
};
