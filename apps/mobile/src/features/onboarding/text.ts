import { defineText } from '../../i18n/text';

export const onboardingText = defineText(
  {
    titles: ['Welcome', 'Choose your study buddy', 'Give them a name'],
    bodies: [
      'Focus, keep your habits, and raise a small friend along the way.',
      'They grow a little each time you focus.',
      'You can change it later.',
    ],
    step: (step: number) => `Step ${step} of 3`,
    language: 'Language',
    name: 'Name',
    namePlaceholder: 'Mochi',
    nameMissing: 'Your buddy needs a name.',
    next: 'Continue',
    finish: 'Let’s begin',
  },
  {
    titles: ['欢迎', '选一位学习伙伴', '给它起个名字'],
    bodies: [
      '专注做事，坚持习惯，顺便养大一位小伙伴。',
      '你每专注一次，它就长大一点。',
      '以后随时可以改。',
    ],
    step: (step) => `第 ${step} 步，共 3 步`,
    language: '语言',
    name: '名字',
    namePlaceholder: '团子',
    nameMissing: '小伙伴还没有名字呢。',
    next: '继续',
    finish: '开始吧',
  },
);
