import { tour } from '../support/shots';
import { everyKindOfTask } from '../support/tasks';

tour('the task list and its editor', async ({ app, page, language, open, shot }) => {
  await open('/tasks', { member: true, prepare: everyKindOfTask(language) });
  await app.id('task-row').first().waitFor();
  await shot('tasks-list');
  await app.id('task-list').evaluate((list) => (list.scrollTop = 700));
  await page.waitForTimeout(500);
  await shot('tasks-list-end');
  await app.tap('tasks-search');
  await app.id('tasks-search-field').fill('zzz');
  await app.id('task-row').first().waitFor({ state: 'hidden' });
  await shot('tasks-no-match');
  await app.tap('tasks-search', 'task-add', 'task-type-habit', 'task-repeat-weekly', 'task-save');
  await shot('task-editor-problems');
  await app.tap('task-type-goal', 'task-measure-time', 'task-reminder');
  await app.id('task-reminder-time').scrollIntoViewIfNeeded();
  await shot('task-editor-goal');
  await app.tap('task-type-normal', 'task-repeat-monthly', 'task-month-day-31');
  await shot('task-editor-monthly');
});

tour('a task’s detail, the archive and a reminder', async ({ app, language, open, shot }) => {
  await open('/tasks/detail/cards', { member: true, prepare: everyKindOfTask(language) });
  await app.id('detail-rate').waitFor();
  await shot('task-detail-habit');
  for (const id of ['algebra', 'papers']) {
    await app.goto(`/tasks/detail/${id}`);
    await app.id('detail-progress').waitFor();
    await shot(`task-detail-${id}`);
  }
  await app.goto('/tasks/archive');
  await app.id('archive-row').waitFor();
  await shot('task-archive');
  await app.page.waitForTimeout(1500);
  await app.passMinutes(11 * 60);
  await app.id('reminder-card').waitFor();
  await shot('task-reminder');
});

tour('an empty list', async ({ app, open, shot }) => {
  await open('/tasks');
  await app.id('tasks-import').waitFor();
  await shot('tasks-empty');
});

tour('tasks past the free limit', async ({ app, language, open, shot }) => {
  await open('/tasks/edit/read', { prepare: everyKindOfTask(language) });
  await app.id('task-read-only-banner').waitFor();
  await shot('task-editor-read-only');
});
