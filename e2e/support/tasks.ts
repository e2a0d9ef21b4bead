import { addDays } from '@focus/core/calendar/day';
import { completionOf } from '@focus/core/tasks/ticks';
import { sessionDraft, taskDraft } from '@focus/core/testing/drafts';

const TITLES = {
  en: [
    'Return the library books',
    'Review flashcards',
    'Outline the essay',
    '60 hours of linear algebra',
    'Finish 10 past papers',
    'Go for a run',
    'Lab report',
    'Pay the rent',
    'Read 20 pages',
    'Learn the guitar',
  ],
  zh: [
    '还图书馆的书',
    '背单词',
    '列论文提纲',
    '线性代数 60 小时',
    '刷完 10 套真题',
    '跑步',
    '交实验报告',
    '交房租',
    '阅读 20 页',
    '练吉他',
  ],
};

/** A `prepare` step: a member's list with one of every kind of task, under readable ids. */
export const everyKindOfTask =
  (language = 'en') =>
  ({ store, clock, today }) => {
    const day = (offset) => addDays(today(), offset);
    const titles = TITLES[language].values();
    let createdAt = clock.now() - 1000;
    const task = (id, start, fields = {}) =>
      taskDraft(id, day(start), { title: titles.next().value, createdAt: createdAt++, ...fields });
    const ticks = (id, offsets) => offsets.map((offset) => completionOf(id, day(offset)));
    const upTo = (count) => Array.from({ length: count }, (_, i) => -1 - i);
    return store.run(() => ({
      put: [
        task('books', -1),
        task('cards', -40, { type: 'habit', reminderTime: 20 * 60 }),
        task('essay', 0),
        task('algebra', -20, { type: 'goal', targetMinutes: 3600, deadline: day(56) }),
        task('papers', -9, { type: 'goal', targetCount: 10 }),
        task('run', -23, { type: 'habit', repeat: { rule: 'timesPerWeek', times: 3 } }),
        task('lab', 2, { reminderTime: 9 * 60 }),
        task('rent', 1, { repeat: { rule: 'monthly', monthDays: [1] } }),
        task('read', -12, { type: 'habit' }),
        task('guitar', -90, { type: 'habit', archived: true }),
        ...ticks(
          'cards',
          upTo(40).filter((offset) => ![-5, -14, -29].includes(offset)),
        ),
        { ...completionOf('cards', day(-5)), count: 0 },
        ...ticks('papers', [-8, -6, -3, -1]),
        ...ticks('run', [-23, -21, -18, -16, -13, -11, -9, -6, -4, -2]),
        ...ticks('read', [0, -1, -2, -4, -5, -6, -7]),
        ...upTo(20)
          .filter((offset) => offset % 4 !== 0)
          .map((offset) =>
            sessionDraft(`s${-offset}`, clock.now() + offset * 86_400_000, clock.zone, {
              taskId: 'algebra',
              actualMin: 88,
            }),
          ),
      ],
    }));
  };
