import { defineText } from '../../i18n/text';

export const reportText = defineText(
  {
    section: 'PDF report',
    sectionDetail: 'Your summary, charts, habits and pet, ready to print or share.',
    create: 'Create PDF',
    printHint: 'In the print dialog, choose “Save as PDF”.',
    failed: 'The report could not be made. Check that this device has free space, and try again.',
    title: 'Focus report',
    level: (level: number) => `Level ${level}`,
    shades: 'Darker means more minutes.',
    madeOn: (day: string) => `Made on ${day}`,
  },
  {
    section: 'PDF 报告',
    sectionDetail: '数据、图表、习惯和宠物，可打印可分享',
    create: '生成 PDF',
    printHint: '在打印窗口中选择“另存为 PDF”即可。',
    failed: '报告没能生成，请确认设备还有存储空间后重试。',
    title: '专注报告',
    level: (level) => `${level} 级`,
    shades: '颜色越深，专注越久。',
    madeOn: (day) => `生成于 ${day}`,
  },
);
