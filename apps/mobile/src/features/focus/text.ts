import { counted, defineText } from '../../i18n/text';

export const focusText = defineText(
  {
    minutes: 'Minutes',
    badDuration: 'Choose a whole number of minutes from 5 to 180.',
    sessionsLeft: (left: number) => `${counted(left, 'free session')} left today`,
    start: 'Start focusing',
    stop: 'Stop',
    finished: 'Well done',
    stopped: 'Every minute counts',
    coins: 'Coins',
    xp: 'XP',
  },
  {
    minutes: '分钟',
    badDuration: '请输入 5 到 180 之间的整数分钟。',
    sessionsLeft: (left) => `今天还可免费专注 ${left} 次`,
    start: '开始专注',
    stop: '结束',
    finished: '做得真好',
    stopped: '每一分钟都算数',
    coins: '金币',
    xp: '经验',
  },
);
