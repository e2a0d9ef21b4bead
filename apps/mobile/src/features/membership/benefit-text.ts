import { FREE_SESSIONS_A_DAY } from '@focus/core/focus/daily-limit';
import type { Benefit } from '@focus/core/membership/benefits';
import { FREE_THEMES, THEMES } from '@focus/core/settings/themes';
import { FREE_ACTIVE_TASKS } from '@focus/core/tasks/limit';
import { defineText } from '../../i18n/text';

const THEME_COUNT = Object.keys(THEMES).length;

/** `free` is what everyone has, and `tried` is what the paywall says. */
export const benefitText = defineText<
  Record<Benefit, { name: string; free: string; tried: string }>
>(
  {
    sessions: {
      name: 'Unlimited sessions',
      free: `Free: ${FREE_SESSIONS_A_DAY} a day`,
      tried: `You have used today’s ${FREE_SESSIONS_A_DAY} free sessions. They come back at midnight, and members focus as often as they like.`,
    },
    tasks: {
      name: 'Unlimited goals & habits',
      free: `Free: ${FREE_ACTIVE_TASKS} at a time`,
      tried: `The free plan keeps ${FREE_ACTIVE_TASKS} goals and habits going. Archive one to make room, or keep as many as you like as a member.`,
    },
    themes: {
      name: `All ${THEME_COUNT} themes`,
      free: `Free: ${FREE_THEMES.length} themes`,
      tried: `${FREE_THEMES.length} themes are free. Members choose from all ${THEME_COUNT}.`,
    },
    customColor: {
      name: 'Your own colour',
      free: 'Any colour as your theme',
      tried: 'Members can make any colour their theme.',
    },
    statistics: {
      name: 'Advanced statistics',
      free: 'Free: today, this week and this month',
      tried: 'Members see any earlier period, the whole year, and their best hours of the week.',
    },
    sync: {
      name: 'Cloud sync',
      free: 'The same tasks and pet on every device',
      tried: 'Members keep their tasks, history and pet the same on every device.',
    },
    leaderboard: {
      name: 'Weekly leaderboard',
      free: 'Ranked by focus minutes',
      tried: 'The leaderboard ranks synced focus minutes, and cloud sync is for members.',
    },
    export: {
      name: 'PDF and CSV export',
      free: 'Free: backup and restore',
      tried: 'Members export reports and spreadsheets, on a schedule too. Backups are always free.',
    },
  },
  {
    sessions: {
      name: '专注不限次数',
      free: `免费版每天 ${FREE_SESSIONS_A_DAY} 次`,
      tried: `今天的 ${FREE_SESSIONS_A_DAY} 次免费专注已用完，零点后恢复。会员想专注几次都可以。`,
    },
    tasks: {
      name: '目标和习惯不限数量',
      free: `免费版同时进行 ${FREE_ACTIVE_TASKS} 个`,
      tried: `免费版最多同时进行 ${FREE_ACTIVE_TASKS} 个目标和习惯。归档一个就能腾出位置，会员则不限数量。`,
    },
    themes: {
      name: `全部 ${THEME_COUNT} 款主题`,
      free: `免费版 ${FREE_THEMES.length} 款`,
      tried: `免费版有 ${FREE_THEMES.length} 款主题，会员可以任选全部 ${THEME_COUNT} 款。`,
    },
    customColor: {
      name: '自定义颜色',
      free: '任何颜色都能做主题色',
      tried: '会员可以把任何喜欢的颜色设为主题色。',
    },
    statistics: {
      name: '高级统计',
      free: '免费版可看今天、本周和本月',
      tried: '会员可以回看任意时段、全年记录，以及一周里状态最好的时间。',
    },
    sync: {
      name: '云同步',
      free: '任务和宠物在每台设备上都一样',
      tried: '会员的任务、记录和宠物会在各台设备间自动同步。',
    },
    leaderboard: {
      name: '每周排行榜',
      free: '按专注时长排名',
      tried: '排行榜按已同步的专注时长排名，而云同步是会员功能。',
    },
    export: {
      name: '导出 PDF 和 CSV',
      free: '备份与恢复始终免费',
      tried: '会员可以导出报告和表格，还能定时自动导出。备份始终免费。',
    },
  },
);
