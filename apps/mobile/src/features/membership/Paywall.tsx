import type { Benefit } from '@focus/core/membership/benefits';
import type { ReactNode } from 'react';
import { defineText, useText } from '../../i18n/text';
import { showPaywall } from '../../state/paywall';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const paywallText = defineText(
  {
    title: 'This is for members',
    sessions: 'You have used today’s 3 free sessions. Members focus as often as they like.',
    other: 'Free accounts keep 3 goals and habits. Members keep as many as they like.',
  },
  {
    title: '这是会员功能',
    sessions: '今天的 3 次免费专注已用完，会员不限次数。',
    other: '免费用户最多保留 3 个目标和习惯，会员不限数量。',
  },
);

export function Paywall({ benefit }: { benefit: Benefit }): ReactNode {
  const t = useText(paywallText);
  return (
    <Sheet title={t.title} onClose={() => showPaywall(null)} testID="paywall">
      <Text>{benefit === 'sessions' ? t.sessions : t.other}</Text>
    </Sheet>
  );
}
