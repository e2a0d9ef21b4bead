import { defineText } from '../../i18n/text';

export const tasksText = defineText(
  {
    empty: 'Add your first task',
    emptyBody: 'A title is all it takes.',
    add: 'New task',
    title: 'Title',
    titleMissing: 'Give the task a title.',
    type: 'Type',
    types: { normal: 'Task', goal: 'Goal', habit: 'Habit' },
    deleteTask: (title: string) => `Delete “${title}”`,
  },
  {
    empty: '添加你的第一个任务',
    emptyBody: '写个标题就行。',
    add: '新建任务',
    title: '标题',
    titleMissing: '请填写任务标题。',
    type: '类型',
    types: { normal: '任务', goal: '目标', habit: '习惯' },
    deleteTask: (title) => `删除“${title}”`,
  },
);
