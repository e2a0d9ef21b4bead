import { defineText } from '../../i18n/text';

export const chartText = defineText(
  {
    table: (title: string) => `${title} as a table`,
    undrawn: 'The chart could not be drawn here, so these are its figures.',
    less: 'Less',
    more: 'More',
  },
  {
    table: (title) => `以表格查看${title}`,
    undrawn: '图表暂时无法显示，下面是对应的数据。',
    less: '少',
    more: '多',
  },
);
